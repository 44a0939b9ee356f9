import type {ReactElement} from 'react';
import {Pill} from '../../components';
import type {RideListItem, SyncState} from '../../services/rides.api';

/** Renders nothing for a ride that is synced and has its figures. */
export function RideStatusPill({
  ride,
}: {
  ride: RideListItem & SyncState;
}): ReactElement | null {
  if (ride.syncStatus === 'failed') {
    return <Pill label="Sync failed" icon="cloud-alert-outline" tone="error" />;
  }
  if (ride.syncStatus !== 'synced') {
    return (
      <Pill label="Pending sync" icon="cloud-upload-outline" tone="warning" />
    );
  }
  if (ride.analysisState === 'failed') {
    return (
      <Pill label="Not analysed" icon="alert-circle-outline" tone="warning" />
    );
  }
  return ride.durationS === null ? (
    <Pill label="Analysing" icon="timer-sand" tone="primary" />
  ) : null;
}
