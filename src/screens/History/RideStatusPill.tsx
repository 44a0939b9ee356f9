import type {ReactElement} from 'react';
import {Pill} from '../../components';
import type {RideListItem, SyncState} from '../../services/rides.api';
import {useRideRecords} from '../../services/training.api';
import {formatCount} from '../../utils/format';

/** The ride's sync or analysis state; once both are complete, the records that it holds. */
export function RideStatusPill({
  ride,
}: {
  ride: RideListItem & SyncState;
}): ReactElement | null {
  const recordCount = useRideRecords(ride.id).length;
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
  if (ride.analysisState === 'pending') {
    return <Pill label="Analysing" icon="timer-sand" tone="primary" />;
  }
  return recordCount === 0 ? null : (
    <Pill
      label={formatCount(recordCount, 'record')}
      icon="trophy"
      tone="warning"
    />
  );
}
