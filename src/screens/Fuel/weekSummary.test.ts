import type {ListedDay} from '../../services/fuel.api';
import {mergeMeals} from '../../services/uploads/mealItems';
import {createTestMeal, TARGET} from './__tests__/fuelFixtures';
import {calculateWeekAverage} from './weekSummary';

function createDay(date: string, kcal: number): ListedDay {
  return {
    date,
    target: {...TARGET, date},
    meals: mergeMeals(kcal > 0 ? [createTestMeal()] : [], []),
    eaten: {kcal, carbG: 0, proteinG: 0, fatG: 0},
  };
}

it('averages only the finished days that have a meal', () => {
  const days = [
    createDay('2027-01-11', 1800),
    createDay('2027-01-12', 0),
    createDay('2027-01-13', 2400),
    createDay('2027-01-14', 500),
  ];

  expect(calculateWeekAverage(days, '2027-01-14')).toMatchObject({
    dayCount: 2,
    eaten: {kcal: 2100},
    target: {kcal: 2000},
  });
});
