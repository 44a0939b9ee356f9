import {type ReactElement, useState} from 'react';
import {FileButton, Section, SettingChoice} from '../controls';
import {parseGpx} from '../parseGpx';
import {usePhone} from '../PhoneContext';

export function GpsSection(): ReactElement {
  const {simulator} = usePhone();
  const [errorText, setErrorText] = useState<string | null>(null);
  const remainingFixCount = simulator.getRemainingFixCount();

  async function replayFile(file: File) {
    const fixes = parseGpx(await file.text());
    setErrorText(
      fixes.length === 0 ? `${file.name} has no track points.` : null,
    );
    simulator.replayFixes(fixes);
  }

  return (
    <Section title="GPS">
      <SettingChoice
        label="Signal"
        name="gpsSignal"
        options={[
          ['good', 'Good'],
          ['weak', 'Weak'],
          ['none', 'Tunnel'],
          ['disabled', 'Off'],
        ]}
      />
      {remainingFixCount === 0 ? (
        <div className="row">
          <span>Replay</span>
          <FileButton
            label="Choose a GPX file"
            accept=".gpx"
            onFile={replayFile}
          />
        </div>
      ) : (
        <div className="row">
          <span>{remainingFixCount} points left</span>
          <button onClick={() => simulator.replayFixes([])}>Stop replay</button>
        </div>
      )}
      {errorText && <p role="alert">{errorText}</p>}
    </Section>
  );
}
