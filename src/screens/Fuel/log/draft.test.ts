import {createDraft, parseTime} from './draft';

it.each([
  ['7:05', 7, 5],
  ['0705', 7, 5],
  ['705', 7, 5],
  ['130', 1, 30],
  ['19.45', 19, 45],
  ['7', 7, 0],
])('parses the time "%s"', (text, hours, minutes) => {
  expect(parseTime(text)).toEqual({hours, minutes});
});

it.each(['', '24:00', '7:60', 'noon'])('refuses the time "%s"', text => {
  expect(parseTime(text)).toBeNull();
});

it('puts a new meal on the chosen date at the current time of day', () => {
  const draft = createDraft(
    {date: '2027-01-05', method: 'Search'},
    'g',
    new Date(2027, 0, 11, 23, 30),
  );

  expect(new Date(draft.ts)).toEqual(new Date(2027, 0, 5, 23, 30));
});
