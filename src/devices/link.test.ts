import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createStrapSimulator} from '../../dev/simulators/sensors';
import {type LinkStatus, openLink} from './link';

const strap = createStrapSimulator();
const {bleId} = strap.advertisement;

beforeEach(() => void jest.useFakeTimers());

function openStrapLink(platform = createFakePlatform(), onConnect = jest.fn()) {
  const statuses: LinkStatus[] = [];
  platform.bluetooth.addPeripheral(strap);
  const link = openLink({
    platform,
    bleId,
    onConnect,
    onStatusChange: status => statuses.push(status),
  });
  async function getStatusAfter(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return statuses.at(-1);
  }
  return {bluetooth: platform.bluetooth, link, getStatusAfter};
}

it('reports a device that leaves as out of range', async () => {
  const {bluetooth, getStatusAfter} = openStrapLink();
  await getStatusAfter(0);

  bluetooth.removePeripheral(bleId);

  expect(await getStatusAfter(0)).toBe('outOfRange');
});

it('reconnects within 15 s after a long absence', async () => {
  const {bluetooth, getStatusAfter} = openStrapLink();
  bluetooth.removePeripheral(bleId);
  await getStatusAfter(600_000);

  bluetooth.addPeripheral(strap);

  expect(await getStatusAfter(15_000)).toBe('connected');
});

it('reports that Bluetooth is off', async () => {
  const {bluetooth, getStatusAfter} = openStrapLink();
  await getStatusAfter(0);

  bluetooth.setState('off');

  expect(await getStatusAfter(0)).toBe('bluetoothOff');
});

it('reports a denied permission', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('bluetooth', 'blocked');

  expect(await openStrapLink(platform).getStatusAfter(0)).toBe(
    'permissionDenied',
  );
});

it('tries again when the driver fails to start', async () => {
  const onConnect = jest.fn().mockRejectedValueOnce(new Error('Timeout'));

  const {getStatusAfter} = openStrapLink(createFakePlatform(), onConnect);

  expect(await getStatusAfter(1000)).toBe('connected');
});

it('leaves no connection when closed while connecting', async () => {
  const {bluetooth, link, getStatusAfter} = openStrapLink();

  link.close();
  await getStatusAfter(60_000);

  expect(bluetooth.isConnected(bleId)).toBe(false);
});
