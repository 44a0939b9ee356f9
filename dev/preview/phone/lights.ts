import type {FakePlatform} from '../../fakes/createFakePlatform';
import {createFlareSimulator} from '../../simulators/lights/flareSimulator';
import {createIgpsportSimulator} from '../../simulators/lights/igpsportSimulator';
import type {Simulator} from './simulator';

/** Puts a front and a rear light near the phone, and drives them and the store from the settings. */
export function startLightSimulators(
  {billing, bluetooth}: FakePlatform,
  simulator: Simulator,
): void {
  const front = createIgpsportSimulator();
  const rear = createFlareSimulator();
  let appliedRadioState = '';

  function applySettings(): void {
    const {
      areLightBatteriesLow,
      areLightsInRange,
      lightIdSuffix,
      purchaseResult,
    } = simulator.getSettings();
    billing.setPurchaseResult(purchaseResult);
    front.state.batteryPercent = areLightBatteriesLow ? 18 : 87;
    rear.state.batteryPercent = areLightBatteriesLow ? 12 : 75;
    const radioState = `${areLightsInRange}:${lightIdSuffix}`;
    if (radioState === appliedRadioState) {
      return;
    }
    appliedRadioState = radioState;
    for (const [prefix, light] of Object.entries({front, rear})) {
      bluetooth.removePeripheral(light.advertisement.bleId);
      light.advertisement = {
        ...light.advertisement,
        bleId: `${prefix}-light-${lightIdSuffix}`,
      };
      if (areLightsInRange) {
        bluetooth.addPeripheral(light);
      }
    }
  }

  applySettings();
  simulator.subscribe(applySettings);
}
