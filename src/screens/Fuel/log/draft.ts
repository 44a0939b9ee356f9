import {parseISO, set} from 'date-fns';
import uuid from 'react-native-uuid';
import type {LocalFile} from '../../../platform/types';
import type {Meal} from '../../../services/mealCache';
import {formatIsoDate} from '../../../utils/format';
import type {MealLogParams} from '../types';
import {
  convertMealItem,
  createMealItem,
  type DraftItem,
  type FoodUnit,
  getAmountError,
} from './draftItem';

const MAX_ITEM_COUNT = 50;

/** The meal that the screens of `MealLogStack` edit together. */
export interface Draft extends Pick<
  Meal,
  'id' | 'ts' | 'localDate' | 'source'
> {
  isNew: boolean;
  items: DraftItem[];
  /** `file` is set until the photo is in the upload queue, which it skips if `isUploaded`. */
  photo: {id: string; file?: LocalFile; isUploaded?: boolean} | null;
  /** The text of the Describe screen, until it has become items. */
  description: string;
  /** Described words that matched no food. */
  unmatched: string[];
}

export function getTimeFields(
  date: string,
  hours: number,
  minutes: number,
): Pick<Draft, 'ts' | 'localDate'> {
  const time = set(parseISO(date), {hours, minutes});
  return {ts: time.toISOString(), localDate: formatIsoDate(time)};
}

/** Reads "7:05", "07.05", "7,05", "0705" or "7". Returns null for anything else. */
export function parseTime(
  text: string,
): {hours: number; minutes: number} | null {
  const match = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/.exec(text.trim());
  return match && {hours: Number(match[1]), minutes: Number(match[2] ?? 0)};
}

export function createDraft(
  params: MealLogParams,
  foodUnit: FoodUnit,
  now: Date,
): Draft {
  const emptyText = {description: '', unmatched: []};
  if ('meal' in params) {
    const {id, ts, localDate, source, photoRef, items} = params.meal;
    return {
      ...emptyText,
      id,
      ts,
      localDate,
      source,
      isNew: false,
      items: items.map(item => convertMealItem(item, foodUnit)),
      photo: photoRef ? {id: photoRef} : null,
    };
  }
  const items = 'items' in params ? params.items : [];
  return {
    ...emptyText,
    ...getTimeFields(params.date, now.getHours(), now.getMinutes()),
    id: uuid.v4(),
    source: 'search',
    isNew: true,
    items: items.map(item => convertMealItem(item, foodUnit)),
    photo: null,
  };
}

export function createMeal({
  id,
  ts,
  localDate,
  source,
  photo,
  items,
}: Draft): Meal {
  return {
    id,
    ts,
    localDate,
    source,
    photoRef: photo?.id ?? null,
    items: items.map(createMealItem),
  };
}

/** Returns why `items` cannot be saved, as text for the screen. */
export function getItemsError(items: DraftItem[]): string | undefined {
  if (items.length > MAX_ITEM_COUNT) {
    return `A meal holds up to ${MAX_ITEM_COUNT} foods. Log the rest as a second meal.`;
  }
  const invalidItem = items.find(item => getAmountError(item) !== undefined);
  return invalidItem && `Check the amount of ${invalidItem.name}.`;
}
