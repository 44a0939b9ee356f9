import {createFakeBluetooth} from './bluetooth';

const ADDRESS = {serviceUuid: 'service', characteristicUuid: 'echo'};

function createRadioWithEchoPeripheral() {
  const bluetooth = createFakeBluetooth();
  bluetooth.addPeripheral({
    advertisement: {
      bleId: 'echo',
      name: 'Echo',
      rssi: -50,
      serviceUuids: [],
      manufacturerData: null,
    },
    characteristics: [ADDRESS],
    acceptConnection: link => ({onWrite: link.notify}),
  });
  return bluetooth;
}

it('reports a peripheral in range to a scan', async () => {
  const bluetooth = createRadioWithEchoPeripheral();

  const advertisement = await new Promise((resolve, reject) =>
    bluetooth.scan(resolve, reject),
  );

  expect(advertisement).toMatchObject({bleId: 'echo'});
});

it("delivers a peripheral's notification to the subscriber", async () => {
  const connection = await createRadioWithEchoPeripheral().connect('echo', {
    timeoutMs: 1,
  });
  const notification = new Promise(resolve =>
    connection.subscribe(ADDRESS, resolve),
  );

  await connection.write(ADDRESS, Uint8Array.of(1, 2), {withResponse: true});

  expect(await notification).toEqual(Uint8Array.of(1, 2));
});

it('drops a connection when Bluetooth is switched off', async () => {
  const bluetooth = createRadioWithEchoPeripheral();
  const connection = await bluetooth.connect('echo', {timeoutMs: 1});
  const onDisconnect = jest.fn();
  connection.onDisconnect(onDisconnect);

  bluetooth.setState('off');

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
