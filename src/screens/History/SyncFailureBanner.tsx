import type {ReactElement} from 'react';
import {Banner} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import type {RideListItem, SyncState} from '../../services/rides.api';

export function SyncFailureBanner({
  ride,
}: {
  ride: RideListItem & SyncState;
}): ReactElement | null {
  const {uploadQueue} = useAppServices();
  if (ride.syncStatus !== 'failed') {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={`Safe on this phone, but not synced. ${ride.syncErrorText}`}
      action={{label: 'Retry', onPress: () => uploadQueue.retryGroup(ride.id)}}
    />
  );
}
