import type {ListedDay} from '../../services/fuel.api';
import {type Macros, scaleMacros, sumMacros} from '../../services/macros';

export interface WeekAverage {
  dayCount: number;
  eaten: Macros;
  target: Macros;
}

/** Leaves out today and days without a meal: an incomplete log would read as undereating. */
export function calculateWeekAverage(
  days: ListedDay[],
  today: string,
): WeekAverage | null {
  const loggedDays = days.filter(
    day => day.date < today && day.meals.length > 0,
  );
  const dayCount = loggedDays.length;
  if (dayCount === 0) {
    return null;
  }
  return {
    dayCount,
    eaten: scaleMacros(
      sumMacros(loggedDays.map(day => day.eaten)),
      1 / dayCount,
    ),
    target: scaleMacros(
      sumMacros(loggedDays.flatMap(day => day.target ?? [])),
      1 / dayCount,
    ),
  };
}
