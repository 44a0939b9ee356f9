import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {addWeeks, endOfMonth, format, startOfISOWeek} from 'date-fns';
import {useMemo} from 'react';
import uuid from 'react-native-uuid';
import {useAppServices} from '../core/AppServicesContext';
import {useSession} from '../hooks/useSession';
import {useToday} from '../hooks/useToday';
import {formatIsoDate} from '../utils/format';
import {getData, type Schemas} from './apiClient';
import {type Ride, rideKeys} from './rideCache';
import {selectQueuedRides} from './uploads/rideItems';
import {
  applySessionWrite,
  createSessionUpload,
  planKeys,
  selectSessionUploads,
  type SessionWrite,
} from './uploads/sessionUploads';
import {useUploads} from './uploads/useUploads';

export type PlannedSession = Schemas['PlannedSession'];
export type PlanCalendar = Schemas['Calendar'];
export type BlockRequest = Schemas['BlockRequest'];
export type BlockPreview = Schemas['BlockPreview'];

type CalendarQuery = Pick<UseQueryResult<PlanCalendar>, 'data' | 'error'> & {
  refetch: () => unknown;
};

function findCachedCalendar(queryClient: QueryClient, day: Date) {
  const monday = formatIsoDate(startOfISOWeek(day));
  return queryClient
    .getQueriesData<PlanCalendar>({queryKey: planKeys.calendars})
    .map(([, calendar]) => calendar)
    .find(calendar => calendar?.weeks.some(week => week.startDate === monday));
}

/** Covers what the server has not seen yet: a new day, a queued edit or a queued ride. */
function updateState(
  session: PlannedSession,
  today: string,
  queuedRides: Ride[],
): PlannedSession {
  if (queuedRides.some(({workoutId}) => workoutId === session.id)) {
    return {...session, state: 'done'};
  }
  if (session.state === 'done' || session.state === 'skipped') {
    return session;
  }
  return {...session, state: session.date < today ? 'missed' : 'planned'};
}

/** The month of `day`, with the writes that are still in the upload queue. */
export function useCalendar(day: Date): CalendarQuery {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  const uploads = useUploads();
  const today = formatIsoDate(useToday());
  const month = format(day, 'yyyy-MM');
  const {data, error, refetch} = useQuery({
    queryKey: planKeys.calendar(month),
    queryFn() {
      // The extra week keeps the coming days readable offline when the month ends.
      const to = formatIsoDate(addWeeks(endOfMonth(day), 1));
      return getData(
        api.GET('/plan/calendar', {params: {query: {from: `${month}-01`, to}}}),
      );
    },
    meta: {isEssential: today.startsWith(month)},
  });
  const storedCalendar = data ?? findCachedCalendar(queryClient, day);
  const calendar = useMemo(
    () =>
      storedCalendar && {
        ...storedCalendar,
        sessions: selectSessionUploads(uploads)
          .map(({payload}) => payload)
          .reduce(applySessionWrite, storedCalendar.sessions)
          .map(session =>
            updateState(session, today, selectQueuedRides(uploads)),
          ),
      },
    [storedCalendar, uploads, today],
  );
  return {data: calendar, error, refetch};
}

export function selectDaySessions(
  calendar: PlanCalendar | undefined,
  day: Date,
): PlannedSession[] {
  const date = formatIsoDate(day);
  return calendar?.sessions.filter(session => session.date === date) ?? [];
}

/** The first ride that is still to do today. */
export function useTodaysRide(): PlannedSession | undefined {
  const today = useToday();
  return selectDaySessions(useCalendar(today).data, today).find(
    ({type, state}) => type === 'ride' && state === 'planned',
  );
}

/** Succeeds once the write is in the upload queue, so it also works offline. */
export function useWriteSession(): UseMutationResult<
  void,
  Error,
  {session: PlannedSession} & Partial<SessionWrite>
> {
  const {uploadQueue} = useAppServices();
  const {userId} = useSession();
  return useMutation({
    async mutationFn({session, isDeleted = false}) {
      if (userId !== null) {
        await uploadQueue.enqueue(
          createSessionUpload(uuid.v4(), userId, {session, isDeleted}),
          {replacesGroup: true},
        );
      }
    },
  });
}

export function useUnlinkRide(): UseMutationResult<
  unknown,
  Error,
  {sessionId: string; rideId: string}
> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({sessionId, rideId}) =>
      api.POST('/planned-sessions/{id}/unlink-ride', {
        params: {path: {id: sessionId}},
        body: {rideId},
      }),
    onSuccess: (_, {rideId}) =>
      Promise.all(
        [planKeys.all, rideKeys.detail(rideId)].map(queryKey =>
          queryClient.invalidateQueries({queryKey}),
        ),
      ),
  });
}

export function usePreviewBlock(): UseMutationResult<
  BlockPreview,
  Error,
  BlockRequest
> {
  const {api} = useAppServices();
  return useMutation({
    mutationFn: body => getData(api.POST('/plan/blocks/preview', {body})),
  });
}

export function useSaveBlock(): UseMutationResult<
  BlockPreview,
  Error,
  BlockRequest
> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => getData(api.POST('/plan/blocks', {body})),
    onSuccess: () => queryClient.invalidateQueries({queryKey: planKeys.all}),
  });
}
