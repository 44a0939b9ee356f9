import {getQuantity, type Quantity} from '../../utils/format';
import {getDisplayUnit, type UnitSystem} from '../../utils/units';

const MAX_SHORT_DISTANCE = 995;
const SPOKEN_UNITS: Record<string, string> = {
  m: 'metres',
  km: 'kilometres',
  ft: 'feet',
  mi: 'miles',
};

/** "120 m" or "1.4 km"; "400 ft" or "0.3 mi". Short distances are multiples of `step`. */
export function getTurnDistance(
  distanceM: number,
  units: UnitSystem,
  step = 10,
): Quantity {
  const {symbol, size} = getDisplayUnit('elevation', units);
  return distanceM / size < MAX_SHORT_DISTANCE
    ? {value: String(Math.round(distanceM / size / step) * step), unit: symbol}
    : getQuantity(distanceM, 'distance', units, 1);
}

export function formatTurnDistance(
  distanceM: number,
  units: UnitSystem,
): string {
  const {value, unit} = getTurnDistance(distanceM, units);
  return `${value} ${unit}`;
}

export function formatSpokenDistance(
  distanceM: number,
  units: UnitSystem,
): string {
  const {value, unit} = getTurnDistance(distanceM, units, 50);
  return `${value} ${SPOKEN_UNITS[unit]}`;
}
