import {differenceInCalendarDays, format, parseISO} from 'date-fns';
import type {Series} from '../../components/charts';
import type {TrainingLoad} from '../../services/training.api';
import {dataColors} from '../../theme';

export const SIX_WEEKS_DAY_COUNT = 42;
export const LOAD_COLORS = {
  ctl: dataColors.blue,
  atl: dataColors.purple,
  tsb: dataColors.orange,
};
const MAX_DAY_COUNT_WITH_DAY_LABELS = 200;

export function createLoadSeries(days: TrainingLoad['items']): Series[] {
  return [
    {values: days.map(day => day.atl), color: LOAD_COLORS.atl, strokeWidth: 1},
    {
      values: days.map(day => day.ctl),
      color: LOAD_COLORS.ctl,
      isFilled: true,
      strokeWidth: 2.5,
    },
  ];
}

/** Labels an index into `dates` as "5 Jan", or as "Jan ’25" when they span more than half a year. */
export function createDateFormatter(
  dates: string[],
): (index: number) => string {
  const dayCount = differenceInCalendarDays(
    parseISO(dates.at(-1) ?? ''),
    parseISO(dates[0] ?? ''),
  );
  const pattern =
    dayCount > MAX_DAY_COUNT_WITH_DAY_LABELS ? 'MMM ’yy' : 'd MMM';
  return index => {
    const date = dates[index];
    return date ? format(parseISO(date), pattern) : '';
  };
}
