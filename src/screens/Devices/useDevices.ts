import {useSyncExternalStore} from 'react';
import {useAppServices} from '../../core/AppServicesContext';
import {useAppSelector} from '../../core/hooks';
import {
  type PairedRing,
  selectUserDevices,
  type UserDevices,
} from '../../devices/devicesSlice';
import type {RingState} from '../../devices/ring/ringTypes';
import {useSession} from '../../hooks/useSession';
import {RING_GROUP_ID} from '../../services/uploads/ringUploads';
import type {UploadItem} from '../../services/uploads/types';
import {useUploads} from '../../services/uploads/useUploads';

export interface RingStatus extends RingState {
  /** Null unless the user has paired a ring with this phone. */
  ring: PairedRing | null;
  /** The oldest ring item in the upload queue. */
  queuedUpload: UploadItem | undefined;
}

export function useUserDevices(): UserDevices {
  const {userId} = useSession();
  return useAppSelector(state => selectUserDevices(state, userId));
}

export function useRingStatus(): RingStatus {
  const {subscribe, getState} = useAppServices().devices.ring;
  return {
    ...useSyncExternalStore(subscribe, getState),
    ring: useUserDevices().ring,
    queuedUpload: useUploads().find(item => item.groupId === RING_GROUP_ID),
  };
}
