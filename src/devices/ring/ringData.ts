import type {Schemas} from '../../services/apiClient';
import type {Measurement} from './commands';
import type {RingHistory} from './readHistory';
import {
  convertToInstant,
  type RingClock,
  selectSleepTimezone,
  type Timezone,
} from './ringClock';

/** The server's limits, in bpm, ms, percent and °C. A value outside them is a sensor error. */
const VALID_RANGES: Record<Measurement, [min: number, max: number]> = {
  hr: [20, 255],
  hrv: [1, 500],
  spo2: [50, 100],
  temp: [20, 46],
};

/** The result of one sync, as the API takes it. */
export interface RingData {
  readings: Schemas['RingReading'][];
  sleepSessions: Schemas['SleepUpload'][];
}

interface ConversionContext {
  clock: RingClock;
  dayNumber: number;
  nowMs: number;
  phoneTimezone: Timezone;
}

/** Converts the ring's wall-clock times to instants, and drops future and invalid values. */
export function convertHistory(
  {days, sleepRecords}: RingHistory,
  {clock, dayNumber, nowMs, phoneTimezone}: ConversionContext,
): RingData {
  const getTimeMs = (daysAgo: number, minute: number): number =>
    convertToInstant(dayNumber - daysAgo, minute, clock);
  const isInPeriod = (timeMs: number): boolean =>
    timeMs > (clock.changedAtMs ?? 0) && timeMs <= nowMs;

  const readings = days.flatMap(({measurement, daysAgo, samples}) =>
    samples.flatMap(({minute, value}) => {
      const [min, max] = VALID_RANGES[measurement];
      const timeMs = getTimeMs(daysAgo, minute);
      return isInPeriod(timeMs) && value >= min && value <= max
        ? {ts: new Date(timeMs).toISOString(), kind: measurement, value}
        : [];
    }),
  );
  const sleepSessions = sleepRecords.flatMap(record => {
    const startMs = getTimeMs(record.daysAgo, record.startMinute);
    const endMs = getTimeMs(record.daysAgo, record.endMinute);
    const timezone = selectSleepTimezone(
      (startMs + endMs) / 2,
      clock.timezone,
      phoneTimezone,
    );
    return isInPeriod(endMs)
      ? {
          start: new Date(startMs).toISOString(),
          end: new Date(endMs).toISOString(),
          timezone: timezone.name,
          segments: record.segments,
        }
      : [];
  });
  return {readings, sleepSessions};
}
