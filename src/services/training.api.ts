import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {subDays} from 'date-fns';
import {useAppServices} from '../core/AppServicesContext';
import type {Bounds} from '../platform/map';
import {formatIsoDate} from '../utils/format';
import {getData, type Schemas} from './apiClient';

export type PersonalRecord = Schemas['Record'];
export type TrainingLoad = Schemas['TrainingLoad'];
export type TrainingWeek = Schemas['TrainingWeek'];
export type PowerCurve = Schemas['PowerCurve'];
export type HeatMapLines = Schemas['HeatMapLines'];
export type LoadStatus = Schemas['LoadStatus'];

/** A longer period comes as every nth day. */
const MAX_CHART_DAY_COUNT = 400;
const PANNED_VIEW_GC_TIME_MS = 30_000;

/** The first element is the resource name of the server's `invalidate` event. */
export const trainingKeys = {
  all: ['training'],
  records: ['training', 'records'],
  load: (dayCount: number | null) => ['training', 'load', dayCount] as const,
  weeks: (dayCount: number | null) => ['training', 'weeks', dayCount] as const,
  powerCurve: ['training', 'powerCurve'],
  heatMap: ['training', 'heatMap'],
  heatMapLines: (bounds: Bounds | null) =>
    ['training', 'heatMapLines', bounds] as const,
} as const;

/** The keys hold a day count, not dates, so that yesterday's response is still found offline. */
function createRangeQuery(dayCount: number | null): {from?: string} {
  return dayCount === null
    ? {}
    : {from: formatIsoDate(subDays(new Date(), dayCount - 1))};
}

export function useRecords(): UseQueryResult<PersonalRecord[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: trainingKeys.records,
    queryFn: async () => (await getData(api.GET('/records'))).items,
    meta: {isEssential: true},
  });
}

/** The records that the ride holds today. */
export function useRideRecords(rideId: string): PersonalRecord[] {
  return useRecords().data?.filter(record => record.rideId === rideId) ?? [];
}

/** The last `dayCount` days, oldest first; null is all time. */
export function useTrainingLoad(
  dayCount: number | null,
): UseQueryResult<TrainingLoad> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: trainingKeys.load(dayCount),
    queryFn: () =>
      getData(
        api.GET('/training-load', {
          params: {
            query: {
              ...createRangeQuery(dayCount),
              maxCount: MAX_CHART_DAY_COUNT,
            },
          },
        }),
      ),
    placeholderData: keepPreviousData,
  });
}

/** The weeks that overlap the last `dayCount` days, oldest first; null is all time. */
export function useTrainingWeeks(
  dayCount: number | null,
): UseQueryResult<TrainingWeek[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: trainingKeys.weeks(dayCount),
    queryFn: async () =>
      (
        await getData(
          api.GET('/training-weeks', {
            params: {query: createRangeQuery(dayCount)},
          }),
        )
      ).items,
    placeholderData: keepPreviousData,
  });
}

export function usePowerCurve(): UseQueryResult<PowerCurve> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: trainingKeys.powerCurve,
    queryFn: () => getData(api.GET('/power-curve')),
  });
}

export function useHeatMap(): UseQueryResult<{
  rideCount: number;
  bounds: Bounds | null;
}> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: trainingKeys.heatMap,
    async queryFn() {
      const {rideCount, bounds} = await getData(api.GET('/heat-map'));
      return {rideCount, bounds: bounds as Bounds | null};
    },
  });
}

/** The lines within `viewBounds`. Offline, and before the first view, those of the main area. */
export function useHeatMapLines(
  mainAreaBounds: Bounds,
  viewBounds: Bounds | null,
): Pick<UseQueryResult<HeatMapLines>, 'data' | 'error' | 'refetch'> {
  const {api} = useAppServices();
  const fetchLines = ([
    west,
    south,
    east,
    north,
  ]: Bounds): Promise<HeatMapLines> =>
    getData(
      api.GET('/heat-map/lines', {params: {query: {west, south, east, north}}}),
    );
  const mainAreaQuery = useQuery({
    queryKey: trainingKeys.heatMapLines(mainAreaBounds),
    queryFn: () => fetchLines(mainAreaBounds),
  });
  const viewQuery = useQuery({
    queryKey: trainingKeys.heatMapLines(viewBounds),
    queryFn: viewBounds ? () => fetchLines(viewBounds) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: PANNED_VIEW_GC_TIME_MS,
  });
  const {error, refetch} = viewBounds ? viewQuery : mainAreaQuery;
  return {data: viewQuery.data ?? mainAreaQuery.data, error, refetch};
}
