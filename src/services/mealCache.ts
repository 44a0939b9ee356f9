import type {QueryClient} from '@tanstack/react-query';
import type {Schemas} from './apiClient';

export type Meal = Schemas['Meal'];
export type MealItem = Schemas['MealItem'];
export type FuelDay = Schemas['FuelDay'];

/** The first element is the resource name of the server's `invalidate` event. */
export const fuelKeys = {
  all: ['fuel'],
  weeks: ['fuel', 'week'],
  week: (monday: string) => ['fuel', 'week', monday],
  recents: ['fuel', 'recents'],
} as const;

/** Puts `meal` into its day in every cached week. Null removes the meal. */
export function replaceCachedMeal(
  queryClient: QueryClient,
  mealId: string,
  meal: Meal | null,
): void {
  queryClient.setQueriesData<FuelDay[]>({queryKey: fuelKeys.weeks}, days =>
    days?.map(day => ({
      ...day,
      meals: [
        ...day.meals.filter(({id}) => id !== mealId),
        ...(meal?.localDate === day.date ? [meal] : []),
      ],
    })),
  );
}
