const HEART_RATE = {
  serviceUuid: '0000180d-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '00002a37-0000-1000-8000-00805f9b34fb',
};

function createTransport(state = 'PoweredOn') {
  const characteristics = async () => [
    {serviceUUID: HEART_RATE.serviceUuid, uuid: HEART_RATE.characteristicUuid},
  ];
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [{characteristics}],
    monitorCharacteristicForService: jest.fn(),
    writeCharacteristicWithoutResponseForService: jest.fn(),
    cancelConnection: jest.fn(async () => {}),
  };
  const manager = {
    onStateChange(listener) {
      void Promise.resolve(state).then(listener);
      return {remove: jest.fn()};
    },
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: async () => device,
    cancelDeviceConnection: jest.fn(async () => {}),
  };
  const BleManager = jest.fn(() => manager);
  jest.resetModules();
  jest.doMock('react-native-ble-plx', () => ({
    ...jest.requireActual('react-native-ble-plx'),
    BleManager,
  }));
  const {bluetooth} = require('./transport');
  const connect = () => bluetooth.connect('id', {timeoutMs: 5000});
  return {bluetooth, connect, BleManager, manager, device};
}

jest.useFakeTimers();

it('creates no manager before the first use', () => {
  expect(createTransport().BleManager).not.toHaveBeenCalled();
});

it('starts one native scan for concurrent scans', async () => {
  const {bluetooth, manager} = createTransport();

  bluetooth.scan(jest.fn(), jest.fn());
  bluetooth.scan(jest.fn(), jest.fn());
  await jest.runAllTimersAsync();

  expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
});

it('converts a scanned device to an advertisement', async () => {
  const {bluetooth, manager} = createTransport();
  const onAdvertisement = jest.fn();
  bluetooth.scan(onAdvertisement, jest.fn());
  await jest.runAllTimersAsync();

  manager.startDeviceScan.mock.calls[0][2](null, {
    id: 'id',
    name: 'Cached name',
    localName: 'Strap',
    rssi: -60,
    serviceUUIDs: ['180D'],
    manufacturerData: 'AQI=',
  });

  expect(onAdvertisement).toHaveBeenCalledWith({
    bleId: 'id',
    name: 'Strap',
    rssi: -60,
    serviceUuids: [HEART_RATE.serviceUuid],
    manufacturerData: Uint8Array.of(1, 2),
  });
});

it('reports a scan error while Bluetooth is off', async () => {
  const onError = jest.fn();

  createTransport('PoweredOff').bluetooth.scan(jest.fn(), onError);
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledWith(
    new Error('Cannot scan: Bluetooth state is off'),
  );
});

it('cancels the connection when service discovery times out', async () => {
  const {connect, device, manager} = createTransport();
  device.discoverAllServicesAndCharacteristics.mockReturnValue(
    new Promise(() => {}),
  );

  const result = connect().catch(error => error.message);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await result).toBe('Connection timed out after 5000 ms');
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('id');
});

it('finds a discovered characteristic', async () => {
  const connection = await createTransport().connect();

  expect(connection.hasCharacteristic(HEART_RATE)).toBe(true);
});

it('writes bytes as base64', async () => {
  const {connect, device} = createTransport();
  const connection = await connect();

  await connection.write(HEART_RATE, Uint8Array.of(1, 2), {
    withResponse: false,
  });

  expect(
    device.writeCharacteristicWithoutResponseForService,
  ).toHaveBeenCalledWith(
    HEART_RATE.serviceUuid,
    HEART_RATE.characteristicUuid,
    'AQI=',
  );
});

it.each([
  ['OperationCancelled', 2, 0],
  ['CharacteristicNotifyChangeFailed', 403, 1],
])(
  'after subscription error %s (%i) disconnects %i times',
  async (_, errorCode, expectedCount) => {
    const {connect, device} = createTransport();
    (await connect()).subscribe(HEART_RATE, jest.fn());

    device.monitorCharacteristicForService.mock.calls[0][2]({errorCode}, null);

    expect(device.cancelConnection).toHaveBeenCalledTimes(expectedCount);
  },
);
