import {format} from 'date-fns';
import type {ReactElement} from 'react';
import {Section, SettingChoice} from '../controls';
import {usePhone} from '../PhoneContext';

const SKIP_DURATION_S = 600;

export function RiderSection(): ReactElement {
  const {platform, settings, simulator} = usePhone();
  return (
    <Section title="Rider">
      <SettingChoice
        label="Motion"
        name="isRiderMoving"
        options={[
          [true, 'Riding'],
          [false, 'Standing'],
        ]}
      />
      <SettingChoice
        label="Loop"
        name="track"
        options={[
          ['valley', 'Valley'],
          ['hills', 'Hills'],
          ['mountain', 'Mountain'],
        ]}
      />
      <label className="row">
        <span>Effort {settings.riderPowerW} W</span>
        <input
          type="range"
          min={50}
          max={500}
          step={10}
          value={settings.riderPowerW}
          onChange={({target}) =>
            simulator.updateSettings({riderPowerW: target.valueAsNumber})
          }
        />
      </label>
      <SettingChoice
        label="Time"
        name="timeMultiplier"
        options={[
          [1, '1×'],
          [5, '5×'],
          [20, '20×'],
          [60, '60×'],
        ]}
      />
      <div className="row">
        <span>{format(platform.clock.getTimeMs(), 'EEE HH:mm:ss')}</span>
        <button onClick={() => simulator.fastForward(SKIP_DURATION_S)}>
          Skip 10 min
        </button>
        <button onClick={() => simulator.updateSettings({clockOffsetMs: 0})}>
          Reset clock
        </button>
      </div>
    </Section>
  );
}
