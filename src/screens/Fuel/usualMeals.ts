import type {Meal} from '../../services/mealCache';

const MINUTES_PER_DAY = 24 * 60;
const SAME_MEALTIME_MINUTES = 150;

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/** Moves the meals that were eaten around this time of day to the front, keeping their order. */
export function sortByMealtime(meals: Meal[], now: Date): Meal[] {
  function isSameMealtime(meal: Meal): boolean {
    const minutes = Math.abs(
      getMinuteOfDay(new Date(meal.ts)) - getMinuteOfDay(now),
    );
    return (
      Math.min(minutes, MINUTES_PER_DAY - minutes) <= SAME_MEALTIME_MINUTES
    );
  }
  return [
    ...meals.filter(isSameMealtime),
    ...meals.filter(meal => !isSameMealtime(meal)),
  ];
}
