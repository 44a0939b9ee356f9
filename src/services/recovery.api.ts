import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {getData, type Schemas} from './apiClient';
import {recoveryKeys} from './recoveryKeys';

export type Readiness = Schemas['Readiness'];
export type Recovery = Schemas['Recovery'];
export type SleepSession = Schemas['SleepSession'];
export type SleepSettings = Schemas['SleepSettings'];

/** `date` is a local ISO date, such as "2027-01-12". */
export function useReadiness(date: string): UseQueryResult<Readiness> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: recoveryKeys.readiness(date),
    queryFn: () =>
      getData(api.GET('/readiness/{date}', {params: {path: {date}}})),
  });
}

/** The night that ended on `date`, and the 42 days up to it. */
export function useRecovery(date: string): UseQueryResult<Recovery> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: recoveryKeys.night(date),
    queryFn: () =>
      getData(api.GET('/recovery/{date}', {params: {path: {date}}})),
  });
}

export function useUpdateSleepSettings(): UseMutationResult<
  unknown,
  Error,
  SleepSettings
> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.PATCH('/sleep-settings', {body}),
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: recoveryKeys.all}),
  });
}
