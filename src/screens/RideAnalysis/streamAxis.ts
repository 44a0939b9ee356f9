import type {RideStreams} from '../../services/rides.api';
import {formatDuration, formatNumber} from '../../utils/format';
import {getDisplayUnit, type UnitSystem} from '../../utils/units';

const TIME_STEPS_S = [
  15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 14_400, 28_800,
];
const MAX_TICK_COUNT = 4;

export type AxisKind = 'distance' | 'time';

export interface StreamAxis {
  xValues: number[];
  xTicks?: number[];
  formatX: (x: number) => string;
}

function createTimeTicks(durationS: number): number[] {
  const stepS =
    TIME_STEPS_S.find(step => durationS < step * MAX_TICK_COUNT) ?? 86_400;
  return Array.from(
    {length: Math.floor(durationS / stepS)},
    (_, index) => (index + 1) * stepS,
  );
}

export function createStreamAxis(
  streams: RideStreams,
  kind: AxisKind,
  units: UnitSystem,
): StreamAxis {
  if (kind === 'time') {
    return {
      xValues: streams.timeS,
      xTicks: createTimeTicks(streams.timeS.at(-1) ?? 0),
      formatX: formatDuration,
    };
  }
  const {symbol, size} = getDisplayUnit('distance', units);
  return {
    xValues: streams.distanceM.map(distanceM => distanceM / size),
    formatX: x => `${Number.isInteger(x) ? formatNumber(x) : x} ${symbol}`,
  };
}
