import type {ReactElement} from 'react';
import type {PermissionName} from '../../../../src/platform/permissions';
import {Choice, type Options, Section, SettingChoice} from '../controls';
import {usePhone} from '../PhoneContext';

const PERMISSIONS: Options<PermissionName> = [
  ['location', 'Location'],
  ['backgroundLocation', 'Background location'],
  ['notifications', 'Notifications'],
  ['bluetooth', 'Bluetooth'],
  ['camera', 'Camera'],
];

export function PermissionsSection(): ReactElement {
  const {settings, simulator} = usePhone();
  return (
    <Section title="Permissions">
      {PERMISSIONS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          options={[
            ['requestable', 'Ask'],
            ['granted', 'Granted'],
            ['blocked', 'Blocked'],
          ]}
          value={settings.permissions[name]}
          onChange={status => simulator.setPermission(name, status)}
        />
      ))}
      <SettingChoice
        label="Answer prompts"
        name="promptResult"
        options={[
          ['granted', 'Allow'],
          ['requestable', 'Not now'],
          ['blocked', 'Never'],
        ]}
      />
    </Section>
  );
}
