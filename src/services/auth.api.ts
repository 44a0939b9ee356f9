import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAppServices} from '../core/AppServicesContext';
import {getData, type Schemas} from './apiClient';

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  const {api} = useAppServices();
  return useMutation({
    mutationFn: email => api.POST('/auth/code', {body: {email}}),
  });
}

/** Starts the session when the server accepts the code. */
export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  Schemas['CodeVerification']
> {
  const {api, session} = useAppServices();
  return useMutation({
    async mutationFn(body) {
      const {userId, token} = await getData(api.POST('/auth/verify', {body}));
      await session.signIn({userId, token});
    },
  });
}
