import {useFocusEffect} from '@react-navigation/native';
import {
  type ReactElement,
  useCallback,
  useReducer,
  useState,
  useSyncExternalStore,
} from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  Divider,
  ListRow,
  Text,
} from '../../components';
import {useAppServices} from '../../core/AppServicesContext';
import type {PairedSensor} from '../../devices/devicesSlice';
import {useUnits} from '../../hooks/useUnits';
import {formatNumber} from '../../utils/format';
import {DeviceRow} from './DeviceRow';
import {describeSensor, formatReadings} from './deviceText';
import {useUserDevices} from './useDevices';
import {WheelSheet} from './WheelSheet';

const LOW_BATTERY_PERCENT = 20;

/** Connects the sensors while the screen is in front, so that the rider can check each one. */
export function SensorsCard({onAdd}: {onAdd: () => void}): ReactElement {
  const manager = useAppServices().devices.sensors;
  const units = useUnits();
  const {sensors, wheelCircumferenceMm} = useUserDevices();
  const statuses = useSyncExternalStore(manager.subscribe, manager.getState);
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const [selectedSensor, setSelectedSensor] = useState<PairedSensor | null>(
    null,
  );
  const [isEditingWheel, setIsEditingWheel] = useState(false);
  useFocusEffect(
    useCallback(() => manager.monitorReadings(renderAgain), [manager]),
  );

  function renderSensor(sensor: PairedSensor): ReactElement {
    const {icon, label} = describeSensor(sensor.profiles);
    const {linkStatus = 'connecting', batteryPercent = null} =
      statuses[sensor.bleId] ?? {};
    const readings =
      linkStatus === 'connected' &&
      formatReadings(manager.getSensorReadings(sensor.bleId), units);
    const isBatteryLow =
      batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
    return (
      <DeviceRow
        key={sensor.bleId}
        icon={icon}
        name={sensor.name}
        subtitle={
          (readings || label) +
          (isBatteryLow ? `\nBattery low, ${batteryPercent}%` : '')
        }
        linkStatus={linkStatus}
        onPress={() => setSelectedSensor(sensor)}
      />
    );
  }

  return (
    <Card title="Bike sensors">
      {sensors.length === 0 && (
        <Text color="textMuted">
          Add a heart-rate strap, a power meter, or a speed or cadence sensor.
          They connect by themselves when you ride.
        </Text>
      )}
      {sensors.map(renderSensor)}
      {sensors.some(({profiles}) =>
        profiles.some(profile => profile !== 'heartRate'),
      ) && (
        <>
          <Divider />
          <ListRow
            icon="tire"
            tone="neutral"
            title="Wheel size"
            subtitle={`${formatNumber(wheelCircumferenceMm)} mm around`}
            onPress={() => setIsEditingWheel(true)}
          />
        </>
      )}
      <Button
        label="Add sensor"
        icon="plus"
        variant="secondary"
        onPress={onAdd}
      />
      {selectedSensor && (
        <ConfirmSheet
          isVisible
          title={`Forget ${selectedSensor.name}?`}
          message="Chainring will stop connecting to it. Your rides keep what it recorded."
          confirmLabel="Forget sensor"
          onConfirm={() => {
            manager.forget(selectedSensor.bleId);
            setSelectedSensor(null);
          }}
          onCancel={() => setSelectedSensor(null)}
        />
      )}
      {isEditingWheel && (
        <WheelSheet onClose={() => setIsEditingWheel(false)} />
      )}
    </Card>
  );
}
