import type {ReactElement} from 'react';
import type {LocalFile} from '../../../../src/platform/types';
import type {PlatformEventKind} from '../../../fakes/eventLog';
import {Section} from '../controls';
import {usePhone} from '../PhoneContext';

const VISIBLE_EVENT_COUNT = 6;
const EVENT_LABELS: Record<PlatformEventKind, string> = {
  foregroundService: 'Service',
  notification: 'Notification',
  permissionPrompt: 'Prompt',
  settings: 'Settings',
  share: 'Shared',
  speech: 'Spoken',
  vibration: 'Vibration',
};

export function OutputSection(): ReactElement {
  const {eventLog, files, sharing} = usePhone().platform;
  const events = eventLog.getEvents().slice(-VISIBLE_EVENT_COUNT).reverse();
  const sharedFile = sharing.getSharedFiles().at(-1);

  async function downloadFile({name, path}: LocalFile) {
    const link = document.createElement('a');
    link.href = await files.getUri(path);
    link.download = name;
    link.click();
  }

  return (
    <Section title="Output">
      {events.length === 0 && (
        <p className="hint">
          Spoken cues, notifications and shared files appear here.
        </p>
      )}
      {events.map(({kind, text}, index) => (
        <p key={index}>
          <b>{EVENT_LABELS[kind]}</b> {text}
        </p>
      ))}
      {sharedFile && (
        <button onClick={() => downloadFile(sharedFile)}>
          Download {sharedFile.name}
        </button>
      )}
    </Section>
  );
}
