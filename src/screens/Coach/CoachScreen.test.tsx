import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createCoachMessage} from '../../../dev/fakes/coach';
import {createErrorResponse, type FakeApi} from '../../../dev/testing/fakeApi';
import {renderScreen} from '../../../dev/testing/renderApp';
import {CoachScreen} from './CoachScreen';

const BRIEFING = createCoachMessage({
  id: 'briefing',
  kind: 'briefing',
  text: 'Your readiness is 79.',
  quickReplies: ['Should I train today?'],
});
const REPLY = createCoachMessage({id: 'reply', text: 'You rode 120 km.'});

async function renderCoach(params?: object) {
  function setUpApi(api: FakeApi) {
    api.on('POST', '/coach/briefing', () => undefined);
    api.on('GET', '/coach/messages', () => ({
      items: [BRIEFING],
      nextCursor: null,
    }));
    api.on('POST', '/coach/messages', () => REPLY);
  }
  const {api} = await renderScreen(CoachScreen, {params, setUpApi});
  await screen.findByText(BRIEFING.text);
  const getSentBodies = () =>
    api.getRequests('POST', '/coach/messages').map(({body}) => body);
  return {api, getSentBodies};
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

  const {getSentBodies} = await renderCoach({prompt});

  await screen.findByText(REPLY.text);
  expect(getSentBodies()).toEqual([{...prompt, id: expect.any(String)}]);
});
