import type {Unsubscribe} from '../platform/types';

/** A field is null when no connected device has a current value for it. */
export interface SensorReadings {
  hr: number | null;
  cadence: number | null;
  /** Measured by a power meter. */
  powerW: number | null;
  wheelSpeedMs: number | null;
}

export interface SensorSource {
  getReadings(): SensorReadings;
  /** Calls `listener` after each reading, which keeps a ride recording while timers are suspended. */
  subscribe(listener: () => void): Unsubscribe;
}

export const NO_READINGS: SensorReadings = {
  hr: null,
  cadence: null,
  powerW: null,
  wheelSpeedMs: null,
};

export function hasReading(readings: SensorReadings): boolean {
  return Object.values(readings).some(value => value !== null);
}

export function isPedalling({cadence, powerW}: SensorReadings): boolean {
  return (cadence ?? 0) > 0 || (powerW ?? 0) > 0;
}
