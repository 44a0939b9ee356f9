import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createCoachMessage} from '../../../dev/fakes/coach';
import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createErrorResponse, type FakeApi} from '../../../dev/testing/fakeApi';
import {renderScreen} from '../../../dev/testing/renderScreen';
import type {TestAppOptions} from '../../../dev/testing/testApp';
import {createTestUser} from '../../../dev/testing/testUser';
import {accountDeleted} from '../../core/accountDeleted';
import {createUserMessage} from '../../services/coach.api';
import type {ChatMessage, ChatRequest} from '../../services/coachClient';
import {CoachScreen} from './CoachScreen';

const BRIEFING = createCoachMessage({
  id: 'briefing',
  kind: 'briefing',
  text: 'Your readiness is 79.',
  quickReplies: ['Should I train today?'],
});
const REPLY = createCoachMessage({id: 'reply', text: 'You rode 120 km.'});

async function renderCoach({
  thread = [BRIEFING],
  ...options
}: TestAppOptions & {params?: object; thread?: ChatMessage[]} = {}) {
  function setUpApi(api: FakeApi) {
    api.on('POST', '/coach/briefing', () => undefined);
    api.on('GET', '/coach/messages', () => ({
      items: thread,
      nextCursor: null,
    }));
    api.on('POST', '/coach/messages', () => REPLY);
  }
  const {api, services} = await renderScreen(CoachScreen, {
    ...options,
    setUpApi,
  });
  await screen.findByText(BRIEFING.text);
  const getSentBodies = () =>
    api.getRequests('POST', '/coach/messages').map(({body}) => body);
  return {api, services, getSentBodies};
}

function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
}

it('shows a sent message with its reply', async () => {
  await renderCoach();

  sendText('How far last week?');

  expect(await screen.findByText(REPLY.text)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getAllByText('How far last week?')).toHaveLength(1),
  );
});

it.each([
  ['Should I train today?', 'Should I train today?'],
  ['Build a block', 'Build a training block'],
])('sends a message when "%s" is pressed', async (name, text) => {
  const {getSentBodies} = await renderCoach();

  fireEvent.press(screen.getByRole('button', {name}));

  await screen.findByText(REPLY.text);
  expect(getSentBodies()).toEqual([{id: expect.any(String), text}]);
});

it('shows the typing state until the reply arrives', async () => {
  const {api} = await renderCoach();
  let resolveReply = (_: typeof REPLY) => {};
  const reply = new Promise<typeof REPLY>(resolve => (resolveReply = resolve));
  api.on('POST', '/coach/messages', () => reply);

  sendText('Hello');

  expect(await screen.findByLabelText('The coach is typing')).toBeOnTheScreen();
  resolveReply(REPLY);
  await waitFor(() =>
    expect(screen.queryByLabelText('The coach is typing')).toBeNull(),
  );
});

it('retries a refused message with the same id', async () => {
  const {api, getSentBodies} = await renderCoach();
  api.on('POST', '/coach/messages', () =>
    createErrorResponse(503, {code: 'unavailable'}),
  );
  sendText('Hello');
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  api.on('POST', '/coach/messages', () => REPLY);

  fireEvent.press(retryButton);

  await screen.findByText(REPLY.text);
  const [firstBody, secondBody] = getSentBodies();
  expect(secondBody).toEqual(firstBody);
});

it('sends the prompt of another screen once', async () => {
  const prompt = {text: 'Debrief this ride', rideId: 'ride-1'};

  const {getSentBodies} = await renderCoach({params: {prompt}});

  await screen.findByText(REPLY.text);
  expect(getSentBodies()).toEqual([{...prompt, id: expect.any(String)}]);
});

describe('a message without a reply', () => {
  /** Returns the phone of an app that was closed after a refused message. */
  async function closeAfterFailure() {
    const platform = createFakePlatform();
    const {api, services, getSentBodies} = await renderCoach({platform});
    api.on('POST', '/coach/messages', () =>
      createErrorResponse(503, {code: 'unavailable'}),
    );
    sendText('Hello');
    await screen.findByRole('button', {name: 'Retry'});
    await services.persistor.flush();
    await screen.unmountAsync();
    return {platform, request: getSentBodies()[0] as ChatRequest};
  }

  it('is retried with its id after a restart', async () => {
    const {platform, request} = await closeAfterFailure();
    const {getSentBodies} = await renderCoach({platform});

    fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

    await screen.findByText(REPLY.text);
    expect(getSentBodies()).toEqual([request]);
  });

  it('can be deleted', async () => {
    const {platform} = await closeAfterFailure();
    await renderCoach({platform});

    fireEvent.press(screen.getByRole('button', {name: 'Delete'}));

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('is hidden from another account', async () => {
    const {platform} = await closeAfterFailure();

    await renderCoach({platform, user: createTestUser({id: 'other-user'})});

    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('leaves the phone once the server has stored it', async () => {
    const {platform, request} = await closeAfterFailure();

    const {services} = await renderCoach({
      platform,
      thread: [REPLY, createUserMessage(request, REPLY.ts), BRIEFING],
    });

    await waitFor(() =>
      expect(JSON.stringify(services.store.getState())).not.toContain('Hello'),
    );
  });

  it('leaves the phone with its account', async () => {
    const {platform} = await closeAfterFailure();
    const {services} = await renderCoach({platform});

    act(() => {
      services.store.dispatch(accountDeleted(createTestUser().id));
    });

    expect(JSON.stringify(services.store.getState())).not.toContain('Hello');
  });
});
