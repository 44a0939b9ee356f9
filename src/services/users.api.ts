import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {useSession} from '../hooks/useSession';
import {getData, type Schemas} from './apiClient';

export type User = Schemas['User'];
export type UserUpdate = Schemas['UserUpdate'];
export type HistoryKind = 'ftp' | 'weight';

/** An FTP in watts or a weight in kilograms, which applies from `date` until the next entry. */
export interface HistoryEntry {
  date: string;
  value: number;
}

/** The first element is the resource name of the server's `invalidate` event. */
export const userKeys = {
  all: ['user'],
  profile: ['user', 'profile'],
  history: ['user', 'history'],
} as const;

export function getPhoneTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** For code outside React. The cache is restored once the session is `signedIn`. */
export function getCachedUser(queryClient: QueryClient): User | undefined {
  return queryClient.getQueryData(userKeys.profile);
}

export function useUser(): UseQueryResult<User> {
  const {api} = useAppServices();
  const {status} = useSession();
  return useQuery({
    queryKey: userKeys.profile,
    queryFn: () => getData(api.GET('/users/me')),
    enabled: status === 'signedIn',
    meta: {isEssential: true},
  });
}

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const {api, session} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates with the same scope run in order, so the last one wins.
    scope: {id: 'user'},
    mutationFn: body => getData(api.PATCH('/users/me', {body})),
    async onSuccess(user) {
      // A refetch that started before the update would overwrite its result.
      await queryClient.cancelQueries({queryKey: userKeys.profile});
      if (user.id === session.getState().userId) {
        queryClient.setQueryData(userKeys.profile, user);
        void queryClient.invalidateQueries({queryKey: userKeys.history});
      }
    },
  });
}

/** Newest first. */
export function useHistory(kind: HistoryKind): UseQueryResult<HistoryEntry[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: [...userKeys.history, kind],
    async queryFn() {
      const {items} = await (kind === 'ftp'
        ? getData(api.GET('/users/me/ftp-history'))
        : getData(api.GET('/users/me/weight-history')));
      return items.map(item => ({
        date: item.date,
        value: 'ftpW' in item ? item.ftpW : item.weightKg,
      }));
    },
  });
}

export function useSaveHistoryEntry(
  kind: HistoryKind,
): UseMutationResult<unknown, Error, HistoryEntry> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn({date, value}): Promise<unknown> {
      const params = {path: {date}};
      return kind === 'ftp'
        ? api.PUT('/users/me/ftp-history/{date}', {params, body: {ftpW: value}})
        : api.PUT('/users/me/weight-history/{date}', {
            params,
            body: {weightKg: value},
          });
    },
    onSuccess: () => queryClient.invalidateQueries({queryKey: userKeys.all}),
  });
}

export function useDeleteHistoryEntry(
  kind: HistoryKind,
): UseMutationResult<unknown, Error, string> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: date =>
      api.DELETE(`/users/me/${kind}-history/{date}`, {params: {path: {date}}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: userKeys.all}),
  });
}
