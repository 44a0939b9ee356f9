import type {ReactElement} from 'react';
import {Section, SettingChoice} from '../controls';

export function LightsSection(): ReactElement {
  return (
    <Section title="Lights and store">
      <SettingChoice
        label="Lights"
        name="areLightsInRange"
        options={[
          [true, 'In range'],
          [false, 'Out of range'],
        ]}
      />
      <SettingChoice
        label="Batteries"
        name="areLightBatteriesLow"
        options={[
          [false, 'Charged'],
          [true, 'Low'],
        ]}
      />
      <SettingChoice
        label="Bluetooth ids"
        name="lightIdSuffix"
        options={[
          ['1', 'This phone'],
          ['2', 'New phone'],
        ]}
      />
      <SettingChoice
        label="Purchase"
        name="purchaseResult"
        options={[
          ['purchased', 'Succeeds'],
          ['cancelled', 'Cancelled'],
          ['failed', 'Fails'],
          ['unavailable', 'Unavailable'],
        ]}
      />
    </Section>
  );
}
