import {getDay, parseISO, set, subDays} from 'date-fns';
import {getData} from '../../src/services/apiClient';
import {ApiError} from '../../src/services/apiError';
import type {FuelDay, MealItem} from '../../src/services/mealCache';
import {formatIsoDate} from '../../src/utils/format';
import type {Account} from '../stack/signIn';
import {
  CHICKEN_AND_RICE,
  EGGS_ON_TOAST,
  PASTA,
  PORRIDGE,
  RIDE_FOOD,
  SALMON,
  SOUP,
  YOGURT,
} from './menu';
import {createSeedId} from './seedId';

const HISTORY_DAY_COUNT = 14;
const RIDE_FOOD_MIN_KJ = 400;

interface ScheduledMeal {
  time: Date;
  items: MealItem[];
}

function scheduleMeals({date, target}: FuelDay): ScheduledMeal[] {
  const day = parseISO(date);
  const weekday = getDay(day);
  const schedule = (
    hours: number,
    minutes: number,
    items: MealItem[],
  ): ScheduledMeal => ({
    time: set(day, {hours, minutes: minutes + 3 * weekday}),
    items,
  });
  return [
    schedule(6, 40, weekday % 3 === 0 ? EGGS_ON_TOAST : PORRIDGE),
    ...(target.completedKj > RIDE_FOOD_MIN_KJ
      ? [schedule(10, 0, RIDE_FOOD)]
      : []),
    schedule(12, 30, weekday % 4 === 1 ? SOUP : CHICKEN_AND_RICE),
    schedule(15, 45, YOGURT),
    schedule(19, 0, weekday % 2 === 0 ? SALMON : PASTA),
  ];
}

function ignoreDeletedMeal(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'meal_deleted')) {
    throw error;
  }
}

/** Logs the missing meals of the last two weeks, up to the current time, and one saved meal. */
export async function seedMeals({api, userId}: Account): Promise<void> {
  const now = new Date();
  const query = {
    from: formatIsoDate(subDays(now, HISTORY_DAY_COUNT)),
    to: formatIsoDate(now),
  };
  const {items: days} = await getData(api.GET('/fuel-days', {params: {query}}));
  const existingIds = new Set(
    days.flatMap(day => day.meals.map(meal => meal.id)),
  );
  for (const {time, items} of days.flatMap(scheduleMeals)) {
    const ts = time.toISOString();
    const id = createSeedId(userId, `meal:${ts}`);
    if (time < now && !existingIds.has(id)) {
      await api
        .PUT('/meals/{id}', {
          params: {path: {id}},
          body: {ts, source: 'search', items},
        })
        .catch(ignoreDeletedMeal);
    }
  }
  if (existingIds.size === 0) {
    await api.PUT('/saved-meals/{id}', {
      params: {path: {id: createSeedId(userId, 'savedMeal')}},
      body: {name: 'Pre-ride porridge', items: PORRIDGE},
    });
  }
}
