import type {Revolutions} from './measurements';

const STANDSTILL_TIMEOUT_MS = 3000;
/** After a longer gap, `eventTime` can have wrapped more than once. */
const MAX_EVENT_GAP_MS = 30_000;

interface RateOptions {
  ticksPerSecond: number;
  /** A crank count is uint16 and wraps. A wheel count is uint32 and can decrease. */
  isCountWrapping: boolean;
  /** A higher rate means that the sensor has reset its counters. */
  maxRateHz: number;
}

export interface RevolutionRate {
  add(revolutions: Revolutions, timeMs: number): void;
  /** Revolutions per second, 0 at a standstill, and null while unknown. */
  getRateHz(timeMs: number): number | null;
}

export function createRevolutionRate({
  ticksPerSecond,
  isCountWrapping,
  maxRateHz,
}: RateOptions): RevolutionRate {
  let baseline: (Revolutions & {timeMs: number}) | null = null;
  let rateHz: number | null = null;

  return {
    add(revolutions, timeMs) {
      const previous = baseline;
      if (revolutions.count === previous?.count) {
        return;
      }
      baseline = {...revolutions, timeMs};
      if (previous === null || timeMs - previous.timeMs > MAX_EVENT_GAP_MS) {
        rateHz = null;
        return;
      }
      const difference = revolutions.count - previous.count;
      const countDelta = isCountWrapping ? difference & 0xffff : difference;
      const tickDelta = (revolutions.eventTime - previous.eventTime) & 0xffff;
      if (tickDelta > 0) {
        const measuredHz = (countDelta * ticksPerSecond) / tickDelta;
        rateHz = measuredHz > 0 && measuredHz <= maxRateHz ? measuredHz : null;
      }
    },
    getRateHz: timeMs =>
      baseline !== null && timeMs - baseline.timeMs >= STANDSTILL_TIMEOUT_MS
        ? 0
        : rateHz,
  };
}
