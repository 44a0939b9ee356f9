import type {QueryClient} from '@tanstack/react-query';
import {type ApiClient, getData, type Schemas} from '../apiClient';
import type {NewUpload, UploadHandler, UploadItem} from './types';

export const SESSION_UPLOAD_KIND = 'plannedSession';

export const planKeys = {
  all: ['plan'],
  calendars: ['plan', 'calendar'],
  calendar: (month: string) => ['plan', 'calendar', month] as const,
  library: ['plan', 'library'],
  review: ['plan', 'review'],
  proposal: (proposalId: string) => ['plan', 'proposal', proposalId] as const,
} as const;

type PlannedSession = Schemas['PlannedSession'];

export interface SessionWrite {
  session: PlannedSession;
  isDeleted: boolean;
}

export function createSessionUpload(
  id: string,
  userId: string,
  write: SessionWrite,
): NewUpload<SessionWrite> {
  return {
    id,
    userId,
    kind: SESSION_UPLOAD_KIND,
    groupId: write.session.id,
    label: `Session: ${write.session.title}`,
    payload: write,
  };
}

export function selectSessionUploads(
  items: readonly UploadItem[],
): UploadItem<SessionWrite>[] {
  return items.filter(
    (item): item is UploadItem<SessionWrite> =>
      item.kind === SESSION_UPLOAD_KIND,
  );
}

/** Keeps an edited session's position among those of its day. */
export function applySessionWrite(
  sessions: PlannedSession[],
  {session, isDeleted}: SessionWrite,
): PlannedSession[] {
  if (isDeleted) {
    return sessions.filter(({id}) => id !== session.id);
  }
  return sessions.some(({id}) => id === session.id)
    ? sessions.map(stored => (stored.id === session.id ? session : stored))
    : [...sessions, session];
}

/** Leaves out the fields that only the server sets. */
export function selectWorkoutInput(
  workout: Schemas['Workout'],
): Omit<Schemas['PlannedSessionInput'], 'date'> {
  const {type, title, description, durationS, targetTss} = workout;
  const {workoutKey, intervals, exercises} = workout;
  return {
    type,
    title,
    description,
    durationS,
    targetTss,
    workoutKey,
    intervals,
    exercises,
  };
}

async function sendWrite(
  api: ApiClient,
  write: SessionWrite,
): Promise<SessionWrite> {
  const {id, date, state} = write.session;
  const params = {path: {id}};
  if (write.isDeleted) {
    await api.DELETE('/planned-sessions/{id}', {params});
    return write;
  }
  const body = {...selectWorkoutInput(write.session), date, state};
  const call = api.PUT('/planned-sessions/{id}', {params, body});
  return {...write, session: await getData(call)};
}

export function createSessionUploadHandler({
  api,
  queryClient,
}: {
  api: ApiClient;
  queryClient: QueryClient;
}): UploadHandler<SessionWrite> {
  return {
    kind: SESSION_UPLOAD_KIND,
    async upload(write, context) {
      const storedWrite = await sendWrite(api, write);
      // A fetch that started before the write would overwrite its result.
      await queryClient.cancelQueries({queryKey: planKeys.calendars});
      context.throwIfCancelled();
      queryClient.setQueriesData<Schemas['Calendar']>(
        {queryKey: planKeys.calendars},
        calendar =>
          calendar && {
            ...calendar,
            sessions: applySessionWrite(calendar.sessions, storedWrite),
          },
      );
      void queryClient.invalidateQueries({queryKey: planKeys.all});
    },
  };
}
