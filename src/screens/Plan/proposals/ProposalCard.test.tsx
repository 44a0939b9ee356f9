import {fireEventAsync, screen} from '@testing-library/react-native';
import {createErrorResponse, renderScreen} from '../../../../dev/testing';
import type {Proposal} from '../../../services/proposals.api';
import {createTestSession, TODAY} from '../__tests__/planFixtures';
import {ProposalCard} from './ProposalCard';

const RECOVERY = {title: 'Recovery spin', durationS: 2700, targetTss: 19};
const PROPOSAL: Proposal = {
  id: 'proposal-1',
  createdAt: '2027-01-12T06:00:00Z',
  kind: 'low_readiness',
  state: 'pending',
  title: 'Recover today',
  reason: 'Your readiness is 30.',
  changes: [
    {
      sessionId: 'session-1',
      before: {date: TODAY, state: 'planned', workout: createTestSession()},
      after: {
        date: TODAY,
        state: 'planned',
        workout: createTestSession(RECOVERY),
      },
    },
  ],
};

function renderCard() {
  return renderScreen(() => <ProposalCard proposal={PROPOSAL} />);
}

function pressAccept() {
  return fireEventAsync.press(screen.getByRole('button', {name: 'Accept'}));
}

it('shows the session before and after', async () => {
  await renderCard();
  expect(
    screen.getByLabelText('Before: Tempo hour · 1h · 64 TSS'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Recovery spin')).toBeOnTheScreen();
});

it('replaces its buttons with the answer', async () => {
  const {api} = await renderCard();
  api.on('POST', '/coach/proposals/{id}/accept', () => ({
    ...PROPOSAL,
    state: 'accepted',
  }));
  await pressAccept();
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('says so when the server refuses it as out of date', async () => {
  const {api} = await renderCard();
  api.on('GET', '/coach/proposals/{id}', () => ({
    ...PROPOSAL,
    state: 'outdated',
  }));
  api.on('POST', '/coach/proposals/{id}/accept', () =>
    createErrorResponse(409, {code: 'proposal_outdated'}),
  );
  await pressAccept();
  expect(await screen.findByText('Out of date')).toBeOnTheScreen();
});
