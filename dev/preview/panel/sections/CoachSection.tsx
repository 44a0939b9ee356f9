import type {ReactElement} from 'react';
import {Section, SettingChoice} from '../controls';

export function CoachSection(): ReactElement {
  return (
    <Section title="Coach">
      <SettingChoice
        label="Replies"
        name="coachMode"
        options={[
          ['server', 'Server'],
          ['canned', 'Canned'],
          ['unreachable', 'Unreachable'],
        ]}
      />
    </Section>
  );
}
