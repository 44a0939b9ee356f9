import {eachDayOfInterval, parseISO} from 'date-fns';
import type {FakeApi} from '../../../../dev/testing';
import type {Food} from '../../../services/food.api';
import type {Meal} from '../../../services/mealCache';
import type {Analysis} from '../../../services/meals.api';
import {formatIsoDate} from '../../../utils/format';

export const OATS: Food = {
  id: 'oats',
  source: 'everyday',
  name: 'Oats',
  brand: null,
  barcode: null,
  per100g: {kcal: 380, carbG: 68, proteinG: 13, fatG: 7},
  portions: [{label: 'cup', grams: 80}],
};

export const TARGET = {
  kcal: 2000,
  carbG: 350,
  proteinG: 126,
  fatG: 35,
  weightKg: 70,
  baseKcal: 2000,
  carbGPerKg: 5,
  completedKj: 0,
  completedTss: 0,
  plannedKj: 0,
  plannedTss: 0,
  rideFuel: null,
};

export function createTestMeal(fields: Partial<Meal> = {}): Meal {
  const now = new Date();
  return {
    id: 'meal-1',
    ts: now.toISOString(),
    localDate: formatIsoDate(now),
    source: 'search',
    photoRef: null,
    items: [{name: 'Oats', grams: 100, ...OATS.per100g}],
    ...fields,
  };
}

export function createAnalysis(fields: Partial<Analysis>): Analysis {
  return {
    kind: 'unknown',
    confidence: 'low',
    items: [],
    unmatched: [],
    suggestions: [],
    barcode: null,
    label: null,
    ...fields,
  };
}

/** Stores meals, and finds oats for every search. */
export function addFuelServer(api: FakeApi, initialMeals: Meal[] = []): void {
  const mealById = new Map(initialMeals.map(meal => [meal.id, meal]));
  api.on('GET', '/fuel-days', ({query}) => ({
    nextCursor: null,
    items: eachDayOfInterval({
      start: parseISO(query.from!),
      end: parseISO(query.to!),
    })
      .map(formatIsoDate)
      .map(date => ({
        date,
        target: {...TARGET, date},
        eaten: {kcal: 0, carbG: 0, proteinG: 0, fatG: 0},
        meals: [...mealById.values()].filter(meal => meal.localDate === date),
      })),
  }));
  api.on('PUT', '/meals/{id}', ({params, body}) => {
    const meal = createTestMeal({...body, id: params.id});
    mealById.set(meal.id, meal);
    return meal;
  });
  api.on(
    'DELETE',
    '/meals/{id}',
    ({params}) => void mealById.delete(params.id!),
  );
  api.on('GET', '/meals/recent', () => ({meals: [], foods: []}));
  api.on('GET', '/food/search', () => ({items: [OATS]}));
}
