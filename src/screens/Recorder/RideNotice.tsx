import type {ComponentProps, ReactElement} from 'react';
import {Banner} from '../../components';
import {usePlatform} from '../../platform/PlatformContext';
import type {RecorderSnapshot} from '../../recording/recorder';
import {GPS_DESCRIPTIONS} from './statusText';
import {useRecorder} from './useRecorder';

/** Faster than wheeling a bike. */
const MIN_RIDING_SPEED_MS = 3;

type Notice = Omit<ComponentProps<typeof Banner>, 'action'> & {
  needsSettings?: boolean;
};

/** Returns the most important notice; the map has room for one. */
function getNotice({
  ride,
  gps,
  saveState,
  hasForegroundServiceError,
}: RecorderSnapshot): Notice | null {
  if (ride === null || saveState === 'saving') {
    return null;
  }
  if (saveState === 'failed') {
    return {
      tone: 'error',
      message:
        'Your ride couldn’t be saved. Leave Chainring running, free up some storage and try again.',
    };
  }
  if (ride.hasStorageError) {
    return {
      tone: 'error',
      icon: 'harddisk-remove',
      message:
        'Your phone’s storage is full. Still recording, but don’t close Chainring until you’ve freed some space.',
    };
  }
  if (ride.status === 'paused' || ride.status === 'interrupted') {
    const isRiding =
      gps.signal === 'good' &&
      (gps.lastFix?.speedMs ?? 0) >= MIN_RIDING_SPEED_MS;
    return isRiding
      ? {tone: 'warning', message: 'You’re moving, but the ride is paused.'}
      : null;
  }
  const {rideNotice, icon, tone, needsSettings} = GPS_DESCRIPTIONS[gps.signal];
  const isIndoorRide =
    ride.powerSource === 'measured' && gps.signal === 'searching';
  if (rideNotice !== null && !isIndoorRide) {
    return {message: rideNotice, icon, tone, needsSettings};
  }
  if (hasForegroundServiceError) {
    return {
      tone: 'warning',
      message:
        'Your phone won’t let Chainring record in the background. Keep this screen open.',
      needsSettings: true,
    };
  }
  return ride.status === 'autoPaused'
    ? {
        tone: 'primary',
        icon: 'timer-pause-outline',
        message: 'The timer starts again when you ride on.',
      }
    : null;
}

export function RideNotice(): ReactElement | null {
  const {permissions} = usePlatform();
  const notice = getNotice(useRecorder(snapshot => snapshot));
  if (notice === null) {
    return null;
  }
  const {needsSettings, ...bannerProps} = notice;
  const action = {label: 'Settings', onPress: permissions.openSettings};
  return (
    <Banner {...bannerProps} action={needsSettings ? action : undefined} />
  );
}
