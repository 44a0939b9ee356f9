import type {ReactElement} from 'react';
import {Banner, Column, ProgressBar, Row, Text} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import type {PairedRing} from '../../devices/devicesSlice';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatDay, formatTime} from '../../utils/format';
import {formatHistoryNames, HISTORY_NAMES} from './deviceText';
import {useRingStatus} from './useDevices';

const LOW_BATTERY_PERCENT = 15;

const DISCONNECTION_TEXTS: Partial<Record<string, string>> = {
  outOfRange: 'Ring out of range',
  bluetoothOff: 'Bluetooth is off',
  permissionDenied: 'Bluetooth isn’t allowed',
};

/** "Last synced today 06:52", "Last synced Tue 5 Jan 06:52" or "Not synced yet". */
export function formatLastSync({lastSyncMs}: PairedRing): string {
  if (lastSyncMs === null) {
    return 'Not synced yet';
  }
  const time = new Date(lastSyncMs);
  const day = formatDay(time).replace(/^\w+$/, word => word.toLowerCase());
  return `Last synced ${day} ${formatTime(time)}`;
}

/** The progress of a sync, or the most important problem with the ring's data. */
export function RingNotice({
  showsDisconnection = true,
}: {
  showsDisconnection?: boolean;
}): ReactElement | null {
  const {devices, uploadQueue} = useAppServices();
  const isOnline = useIsOnline();
  const {
    ring,
    linkStatus,
    syncProgress,
    failedKinds,
    hasSaveFailed,
    queuedUpload,
  } = useRingStatus();
  const disconnectionText = DISCONNECTION_TEXTS[linkStatus ?? ''];
  const syncAction = {label: 'Retry', onPress: devices.ring.sync};

  if (syncProgress) {
    return (
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="caption" color="textMuted">
            Syncing {HISTORY_NAMES[syncProgress.kind]}…
          </Text>
          <Text variant="captionStrong">
            {Math.round(syncProgress.fraction * 100)}%
          </Text>
        </Row>
        <ProgressBar label="Ring sync" fraction={syncProgress.fraction} />
      </Column>
    );
  }
  if (queuedUpload?.status === 'failed') {
    return (
      <Banner
        tone="error"
        message={`Ring data didn’t upload. ${queuedUpload.errorText}`}
        action={{
          label: 'Retry',
          onPress: () => uploadQueue.retryGroup(queuedUpload.groupId),
        }}
      />
    );
  }
  if (ring === null) {
    return null;
  }
  if (hasSaveFailed) {
    return (
      <Banner
        tone="error"
        message="Couldn’t save the ring’s data. Free up some space on your phone."
        action={syncAction}
      />
    );
  }
  if (disconnectionText && showsDisconnection) {
    return (
      <Banner
        icon="bluetooth-off"
        message={`${disconnectionText}. ${formatLastSync(ring)}.`}
      />
    );
  }
  if (failedKinds.length > 0) {
    return (
      <Banner
        tone="warning"
        message={`Couldn’t read ${formatHistoryNames(failedKinds)}. Everything else is saved.`}
        action={syncAction}
      />
    );
  }
  if (queuedUpload && !isOnline) {
    return (
      <Banner
        icon="cloud-upload-outline"
        message="Ring data is saved on your phone and uploads when you’re online."
      />
    );
  }
  if (queuedUpload?.delayText) {
    return (
      <Banner
        icon="cloud-upload-outline"
        message={`${queuedUpload.delayText} Ring data is safe on your phone.`}
      />
    );
  }
  const {battery} = ring;
  return battery &&
    !battery.isCharging &&
    battery.percent <= LOW_BATTERY_PERCENT ? (
    <Banner
      tone="warning"
      icon="battery-alert-variant-outline"
      message={`Ring battery at ${battery.percent}%. Charge it before bed.`}
    />
  ) : null;
}
