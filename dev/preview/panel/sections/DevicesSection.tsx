import {differenceInCalendarDays} from 'date-fns';
import type {ReactElement} from 'react';
import {uploadNights} from '../../../seed/nights';
import {createNights} from '../../../simulators/nights';
import {RETAINED_DAY_COUNT} from '../../../simulators/ring/memory';
import {type DeviceSettings, RING_SCENARIOS} from '../../phone/deviceSettings';
import {Choice, type Options, Section, SettingChoice} from '../controls';
import {usePhone} from '../PhoneContext';

const RANGE_OPTIONS: Options<boolean> = [
  [true, 'In range'],
  [false, 'Out of range'],
];

export function DevicesSection(): ReactElement {
  const {platform, services, settings, simulator} = usePhone();

  /** Replaces the rider's nights. Those that the ring no longer holds go straight to the server. */
  async function loadScenario(ringScenario: DeviceSettings['ringScenario']) {
    simulator.updateSettings({ringScenario});
    if (services.session.getState().status !== 'signedIn') {
      return;
    }
    const now = new Date(platform.clock.getTimeMs());
    const nights = createNights(now, RING_SCENARIOS[ringScenario]);
    const olderNights = nights.filter(
      ({endMs}) => differenceInCalendarDays(now, endMs) >= RETAINED_DAY_COUNT,
    );
    await services.api.DELETE('/ring-data');
    await uploadNights(services.api, olderNights);
    await services.devices.ring.sync();
  }

  return (
    <Section title="Ring and sensors">
      <Choice
        label="Nights"
        value={settings.ringScenario}
        onChange={loadScenario}
        options={[
          ['noData', 'No data'],
          ['threeNights', '3 nights'],
          ['sevenNights', '7 nights'],
          ['thirtyNights', '30 nights'],
          ['badNight', 'Bad night'],
          ['notWornLastNight', 'Not worn'],
        ]}
      />
      <SettingChoice
        label="Ring"
        name="isRingInRange"
        options={RANGE_OPTIONS}
      />
      <SettingChoice
        label="Model"
        name="ringVariant"
        options={[
          ['R09', 'R09'],
          ['R10', 'R10'],
          ['R02', 'R02'],
          ['multiDay', 'Ring 2'],
        ]}
      />
      <SettingChoice
        label="Fault"
        name="ringFault"
        options={[
          ['none', 'None'],
          ['lostFrame', 'Lost frame'],
          ['silentHrv', 'Silent HRV'],
          ['droppedLink', 'Dropped link'],
        ]}
      />
      <SettingChoice
        label="Sensors"
        name="areSensorsInRange"
        options={RANGE_OPTIONS}
      />
    </Section>
  );
}
