import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing';
import {finishRideOffline} from '../../services/uploads/__tests__/finishRideOffline';
import {SyncQueueScreen} from './SyncQueueScreen';

it('lists an unsynced ride once', async () => {
  await finishRideOffline(await renderScreen(SyncQueueScreen));

  expect(await screen.findAllByText('Waiting for a connection')).toHaveLength(
    1,
  );
});
