import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {getData, type Schemas} from './apiClient';
import {planKeys} from './uploads/sessionUploads';

export type Proposal = Schemas['Proposal'];
export type PlanChange = Schemas['PlanChange'];

/** The pending proposals. The server checks the plan first, which is safe to repeat. */
export function usePlanReview(): UseQueryResult<Schemas['PlanReview']> {
  const {api} = useAppServices();
  return useQuery({
    queryKey: planKeys.review,
    queryFn: () => getData(api.POST('/plan/review')),
  });
}

/** Keeps a proposal current while it is pending, wherever it is answered. */
export function useProposal(initial: Proposal): Proposal {
  const {api} = useAppServices();
  const {data} = useQuery({
    queryKey: planKeys.proposal(initial.id),
    queryFn: () =>
      getData(
        api.GET('/coach/proposals/{id}', {params: {path: {id: initial.id}}}),
      ),
    initialData: initial,
    enabled: query => (query.state.data ?? initial).state === 'pending',
  });
  return initial.state === 'pending' ? data : initial;
}

export function useAnswerProposal(
  id: string,
): UseMutationResult<Proposal, Error, 'accept' | 'decline'> {
  const {api} = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: answer =>
      getData(
        api.POST(`/coach/proposals/{id}/${answer}`, {params: {path: {id}}}),
      ),
    onSuccess: proposal =>
      queryClient.setQueryData(planKeys.proposal(id), proposal),
    onSettled() {
      void queryClient.invalidateQueries({queryKey: planKeys.all});
    },
  });
}

export function useProposeTimeOff(): UseMutationResult<
  Schemas['TimeOffResult'],
  Error,
  Schemas['TimeOff']
> {
  const {api} = useAppServices();
  return useMutation({
    mutationFn: body => getData(api.POST('/plan/time-off', {body})),
  });
}
