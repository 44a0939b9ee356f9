import type {IconName} from '../../components';
import type {PersonalRecord} from '../../services/training.api';
import {formatNumber, getQuantity, type Quantity} from '../../utils/format';
import type {UnitSystem} from '../../utils/units';

export type RecordKind = PersonalRecord['kind'];

interface RecordDescription {
  title: string;
  icon: IconName;
  /** Power records have no dimension: watts are the same in both unit systems. */
  dimension?: 'distance' | 'elevation';
}

export const RECORD_DESCRIPTIONS: Record<RecordKind, RecordDescription> = {
  power5s: {title: '5 s power', icon: 'flash'},
  power1m: {title: '1 min power', icon: 'fire'},
  power5m: {title: '5 min power', icon: 'lungs'},
  power20m: {title: '20 min power', icon: 'speedometer'},
  longestDistance: {
    title: 'Longest ride',
    icon: 'map-marker-distance',
    dimension: 'distance',
  },
  mostElevation: {
    title: 'Most climbing',
    icon: 'image-filter-hdr',
    dimension: 'elevation',
  },
};

export function isPowerRecord(kind: RecordKind): boolean {
  return RECORD_DESCRIPTIONS[kind].dimension === undefined;
}

export function getRecordQuantity(
  kind: RecordKind,
  value: number,
  units: UnitSystem,
): Quantity {
  const {dimension} = RECORD_DESCRIPTIONS[kind];
  return dimension
    ? getQuantity(value, dimension, units)
    : {value: formatNumber(value), unit: 'W'};
}

export function formatRecordValue(
  ...parameters: Parameters<typeof getRecordQuantity>
): string {
  const {value, unit} = getRecordQuantity(...parameters);
  return `${value} ${unit}`;
}
