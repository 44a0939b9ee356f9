import {addDays, addWeeks, endOfISOWeek, parseISO} from 'date-fns';
import {useToday} from '../../hooks/useToday';
import {formatIsoDate} from '../../utils/format';

export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

/** Days up to the end of next week can be opened, to fuel for the plan. */
export function useDateLimits(): {today: string; lastDate: string} {
  const today = useToday();
  return {
    today: formatIsoDate(today),
    lastDate: formatIsoDate(endOfISOWeek(addWeeks(today, 1))),
  };
}
