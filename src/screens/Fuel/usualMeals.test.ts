import {createTestMeal} from './__tests__/fuelFixtures';
import {sortByMealtime} from './usualMeals';

it('offers the meals of this time of day first, also across midnight', () => {
  const meals = [7, 13, 23].map(hour =>
    createTestMeal({
      id: String(hour),
      ts: new Date(2027, 0, 5, hour).toISOString(),
    }),
  );

  const sortedMeals = sortByMealtime(meals, new Date(2027, 0, 11, 0, 30));

  expect(sortedMeals.map(meal => meal.id)).toEqual(['23', '7', '13']);
});
