import uuid from 'react-native-uuid';
import type {Meal} from '../mealCache';
import type {UploadItem, UploadStatus} from './types';
import type {UploadQueue} from './uploadQueue';

/** The payload of each kind of item. The group id of both, and of a meal's photo, is the meal's id. */
export interface MealPayloads {
  meal: Meal;
  mealDelete: {mealId: string};
}

export interface ListedMeal extends Meal {
  syncStatus: UploadStatus | 'synced';
  /** Null unless `syncStatus` is `failed`. */
  syncErrorText: string | null;
}

/** In a list, "Rice, cooked" is shortened to "Rice", so that each comma separates two foods. */
export function formatMealTitle({items}: Pick<Meal, 'items'>): string {
  return items
    .map(({name}) => (items.length > 1 ? name.split(', ')[0] : name))
    .join(', ');
}

/** Resolves once the meal is in the stored queue. Enqueue its photo first. */
export async function enqueueMeal(
  queue: UploadQueue,
  userId: string,
  meal: Meal,
): Promise<void> {
  const id = uuid.v4();
  await queue.enqueue({
    id,
    userId,
    kind: 'meal',
    groupId: meal.id,
    label: `Meal: ${formatMealTitle(meal)}`,
    payload: meal,
  });
  // An earlier version or a removed photo that the server refused would hold this one back.
  await queue.discard(
    item =>
      item.groupId === meal.id && item.id !== id && item.id !== meal.photoRef,
  );
}

/** An unsynced meal is deleted on the server too, since it may have arrived. */
export function enqueueMealDeletion(
  queue: UploadQueue,
  userId: string,
  mealId: string,
): Promise<void> {
  return queue.enqueue(
    {
      id: uuid.v4(),
      userId,
      kind: 'mealDelete',
      groupId: mealId,
      label: 'Deleted meal',
      payload: {mealId} satisfies MealPayloads['mealDelete'],
    },
    {replacesGroup: true},
  );
}

function isMealUpload(item: UploadItem): item is UploadItem<Meal> {
  return item.kind === 'meal';
}

/** The meals as they will be once `items` have been sent, oldest first. */
export function mergeMeals(meals: Meal[], items: UploadItem[]): ListedMeal[] {
  const queuedMeals = items.filter(isMealUpload).map(item => item.payload);
  const mealById = new Map(
    [...meals, ...queuedMeals].map(meal => [meal.id, meal]),
  );
  return [...mealById.values()]
    .flatMap((meal): ListedMeal[] => {
      const nextItem = items.find(item => item.groupId === meal.id);
      const syncStatus = nextItem?.status ?? 'synced';
      // A meal whose deletion was refused is shown again, with its Retry.
      return nextItem?.kind === 'mealDelete' && syncStatus !== 'failed'
        ? []
        : [{...meal, syncStatus, syncErrorText: nextItem?.errorText ?? null}];
    })
    .sort((first, second) => Date.parse(first.ts) - Date.parse(second.ts));
}
