import {createHistoryRows, formatWeek} from './historyRows';

it('starts a new week between Sunday and Monday', () => {
  const rows = createHistoryRows([
    {id: 'tuesday', localDate: '2025-06-10'},
    {id: 'monday', localDate: '2025-06-09'},
    {id: 'sunday', localDate: '2025-06-08'},
  ]);

  expect(rows.map(row => row.key)).toEqual([
    '2025-06-09',
    'tuesday',
    'monday',
    '2025-06-02',
    'sunday',
  ]);
});

it.each([
  ['2025-06-09', 'This week'],
  ['2025-06-02', 'Last week'],
  ['2025-05-26', '26 May – 1 Jun'],
  ['2024-12-02', '2 Dec – 8 Dec 2024'],
])('formats the week of %s as "%s"', (weekStart, expectedText) => {
  expect(formatWeek(weekStart, new Date(2025, 5, 11))).toBe(expectedText);
});
