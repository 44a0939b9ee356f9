import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../../dev/testing';
import type {PlannedSession} from '../../../services/plan.api';
import {
  createTestSession,
  getLastSavedSession,
  serveSession,
  TEST_RIDE,
  TODAY,
} from '../__tests__/planFixtures';
import {SessionScreen} from './SessionScreen';

const STRENGTH_SESSION = createTestSession({
  type: 'strength',
  intervals: [],
  exercises: [
    {name: 'Plank', setCount: 2, amount: '40 s', cue: '', completedSetCount: 0},
  ],
});

function renderSession(session: PlannedSession) {
  return renderScreen(SessionScreen, {
    params: {sessionId: session.id, date: TODAY},
    routeNames: ['Recorder'],
    setUpApi: api => serveSession(api, session),
  });
}

async function pressControl(role: 'button' | 'checkbox', name: string) {
  await fireEventAsync.press(await screen.findByRole(role, {name}));
}

it('completes a strength session with its last set', async () => {
  const {api} = await renderSession(STRENGTH_SESSION);
  await pressControl('checkbox', 'Plank, set 2');
  await waitFor(() =>
    expect(getLastSavedSession(api)).toMatchObject({state: 'done'}),
  );
});

it('keeps a ticked set while the server is unreachable', async () => {
  const {api} = await renderSession(STRENGTH_SESSION);
  api.on('PUT', '/planned-sessions/{id}', () =>
    Promise.reject(new TypeError()),
  );
  await pressControl('checkbox', 'Plank, set 1');
  expect(await screen.findByText('1 of 2 sets')).toBeOnTheScreen();
});

it('opens the recorder with a copy of the intervals', async () => {
  const session = createTestSession();
  const {navigation} = await renderSession(session);
  await pressControl('button', 'Start workout');
  expect(navigation.getCurrentRoute()?.params).toEqual({
    workoutId: session.id,
    workout: {title: session.title, intervals: session.intervals},
  });
});

it('deletes a session once that is confirmed', async () => {
  const {api} = await renderSession(createTestSession());
  api.on('DELETE', '/planned-sessions/{id}', () => undefined);
  await pressControl('button', 'Session options');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete session');
  await waitFor(() =>
    expect(api.getRequests('DELETE', '/planned-sessions/{id}')).toHaveLength(1),
  );
});

it('reopens a session when its ride is unlinked', async () => {
  const reopenedSession = createTestSession();
  const {api} = await renderSession({
    ...reopenedSession,
    state: 'done',
    rideId: TEST_RIDE.id,
  });
  await pressControl('button', 'Not this ride');
  serveSession(api, reopenedSession);
  api.on('POST', '/planned-sessions/{id}/unlink-ride', () => reopenedSession);
  await pressControl('button', 'Unlink ride');
  expect(await screen.findByText('Planned')).toBeOnTheScreen();
});
