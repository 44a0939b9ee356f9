import type {LatLon} from '../../platform/map';
import type {Ride, RideStreams} from '../../services/rides.api';
import {dataColors} from '../../theme';
import {
  type Dimension,
  type DisplayUnit,
  getDisplayUnit,
  type UnitSystem,
} from '../../utils/units';

export type StreamName = 'altM' | 'powerW' | 'hr' | 'speedMs' | 'cadence';

interface StreamDescription {
  title: string;
  color: string;
  /** A dimension follows the rider's units; a symbol is fixed. */
  unit: {dimension: Dimension} | {symbol: string};
  fractionDigits: number;
  /** The ride's own figures, because the streams are averaged and would understate a maximum. */
  figures: Record<
    string,
    keyof Ride & ('elevGainM' | `avg${string}` | `max${string}`)
  >;
}

export const STREAM_DESCRIPTIONS: Record<StreamName, StreamDescription> = {
  altM: {
    title: 'Elevation',
    color: dataColors.green,
    unit: {dimension: 'elevation'},
    fractionDigits: 0,
    figures: {climbed: 'elevGainM'},
  },
  powerW: {
    title: 'Power',
    color: dataColors.purple,
    unit: {symbol: 'W'},
    fractionDigits: 0,
    figures: {avg: 'avgPowerW', max: 'maxPowerW'},
  },
  hr: {
    title: 'Heart rate',
    color: dataColors.red,
    unit: {symbol: 'bpm'},
    fractionDigits: 0,
    figures: {avg: 'avgHr', max: 'maxHr'},
  },
  speedMs: {
    title: 'Speed',
    color: dataColors.blue,
    unit: {dimension: 'speed'},
    fractionDigits: 1,
    figures: {avg: 'avgSpeedMs', max: 'maxSpeedMs'},
  },
  cadence: {
    title: 'Cadence',
    color: dataColors.orange,
    unit: {symbol: 'rpm'},
    fractionDigits: 0,
    figures: {avg: 'avgCadence'},
  },
};

export function getStreamUnit(
  name: StreamName,
  units: UnitSystem,
): DisplayUnit {
  const {unit} = STREAM_DESCRIPTIONS[name];
  return 'dimension' in unit
    ? getDisplayUnit(unit.dimension, units)
    : {...unit, size: 1};
}

/** The streams that have a value other than zero, in display order. */
export function selectMeasuredStreams(streams: RideStreams): StreamName[] {
  return (Object.keys(STREAM_DESCRIPTIONS) as StreamName[]).filter(name =>
    streams[name].some(Boolean),
  );
}

export function getStreamPosition(
  {lat, lon}: RideStreams,
  index: number | null,
): LatLon | null {
  const position = {lat: lat[index ?? -1], lon: lon[index ?? -1]};
  return typeof position.lat === 'number' && typeof position.lon === 'number'
    ? {lat: position.lat, lon: position.lon}
    : null;
}
