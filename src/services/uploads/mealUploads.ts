import type {QueryClient} from '@tanstack/react-query';
import {type ApiClient, getData} from '../apiClient';
import {ApiError} from '../apiError';
import {fuelKeys, type Meal, replaceCachedMeal} from '../mealCache';
import type {MealPayloads} from './mealItems';
import type {UploadContext, UploadHandler} from './types';

/** Returns null for a deleted meal. A meal whose photo has expired is saved without it. */
async function putMeal(
  api: ApiClient,
  meal: MealPayloads['meal'],
): Promise<Meal | null> {
  const {id, ts, source, photoRef, items} = meal;
  try {
    return await getData(
      api.PUT('/meals/{id}', {
        params: {path: {id}},
        body: {ts, source, photoRef, items},
      }),
    );
  } catch (error) {
    const code = error instanceof ApiError && error.code;
    if (code === 'meal_deleted') {
      return null;
    }
    if (code === 'not_found' && photoRef !== null) {
      return putMeal(api, {...meal, photoRef: null});
    }
    throw error;
  }
}

export function createMealUploadHandlers({
  api,
  queryClient,
}: {
  api: ApiClient;
  queryClient: QueryClient;
}): UploadHandler[] {
  /** The cache shows a change before its item leaves the queue, so the totals never revert. */
  async function updateCache(
    context: UploadContext,
    mealId: string,
    meal: Meal | null,
  ): Promise<void> {
    // A response that is under way predates the change.
    await queryClient.cancelQueries({queryKey: fuelKeys.all});
    try {
      context.throwIfCancelled();
      replaceCachedMeal(queryClient, mealId, meal);
    } finally {
      void queryClient.invalidateQueries({queryKey: fuelKeys.all});
    }
  }

  const mealHandler: UploadHandler<MealPayloads['meal']> = {
    kind: 'meal',
    async upload(meal, context) {
      await updateCache(context, meal.id, await putMeal(api, meal));
    },
  };

  const deleteHandler: UploadHandler<MealPayloads['mealDelete']> = {
    kind: 'mealDelete',
    async upload({mealId}, context) {
      await api.DELETE('/meals/{id}', {params: {path: {id: mealId}}});
      await updateCache(context, mealId, null);
    },
  };

  return [mealHandler, deleteHandler];
}
