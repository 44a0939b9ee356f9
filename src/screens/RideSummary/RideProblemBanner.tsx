import type {ReactElement} from 'react';
import {Banner, showToast} from '../../components';
import {getErrorText} from '../../services/apiError';
import {useRetryAnalysis} from '../../services/rideActions.api';
import type {Ride, SyncState} from '../../services/rides.api';
import {useDelayText} from '../../services/uploads/useUploads';
import {SyncFailureBanner} from '../History/SyncFailureBanner';

export function RideProblemBanner({
  ride,
}: {
  ride: Ride & SyncState;
}): ReactElement {
  const retryAnalysis = useRetryAnalysis();
  const delayText = useDelayText(ride.id);
  if (delayText !== undefined) {
    return (
      <Banner
        icon="cloud-upload-outline"
        message={`${delayText} Your ride is safe on your phone.`}
      />
    );
  }
  return ride.analysisState === 'failed' ? (
    <Banner
      tone="warning"
      message="Your ride is saved, but we couldn’t analyse it, so it doesn’t count towards your records or fitness yet."
      action={{
        label: 'Retry',
        onPress: () =>
          retryAnalysis.mutate(ride, {
            onError: error => showToast(getErrorText(error), 'error'),
          }),
      }}
    />
  ) : (
    <SyncFailureBanner ride={ride} />
  );
}
