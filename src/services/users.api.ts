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
export type FtpEntry = Schemas['FtpEntry'];

/** The first element is the resource name of the server's `invalidate` event. */
export const userKeys = {
  all: ['user'],
  profile: ['user', 'profile'],
  ftpHistory: ['user', 'ftpHistory'],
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
        void queryClient.invalidateQueries({queryKey: userKeys.ftpHistory});
      }
    },
  });
}

/** Newest first. */
export function useFtpHistory(): UseQueryResult<FtpEntry[]> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: userKeys.ftpHistory,
    queryFn: async () =>
      (await getData(api.GET('/users/me/ftp-history'))).items,
  });
}

export function useSaveFtpEntry(): UseMutationResult<unknown, Error, FtpEntry> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({date, ftpW}) =>
      api.PUT('/users/me/ftp-history/{date}', {
        params: {path: {date}},
        body: {ftpW},
      }),
    onSuccess: () => queryClient.invalidateQueries({queryKey: userKeys.all}),
  });
}

export function useDeleteFtpEntry(): UseMutationResult<unknown, Error, string> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: date =>
      api.DELETE('/users/me/ftp-history/{date}', {params: {path: {date}}}),
    onSuccess: () => queryClient.invalidateQueries({queryKey: userKeys.all}),
  });
}
