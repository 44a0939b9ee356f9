import {createFilterGroups, createRideFilter} from './historyFilter';

function findOption(label: string, units: 'metric' | 'imperial' = 'metric') {
  return createFilterGroups(new Date(2025, 5, 30), units)
    .flatMap(group => group.options)
    .find(option => option.label === label);
}

it.each([
  ['Last 30 days', {from: '2025-06-01'}],
  ['2024', {from: '2024-01-01', to: '2024-12-31'}],
  ['Under 25 km', {maxDistanceM: 25_000}],
  ['25–50 km', {minDistanceM: 25_000, maxDistanceM: 50_000}],
  ['Over 100 km', {minDistanceM: 100_000}],
])('translates "%s" into a query', (label, expectedFilter) => {
  expect(findOption(label)?.filter).toEqual(expectedFilter);
});

it('converts miles to metres', () => {
  expect(findOption('Over 60 mi', 'imperial')?.filter.minDistanceM).toBeCloseTo(
    96_560.64,
  );
});

it('combines the trimmed search text with each chosen option', () => {
  const selection = {
    Date: findOption('2024'),
    Distance: undefined,
    Type: findOption('Workouts'),
  };

  expect(createRideFilter(' col ', selection)).toEqual({
    q: 'col',
    from: '2024-01-01',
    to: '2024-12-31',
    isWorkout: true,
  });
});
