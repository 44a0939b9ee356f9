import {useMemo} from 'react';
import {useAppServices} from '../../core/AppServicesContext';
import {useAppSelector} from '../../core/hooks';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSession} from '../../hooks/useSession';
import type {UploadItem} from './types';

/** For pull to refresh: ends the uploads' backoff delays and refetches what is on screen. */
export function useSyncNow(): () => Promise<void> {
  const {queryClient, uploadQueue} = useAppServices();
  return () => {
    uploadQueue.retryPending();
    return queryClient.refetchQueries({type: 'active'});
  };
}

/** Why the next item of a group is not through yet, although the phone is online. */
export function useDelayText(groupId: string): string | undefined {
  const item = useUploads().find(candidate => candidate.groupId === groupId);
  const isOnline = useIsOnline();
  return isOnline && item?.status !== 'failed' ? item?.delayText : undefined;
}

/** The signed-in user's queued items, oldest first. */
export function useUploads(): UploadItem[] {
  const {userId} = useSession();
  const items = useAppSelector(state => state.uploads.items);
  return useMemo(
    () => items.filter(item => item.userId === userId),
    [items, userId],
  );
}
