import {createHistoryRows} from './historyRows';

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
