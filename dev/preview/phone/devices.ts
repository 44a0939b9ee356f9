import {readPhoneTimezone} from '../../../src/devices/ring/ringClock';
import type {FakePlatform} from '../../fakes/createFakePlatform';
import type {SimulatedPeripheral} from '../../fakes/peripheral';
import {createNights} from '../../simulators/nights';
import {createRingSimulator} from '../../simulators/ring/ringSimulator';
import {RING_VARIANTS} from '../../simulators/ring/variants';
import {
  createCadenceSimulator,
  createPowerMeterSimulator,
  createSpeedSimulator,
  createStrapSimulator,
} from '../../simulators/sensors';
import {RING_FAULTS, RING_SCENARIOS} from './deviceSettings';
import type {SimulatorSettings} from './settings';
import type {Simulator} from './simulator';

const RING_RESPONSE_DELAY_MS = 25;
const STANDING_BPM = 72;
const BPM_PER_WATT = 0.36;
const HEART_RATE_RESPONSE_S = 25;
/** A finger sensor reads high during exercise, which also shows which source the app uses. */
const RING_ERROR_BPM = 8;

/** Puts a ring and four bike sensors near the phone, driven by the settings and the rider. */
export function startDeviceSimulators(
  {bluetooth, clock}: FakePlatform,
  simulator: Simulator,
): void {
  const sensors = [
    createStrapSimulator(),
    createPowerMeterSimulator(),
    createCadenceSimulator(),
    createSpeedSimulator(),
  ];
  let previous: Partial<SimulatorSettings> = {};
  let ring = createRing();
  let bpm = STANDING_BPM;

  function createRing() {
    return createRingSimulator({
      variant: RING_VARIANTS[simulator.getSettings().ringVariant],
      clock,
      utcOffsetMs: readPhoneTimezone().utcOffsetMs,
      responseDelayMs: RING_RESPONSE_DELAY_MS,
    });
  }

  function setInRange(peripheral: SimulatedPeripheral, isInRange: boolean) {
    if (isInRange) {
      bluetooth.addPeripheral(peripheral);
    } else {
      bluetooth.removePeripheral(peripheral.advertisement.bleId);
    }
  }

  function applySettings(): void {
    const settings = simulator.getSettings();
    const before = previous;
    previous = settings;
    const isNewRing = settings.ringVariant !== before.ringVariant;
    if (isNewRing) {
      setInRange(ring, false);
      ring = createRing();
    }
    if (isNewRing || settings.ringScenario !== before.ringScenario) {
      const now = new Date(clock.getTimeMs());
      ring.clearHistory();
      ring.record(createNights(now, RING_SCENARIOS[settings.ringScenario]));
    }
    if (isNewRing || settings.ringFault !== before.ringFault) {
      ring.setFault(RING_FAULTS[settings.ringFault]);
    }
    if (isNewRing || settings.isRingInRange !== before.isRingInRange) {
      setInRange(ring, settings.isRingInRange);
    }
    if (settings.areSensorsInRange !== before.areSensorsInRange) {
      sensors.forEach(sensor => setInRange(sensor, settings.areSensorsInRange));
    }
  }

  applySettings();
  simulator.subscribe(applySettings);
  simulator.onStep(() => {
    const {powerW = 0, speedMs = 0} = simulator.getRiderSample() ?? {};
    bpm += (STANDING_BPM + BPM_PER_WATT * powerW - bpm) / HEART_RATE_RESPONSE_S;
    const cadenceRpm = powerW > 0 ? 78 + powerW / 20 : 0;
    sensors.forEach(sensor => sensor.step({bpm, cadenceRpm, powerW, speedMs}));
    ring.step(bpm + RING_ERROR_BPM);
  });
}
