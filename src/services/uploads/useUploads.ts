import {useMemo} from 'react';
import {useAppSelector} from '../../core/hooks';
import {useSession} from '../../hooks/useSession';
import type {UploadItem} from './types';

/** The signed-in user's queued items, oldest first. */
export function useUploads(): UploadItem[] {
  const {userId} = useSession();
  const items = useAppSelector(state => state.uploads.items);
  return useMemo(
    () => items.filter(item => item.userId === userId),
    [items, userId],
  );
}
