import {parseISO} from 'date-fns';
import {formatWeek} from './formatWeek';

it.each([
  ['2025-06-09', 'This week'],
  ['2025-06-02', 'Last week'],
  ['2025-05-26', '26 May – 1 Jun'],
  ['2024-12-02', '2 – 8 Dec 2024'],
])('formats the week of %s as "%s"', (weekStart, expectedText) => {
  expect(formatWeek(parseISO(weekStart), new Date(2025, 5, 11))).toBe(
    expectedText,
  );
});
