import {RING_VARIANTS} from '../../dev/simulators/ring/variants';
import {
  createCadenceSimulator,
  createPowerMeterSimulator,
  createSpeedSimulator,
  createStrapSimulator,
  type SensorSimulator,
} from '../../dev/simulators/sensors';
import {createHarness} from './__tests__/devicesHarness';

const EFFORT = {bpm: 140, cadenceRpm: 90, powerW: 200, speedMs: 8};
const RING_BPM = 150;

async function startRide(
  sensors: SensorSimulator[],
  variant = RING_VARIANTS.R09,
) {
  const harness = createHarness({variant});
  const {devices, platform, ring} = harness;
  await harness.pairRing();
  for (const sensor of sensors) {
    platform.bluetooth.addPeripheral(sensor);
    await devices.sensors.pair(sensor.advertisement);
  }
  const endRide = devices.rideSensors.subscribe(() => {});

  async function ride(durationS: number) {
    for (let second = 0; second < durationS; second++) {
      sensors.forEach(sensor => sensor.step(EFFORT));
      ring.step(RING_BPM);
      await jest.advanceTimersByTimeAsync(1000);
    }
    return devices.rideSensors.getReadings();
  }

  await ride(20);
  return {...harness, endRide, ride};
}

it('merges the readings of separate sensors', async () => {
  const {ride} = await startRide([
    createPowerMeterSimulator(),
    createSpeedSimulator(),
  ]);

  expect(await ride(1)).toMatchObject({
    cadence: 90,
    powerW: 200,
    wheelSpeedMs: expect.closeTo(8, 1),
  });
});

it('holds the cadence through rollovers of the count and the event time', async () => {
  const {ride} = await startRide([createCadenceSimulator()]);
  const cadences = new Set();

  for (let second = 0; second < 130; second++) {
    cadences.add((await ride(1)).cadence);
  }

  expect([...cadences]).toEqual([90]);
});

it.each([[0x77], [0x1e], [0x69]])(
  'streams heart rate from a ring that accepts only opcode %i',
  async opcode => {
    const {ride} = await startRide([], {
      ...RING_VARIANTS.R09,
      streamOpcodes: [opcode],
    });

    expect((await ride(1)).hr).toBe(RING_BPM);
  },
);

it('prefers a strap to the ring', async () => {
  const {ride} = await startRide([createStrapSimulator()]);

  expect((await ride(1)).hr).toBe(EFFORT.bpm);
});

it('falls back to the ring when the strap is out of range', async () => {
  const strap = createStrapSimulator();
  const {platform, ride} = await startRide([strap]);

  platform.bluetooth.removePeripheral(strap.advertisement.bleId);

  expect((await ride(5)).hr).toBe(RING_BPM);
});

it('reports no heart rate 15 s after the last sample of the ring', async () => {
  const {platform, ring, ride} = await startRide([]);

  platform.bluetooth.removePeripheral(ring.advertisement.bleId);

  expect((await ride(15)).hr).toBeNull();
});

it('reconnects the ring and a meter during a ride in the background', async () => {
  const {phone, platform, ride} = await startRide([
    createPowerMeterSimulator(),
  ]);
  phone.update({isFocused: false});
  platform.bluetooth.setState('off');
  await ride(30);

  platform.bluetooth.setState('on');

  expect(await ride(10)).toMatchObject({
    hr: RING_BPM,
    powerW: 200,
    cadence: 90,
  });
});

it('keeps the sensors when the token expires', async () => {
  const {session, ride} = await startRide([createPowerMeterSimulator()]);

  session.update({
    status: 'signedOut',
    userId: null,
    token: null,
    hasExpired: true,
  });

  expect((await ride(10)).powerW).toBe(200);
});

it('stops the stream of the ring when a ride ends in the background', async () => {
  const {phone, ring, endRide, ride} = await startRide([]);
  phone.update({isFocused: false});

  endRide();
  await ride(1);

  expect(ring.isStreaming()).toBe(false);
});

it('stops a stream whose ride ended out of range', async () => {
  const {platform, ring, endRide, ride} = await startRide([]);
  platform.bluetooth.removePeripheral(ring.advertisement.bleId);
  endRide();

  platform.bluetooth.addPeripheral(ring);
  await ride(5);

  expect(ring.isStreaming()).toBe(false);
});
