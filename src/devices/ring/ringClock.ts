export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
const TYPICAL_MID_SLEEP_MS = 3 * 60 * MINUTE_MS;

export interface Timezone {
  /** An IANA name. */
  name: string;
  utcOffsetMs: number;
}

/** The ring knows only wall-clock time. This is what the phone last set it to. */
export interface RingClock {
  timezone: Timezone;
  /** When the offset last changed. Earlier samples were read then, under the previous offset. */
  changedAtMs: number | null;
}

export function readPhoneTimezone(): Timezone {
  return {
    name: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetMs: -new Date().getTimezoneOffset() * MINUTE_MS,
  };
}

/** Returns the ring's wall-clock time as if it were UTC. */
export function convertToRingTime(timeMs: number, clock: RingClock): number {
  return timeMs + clock.timezone.utcOffsetMs;
}

/** Returns the days since 1970 on the ring's clock, whose days all last 24 hours. */
export function getDayNumber(timeMs: number, clock: RingClock): number {
  return Math.floor(convertToRingTime(timeMs, clock) / DAY_MS);
}

export function convertToInstant(
  dayNumber: number,
  minute: number,
  clock: RingClock,
): number {
  return dayNumber * DAY_MS + minute * MINUTE_MS - clock.timezone.utcOffsetMs;
}

/**
 * The phone cannot tell whether a sleep since the last sync came before or after a flight.
 * Returns the timezone in which its midpoint is nearer to 03:00.
 */
export function selectSleepTimezone(
  midpointMs: number,
  previous: Timezone,
  current: Timezone,
): Timezone {
  function measureDistanceMs({utcOffsetMs}: Timezone): number {
    const delayMs = (midpointMs + utcOffsetMs - TYPICAL_MID_SLEEP_MS) % DAY_MS;
    return Math.min(delayMs, DAY_MS - delayMs);
  }
  return measureDistanceMs(previous) < measureDistanceMs(current)
    ? previous
    : current;
}
