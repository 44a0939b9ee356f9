import {differenceInCalendarDays, format, isSameYear} from 'date-fns';
import {type Dimension, getDisplayUnit, type UnitSystem} from './units';

/** Shown in place of a value that was not measured. */
export const MISSING_VALUE = '–';

/** A formatted number and its unit, which screens set in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<number, Intl.NumberFormat>();

function getNumberFormat(fractionDigits: number): Intl.NumberFormat {
  const numberFormat =
    numberFormats.get(fractionDigits) ??
    new Intl.NumberFormat('en-GB', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(fractionDigits, numberFormat);
  return numberFormat;
}

/** "1,340", "−9.5", or a dash for a missing value. */
export function formatNumber(
  value: number | null | undefined,
  fractionDigits = 0,
): string {
  if (value === null || value === undefined) {
    return MISSING_VALUE;
  }
  const isNegative = Number(value.toFixed(fractionDigits)) < 0;
  return `${isNegative ? '−' : ''}${getNumberFormat(fractionDigits).format(Math.abs(value))}`;
}

/** Like `formatNumber`, with a plus sign before a positive value. */
export function formatSigned(value: number, fractionDigits = 0): string {
  const isPositive = Number(value.toFixed(fractionDigits)) > 0;
  return `${isPositive ? '+' : ''}${formatNumber(value, fractionDigits)}`;
}

const FRACTION_DIGITS: Record<Dimension, number> = {
  distance: 1,
  elevation: 0,
  speed: 1,
  weight: 1,
};

/** Converts `storedValue` (m, m/s or kg) to the rider's units. */
export function getQuantity(
  storedValue: number | null | undefined,
  dimension: Dimension,
  units: UnitSystem,
  fractionDigits = FRACTION_DIGITS[dimension],
): Quantity {
  const {symbol, size} = getDisplayUnit(dimension, units);
  const displayValue =
    typeof storedValue === 'number' ? storedValue / size : null;
  return {value: formatNumber(displayValue, fractionDigits), unit: symbol};
}

/** "27.3 km" */
export function formatQuantity(
  ...parameters: Parameters<typeof getQuantity>
): string {
  const {value, unit} = getQuantity(...parameters);
  return `${value} ${unit}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "52:10" or "1:02:03" */
export function formatTimer(durationS: number): string {
  const totalS = Math.floor(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padTwoDigits(totalS % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** "30 s", "52 min", "2h" or "7h 42m" */
export function formatDuration(durationS: number): string {
  if (durationS > 0 && Math.round(durationS) < 60) {
    return `${Math.round(durationS)} s`;
  }
  const totalMinutes = Math.round(durationS / 60);
  if (totalMinutes < 60) {
    return `${totalMinutes} min`;
  }
  const hours = formatNumber(Math.floor(totalMinutes / 60));
  const minutes = totalMinutes % 60;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "1 ride" or "3 rides" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Yesterday", "Tue 5 Jan" or, in another year, "5 Jan 2024". */
export function formatDay(date: Date, now = new Date()): string {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] ??
    format(date, isSameYear(date, now) ? 'EEE d MMM' : 'd MMM yyyy')
  );
}

/** "07:12" */
export function formatTime(date: Date): string {
  return format(date, 'HH:mm');
}

/** "Today 07:12" */
export function formatDayAndTime(date: Date, now = new Date()): string {
  return `${formatDay(date, now)} ${formatTime(date)}`;
}

/** The phone's local calendar date as the API writes it: "2027-01-12". */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
