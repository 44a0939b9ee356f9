import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../../dev/testing';
import {
  createTestSession,
  getLastSavedSession,
  serveSession,
} from '../__tests__/planFixtures';
import {SessionEditorScreen} from './SessionEditorScreen';

function renderEditor() {
  const session = createTestSession();
  return renderScreen(SessionEditorScreen, {
    params: {session},
    setUpApi: api => serveSession(api, session),
  });
}

function pressButton(name: string | RegExp) {
  return fireEventAsync.press(screen.getByRole('button', {name}));
}

function enterText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

it('updates the TSS while a target is typed', async () => {
  await renderEditor();
  await pressButton(/80% FTP/);
  await enterText('% of FTP', '100');
  expect(screen.getByLabelText('TSS: 100')).toBeOnTheScreen();
});

it('saves a repeat as reps with rests between them', async () => {
  const {api} = await renderEditor();
  await pressButton('Add repeat');
  await enterText('Repeats', '2');
  await enterText('Work: Minutes', '');
  await enterText('Work: Seconds', '30');
  await pressButton('Save');
  await waitFor(() =>
    expect(getLastSavedSession(api)).toMatchObject({
      intervals: [3600, 30, 180, 30].map(durationS => ({durationS})),
    }),
  );
});

it('refuses a step without a duration', async () => {
  await renderEditor();
  await pressButton(/80% FTP/);
  await enterText('Minutes', '0');
  await pressButton('Save');
  expect(await screen.findByText('At least 5 s')).toBeOnTheScreen();
});
