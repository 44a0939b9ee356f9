import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  eachDayOfInterval,
  endOfISOWeek,
  getISODay,
  parseISO,
  startOfISOWeek,
} from 'date-fns';
import {useAppServices} from '../core/AppServicesContext';
import {formatIsoDate} from '../utils/format';
import {getData, type Schemas} from './apiClient';
import {type Macros, sumMacros} from './macros';
import {type FuelDay, fuelKeys} from './mealCache';
import {type ListedMeal, mergeMeals} from './uploads/mealItems';
import {useUploads} from './uploads/useUploads';

export type FuelTarget = Schemas['FuelTarget'];

/** A day including the changes that are still in the upload queue. */
export interface ListedDay {
  date: string;
  /** Undefined until the day's week has loaded. */
  target: FuelTarget | undefined;
  meals: ListedMeal[];
  eaten: Macros;
}

interface FuelWeek {
  query: UseQueryResult<FuelDay[]>;
  /** Monday to Sunday. */
  days: ListedDay[];
  /** The day that was asked for. */
  day: ListedDay;
}

/** Loads a whole week at once, so that its other days open offline too. */
export function useFuelWeek(date: string): FuelWeek {
  const {api} = useAppServices();
  const start = startOfISOWeek(parseISO(date));
  const end = endOfISOWeek(start);
  const range = {from: formatIsoDate(start), to: formatIsoDate(end)};
  const query = useQuery({
    queryKey: fuelKeys.week(range.from),
    queryFn: async () =>
      (await getData(api.GET('/fuel-days', {params: {query: range}}))).items,
  });
  const serverDays = query.data ?? [];
  const weekMeals = mergeMeals(
    serverDays.flatMap(day => day.meals),
    useUploads(),
  );

  function createDay(dayStart: Date): ListedDay {
    const isoDate = formatIsoDate(dayStart);
    const meals = weekMeals.filter(meal => meal.localDate === isoDate);
    return {
      date: isoDate,
      target: serverDays[getISODay(dayStart) - 1]?.target,
      meals,
      eaten: sumMacros(meals.flatMap(meal => meal.items)),
    };
  }

  return {
    query,
    days: eachDayOfInterval({start, end}).map(createDay),
    day: createDay(parseISO(date)),
  };
}
