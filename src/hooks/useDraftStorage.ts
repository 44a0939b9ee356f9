import {skipToken, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';

export interface DraftStorage<Draft> {
  load(): Draft | undefined;
  save(draft: Draft): void;
  remove(): void;
}

/**
 * Keeps unsaved input across a restart of the app. It uses the persisted query cache,
 * which is versioned, belongs to one user and is cleared on sign-out.
 */
export function useDraftStorage<Draft>(name: string): DraftStorage<Draft> {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const queryKey = ['draft', name];
    queryClient.setQueryDefaults(queryKey, {
      queryFn: skipToken,
      meta: {isEssential: true},
    });
    return {
      load: () => queryClient.getQueryData<Draft>(queryKey),
      save: draft => void queryClient.setQueryData(queryKey, draft),
      remove: () => queryClient.removeQueries({queryKey}),
    };
  }, [queryClient, name]);
}
