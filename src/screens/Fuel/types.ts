import type {Meal, MealItem} from '../../services/mealCache';

/** Dates are written as in the API: "2027-01-12". */
export type FuelStackParams = {
  /** Without a date, the screen follows the current day. */
  Fuel: {date?: string} | undefined;
  FuelWeek: {date: string};
};

export type LogMethod = 'Photo' | 'Scan' | 'Describe' | 'Search';

/** The parameters of the `MealLog` route: a new meal, a meal to log again, or one to edit. */
export type MealLogParams =
  | {date: string; method: LogMethod}
  | {date: string; items: MealItem[]}
  | {meal: Meal};
