import {act} from '@testing-library/react-native';
import type {TestApp} from '../../../../dev/testing/testApp';
import {writeFinalPoints} from '../../../recording/pointLog';
import {saveFinishedRide} from '../rideItems';
import {createFinishedRide, createPoints} from './rideFixtures';

export async function finishRideOffline({platform, services}: TestApp) {
  const ride = createFinishedRide({
    userId: services.session.getState().userId!,
  });
  await act(async () => {
    platform.network.setOnline(false);
    await writeFinalPoints(
      platform.files,
      ride.id,
      createPoints(ride.pointCount),
    );
    await saveFinishedRide(services.uploadQueue, ride);
  });
}
