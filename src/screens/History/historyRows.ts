import {parseISO, startOfISOWeek} from 'date-fns';
import type {RideListItem} from '../../services/rides.api';
import {formatIsoDate} from '../../utils/format';

export type HistoryRow<Item> =
  | {type: 'week'; key: string; weekStart: string; rides: Item[]}
  | {type: 'ride'; key: string; ride: Item; isLastOfWeek: boolean};

/** The Monday of the week of `localDate`. */
function getWeekStart(localDate: string): string {
  return formatIsoDate(startOfISOWeek(parseISO(localDate)));
}

/** Flattens the rides, newest first, into a heading for each week followed by its rides. */
export function createHistoryRows<
  Item extends Pick<RideListItem, 'id' | 'localDate'>,
>(rides: Item[]): HistoryRow<Item>[] {
  const ridesByWeekStart = new Map<string, Item[]>();
  for (const ride of rides) {
    const weekStart = getWeekStart(ride.localDate);
    ridesByWeekStart.set(weekStart, [
      ...(ridesByWeekStart.get(weekStart) ?? []),
      ride,
    ]);
  }
  return [...ridesByWeekStart].flatMap(
    ([weekStart, weekRides]): HistoryRow<Item>[] => [
      {type: 'week', key: weekStart, weekStart, rides: weekRides},
      ...weekRides.map((ride, index) => ({
        type: 'ride' as const,
        key: ride.id,
        ride,
        isLastOfWeek: index === weekRides.length - 1,
      })),
    ],
  );
}
