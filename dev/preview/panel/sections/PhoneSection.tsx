import type {ReactElement} from 'react';
import {Section, SettingChoice} from '../controls';
import {usePhone} from '../PhoneContext';

export function PhoneSection(): ReactElement {
  const {platform} = usePhone();
  return (
    <Section title="Phone">
      <SettingChoice
        label="Network"
        name="isOnline"
        options={[
          [true, 'Online'],
          [false, 'Offline'],
        ]}
      />
      <SettingChoice
        label="App"
        name="isInBackground"
        options={[
          [false, 'Foreground'],
          [true, 'Background'],
        ]}
      />
      <SettingChoice
        label="Storage"
        name="isStorageFull"
        options={[
          [false, 'Free'],
          [true, 'Full'],
        ]}
      />
      <SettingChoice
        label="Battery"
        name="isBatteryRestricted"
        options={[
          [false, 'Unrestricted'],
          [true, 'Optimised'],
        ]}
      />
      <SettingChoice
        label="Bluetooth"
        name="bluetoothState"
        options={[
          ['on', 'On'],
          ['off', 'Off'],
        ]}
      />
      <SettingChoice
        label="Text (reopen)"
        name="textScale"
        options={[
          [1, '100%'],
          [1.3, '130%'],
        ]}
      />
      <div className="row">
        <span>
          {platform.keepAwake.isActive()
            ? 'Screen kept awake'
            : 'Screen may lock'}
        </span>
        <button onClick={() => window.frames[0]?.location.reload()}>
          Kill and reopen app
        </button>
      </div>
    </Section>
  );
}
