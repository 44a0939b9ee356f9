import {formatDuration} from '../../utils/format';

const HOUR_MS = 3_600_000;

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const clockFormats = new Map<string, Intl.DateTimeFormat>();

/** "06:41" on the clock of the place where the rider slept. */
export function formatClockTime(
  time: number | string,
  timeZone: string,
): string {
  const clockFormat =
    clockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    });
  clockFormats.set(timeZone, clockFormat);
  return clockFormat.format(new Date(time));
}

/** "22:45–06:41" */
export function formatClockRange(
  start: number | string,
  end: number | string,
  timeZone: string,
): string {
  return `${formatClockTime(start, timeZone)}–${formatClockTime(end, timeZone)}`;
}

export function formatMinutes(minutes: number): string {
  return formatDuration(minutes * 60);
}

/** Both ends, and the full hours nearest to a third and two thirds of the way. */
export function getClockTicks(startMs: number, endMs: number): number[] {
  const stepMs = (endMs - startMs) / 3;
  const innerTicks = [1, 2].map(
    index => Math.round((startMs + index * stepMs) / HOUR_MS) * HOUR_MS,
  );
  return stepMs < 2 * HOUR_MS
    ? [startMs, endMs]
    : [startMs, ...innerTicks, endMs];
}
