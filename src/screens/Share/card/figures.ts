import type {Ride} from '../../../services/rides.api';
import {
  formatNumber,
  formatTimer,
  getQuantity,
  type Quantity,
} from '../../../utils/format';
import type {UnitSystem} from '../../../utils/units';

export const MAX_FIGURE_COUNT = 6;
export const DEFAULT_FIGURE_COUNT = 3;

export interface Figure extends Quantity {
  label: string;
}

/** The figures that the ride has, most telling first. Zero counts as missing. */
export function listFigures(ride: Ride, units: UnitSystem): Figure[] {
  const powerLabel =
    ride.powerSource === 'estimated' ? 'Est. power' : 'Avg power';
  const withUnit = (unit: string) => (value: number) => ({
    value: formatNumber(value),
    unit,
  });
  const candidates: [string, number | null, (value: number) => Quantity][] = [
    [
      'Distance',
      ride.distanceM,
      value => getQuantity(value, 'distance', units),
    ],
    ['Time', ride.durationS, value => ({value: formatTimer(value), unit: ''})],
    [
      'Climbed',
      ride.elevGainM,
      value => getQuantity(value, 'elevation', units),
    ],
    ['Avg speed', ride.avgSpeedMs, value => getQuantity(value, 'speed', units)],
    [powerLabel, ride.avgPowerW, withUnit('W')],
    ['Stress', ride.tss, withUnit('TSS')],
    ['Top speed', ride.maxSpeedMs, value => getQuantity(value, 'speed', units)],
    ['Work', ride.workKj, withUnit('kJ')],
    ['Heart rate', ride.avgHr, withUnit('bpm')],
  ];
  return candidates.flatMap(([label, value, format]) =>
    value ? [{label, ...format(value)}] : [],
  );
}
