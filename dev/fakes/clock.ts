import type {Clock} from '../../src/platform/clock';

export interface FakeClock extends Clock {
  setTimeMs(timeMs: number): void;
  advance(durationMs: number): void;
  getMultiplier(): number;
  /** Simulated milliseconds per real millisecond; 0 stops the clock. */
  setMultiplier(multiplier: number): void;
}

/** Starts stopped at `startMs`, so that a test sees only the time that it advances. */
export function createFakeClock(startMs = Date.now()): FakeClock {
  let anchor = {simulatedMs: startMs, realMs: Date.now()};
  let multiplier = 0;

  function getTimeMs(): number {
    return Math.round(
      anchor.simulatedMs + (Date.now() - anchor.realMs) * multiplier,
    );
  }

  function setTimeMs(timeMs: number): void {
    anchor = {simulatedMs: timeMs, realMs: Date.now()};
  }

  return {
    getTimeMs,
    setTimeMs,
    advance: durationMs => setTimeMs(getTimeMs() + durationMs),
    getMultiplier: () => multiplier,
    setMultiplier(nextMultiplier) {
      setTimeMs(getTimeMs());
      multiplier = nextMultiplier;
    },
  };
}
