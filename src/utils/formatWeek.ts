import {
  addDays,
  differenceInCalendarISOWeeks,
  format,
  isSameMonth,
  isSameYear,
  startOfISOWeek,
} from 'date-fns';

/** The week of `day`: "This week", "Last week", "4 – 10 Jan" or, in another year, "2 – 8 Dec 2024". */
export function formatWeek(day: Date, now = new Date()): string {
  const monday = startOfISOWeek(day);
  const sunday = addDays(monday, 6);
  const start = format(monday, isSameMonth(monday, sunday) ? 'd' : 'd MMM');
  const end = format(sunday, isSameYear(sunday, now) ? 'd MMM' : 'd MMM yyyy');
  return (
    ['This week', 'Last week'][differenceInCalendarISOWeeks(now, monday)] ??
    `${start} – ${end}`
  );
}
