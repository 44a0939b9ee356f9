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
      message="This didn’t sync. Nothing is lost: it’s safe on your phone."
      action={{label: 'Retry', onPress: () => uploadQueue.retryGroup(ride.id)}}
    />
  );
}
