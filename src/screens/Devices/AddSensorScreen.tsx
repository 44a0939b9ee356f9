import {type ReactElement, useCallback} from 'react';
import {Card, ListRow, ScreenLayout, showToast} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import {getAdvertisedProfiles} from '../../devices/sensors/measurements';
import type {Advertisement} from '../../platform/bluetooth';
import {DeviceScanner} from './DeviceScanner';
import {describeSensor} from './deviceText';
import type {DevicesScreenProps} from './types';
import {useUserDevices} from './useDevices';

export function AddSensorScreen({
  navigation,
}: DevicesScreenProps<'AddSensor'>): ReactElement {
  const {devices} = useAppServices();
  const {sensors} = useUserDevices();
  const isNewSensor = useCallback(
    (advertisement: Advertisement) =>
      getAdvertisedProfiles(advertisement).length > 0 &&
      !sensors.some(({bleId}) => bleId === advertisement.bleId),
    [sensors],
  );

  async function pairSensor(advertisement: Advertisement): Promise<void> {
    await devices.sensors.pair(advertisement);
    showToast('Sensor added');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout title="Add a sensor">
      <Card>
        <DeviceScanner
          noun="sensor"
          advice="Wake it up, and disconnect it from any bike computer or other app."
          unsupportedText="That sensor doesn’t send heart rate, speed, cadence or power."
          isMatch={isNewSensor}
          describe={advertisement =>
            describeSensor(getAdvertisedProfiles(advertisement))
          }
          connect={pairSensor}
        />
      </Card>
      <Card title="Wake your sensor first">
        <ListRow
          icon="heart-pulse"
          tone="neutral"
          title="Heart-rate strap"
          subtitle="Wet the contacts and put it on."
        />
        <ListRow
          icon="rotate-right"
          tone="neutral"
          title="Power, speed or cadence"
          subtitle="Turn the cranks or spin the wheel."
        />
      </Card>
    </ScreenLayout>
  );
}
