import {
  endOfYear,
  format,
  parseISO,
  startOfYear,
  subDays,
  subYears,
} from 'date-fns';
import type {RideFilter} from '../../services/rides.api';
import {formatIsoDate, formatQuantity, getQuantity} from '../../utils/format';
import {convertToStored, type UnitSystem} from '../../utils/units';

export const DATE_GROUP_TITLE = 'Date';
const YEAR_OPTION_COUNT = 5;
/** In km and in mi, so that both systems get round numbers. */
const DISTANCE_BOUNDS: Record<UnitSystem, number[]> = {
  metric: [25, 50, 100],
  imperial: [15, 30, 60],
};

export interface FilterOption {
  label: string;
  filter: RideFilter;
}

export interface FilterGroup {
  title: string;
  options: FilterOption[];
}

/** The chosen option of each group, by the group's title. */
export type FilterSelection = Record<string, FilterOption | undefined>;

export function createDateRangeOption(from: string, to: string): FilterOption {
  const label = [from, to]
    .map(date => format(parseISO(date), 'd MMM yyyy'))
    .join(' – ');
  return {label, filter: {from, to}};
}

function createDateOptions(today: Date): FilterOption[] {
  return [
    ...[30, 90].map(dayCount => ({
      label: `Last ${dayCount} days`,
      filter: {from: formatIsoDate(subDays(today, dayCount - 1))},
    })),
    ...Array.from({length: YEAR_OPTION_COUNT}, (_, yearsAgo) => {
      const date = subYears(today, yearsAgo);
      return {
        label: String(date.getFullYear()),
        filter: {
          from: formatIsoDate(startOfYear(date)),
          to: formatIsoDate(endOfYear(date)),
        },
      };
    }),
  ];
}

function createDistanceOptions(units: UnitSystem): FilterOption[] {
  const boundsM = DISTANCE_BOUNDS[units].map(bound =>
    convertToStored(bound, 'distance', units),
  );
  const formatBound = (distanceM?: number): string =>
    formatQuantity(distanceM, 'distance', units, 0);
  return [undefined, ...boundsM].map((minDistanceM, index) => {
    const maxDistanceM = boundsM[index];
    const label =
      minDistanceM === undefined
        ? `Under ${formatBound(maxDistanceM)}`
        : maxDistanceM === undefined
          ? `Over ${formatBound(minDistanceM)}`
          : `${getQuantity(minDistanceM, 'distance', units, 0).value}–${formatBound(maxDistanceM)}`;
    return {label, filter: {minDistanceM, maxDistanceM}};
  });
}

export function createFilterGroups(
  today: Date,
  units: UnitSystem,
): FilterGroup[] {
  return [
    {title: DATE_GROUP_TITLE, options: createDateOptions(today)},
    {title: 'Distance', options: createDistanceOptions(units)},
    {
      title: 'Type',
      options: [
        {label: 'Workouts', filter: {isWorkout: true}},
        {label: 'Free rides', filter: {isWorkout: false}},
      ],
    },
  ];
}

export function createRideFilter(
  searchText: string,
  selection: FilterSelection,
): RideFilter {
  return Object.values(selection).reduce<RideFilter>(
    (filter, option) => ({...filter, ...option?.filter}),
    {q: searchText.trim() || undefined},
  );
}
