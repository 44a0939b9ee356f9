import {act, screen, waitFor} from '@testing-library/react-native';
import {createStrapSimulator} from '../../../dev/simulators/sensors';
import {createFakePlatform, renderScreen} from '../../../dev/testing';
import {addPairedRing} from '../Recovery/__tests__/recoveryFixtures';
import {pressButton, selectOption} from '../Settings/__tests__/userActions';
import {DevicesStack} from './DevicesStack';

const strap = createStrapSimulator();

async function openSensorScan(platform = createFakePlatform()) {
  await renderScreen(DevicesStack, {platform});
  await pressButton('Add sensor');
  return platform;
}

it('links to the settings when the permission is blocked', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('bluetooth', 'blocked');

  await openSensorScan(platform);

  expect(
    await screen.findByRole('button', {name: 'Open settings'}),
  ).toBeOnTheScreen();
});

it('starts scanning when Bluetooth is switched on', async () => {
  const platform = createFakePlatform();
  platform.bluetooth.setState('off');
  platform.bluetooth.addPeripheral(strap);
  await openSensorScan(platform);
  await screen.findByText('Bluetooth is off');

  await act(async () => platform.bluetooth.setState('on'));

  expect(await screen.findByText('HR Strap 4F21')).toBeOnTheScreen();
});

it('explains a sensor without a supported measurement', async () => {
  const {bluetooth} = await openSensorScan();
  await act(async () =>
    bluetooth.addPeripheral({...strap, characteristics: []}),
  );

  await pressButton('Connect HR Strap 4F21');

  expect(
    await screen.findByText(/^That sensor doesn’t send/),
  ).toBeOnTheScreen();
});

it('forgets a sensor after confirmation', async () => {
  const {bluetooth} = await openSensorScan();
  await act(async () => bluetooth.addPeripheral(strap));
  await pressButton('Connect HR Strap 4F21');
  await pressButton(/Connected/);

  await pressButton('Forget sensor');

  expect(bluetooth.isConnected(strap.advertisement.bleId)).toBe(false);
});

it.each([
  ['Keep data', 'Unpair and keep data', 0],
  ['Delete data', 'Unpair and delete data', 1],
])(
  'unpairs the ring with "%s"',
  async (option, button, expectedDeletionCount) => {
    const {api, services} = await renderScreen(DevicesStack);
    api.on('DELETE', '/ring-data', () => undefined);
    await act(async () => addPairedRing(services));
    await pressButton('Unpair');

    await selectOption(option);
    await pressButton(button);

    await screen.findByRole('button', {name: 'Pair ring'});
    await waitFor(() =>
      expect(services.store.getState().uploads.items).toEqual([]),
    );
    expect(api.getRequests('DELETE', '/ring-data')).toHaveLength(
      expectedDeletionCount,
    );
  },
);
