import {act, screen} from '@testing-library/react-native';
import {createErrorResponse, renderScreen} from '../../../dev/testing';
import type {PairedRing} from '../../devices/devicesSlice';
import type {Readiness} from '../../services/recovery.api';
import {
  addPairedRing,
  LOW_READINESS,
  MISSING_NIGHT,
  UNSCORED,
} from '../Recovery/__tests__/recoveryFixtures';
import {ReadinessHero} from './ReadinessHero';

async function renderHero(
  response: Readiness | Response,
  ring: Partial<PairedRing> | null = {},
) {
  const {services} = await renderScreen(ReadinessHero, {
    setUpApi: api => api.on('GET', '/readiness/{date}', () => response),
  });
  if (ring !== null) {
    await act(async () => addPairedRing(services, ring));
  }
}

it('offers pairing without a ring or a night', async () => {
  await renderHero(MISSING_NIGHT, null);

  expect(
    await screen.findByLabelText('Readiness: Pair ring'),
  ).toBeOnTheScreen();
});

it.each<[string, Readiness]>([
  [
    'Your HRV is 20% under your normal and your resting heart rate is up 4 bpm. Rest, or keep it to an easy spin.',
    LOW_READINESS,
  ],
  [
    'Calibrating 3/7',
    {
      ...LOW_READINESS,
      ...UNSCORED,
      state: 'calibrating',
      baselineNightCount: 3,
    },
  ],
  [
    'No readiness score',
    {...LOW_READINESS, ...UNSCORED, state: 'vitals_missing'},
  ],
  ['No data from last night yet', MISSING_NIGHT],
  [
    'Scored from resting heart rate and sleep, without HRV.',
    {
      ...LOW_READINESS,
      inputsComplete: false,
      contributors: LOW_READINESS.contributors.slice(1),
    },
  ],
])('says "%s"', async (text, readiness) => {
  await renderHero(readiness);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('says that a ring which synced today recorded no sleep', async () => {
  await renderHero(MISSING_NIGHT, {lastSyncMs: Date.now()});

  expect(
    await screen.findByText(/^Your ring recorded no sleep/),
  ).toBeOnTheScreen();
});

it('shows the last sync time of a disconnected ring', async () => {
  await renderHero(LOW_READINESS, {
    lastSyncMs: new Date(2024, 0, 5, 6, 52).getTime(),
  });

  expect(
    await screen.findByText('Ring out of range. Last synced 5 Jan 2024 06:52.'),
  ).toBeOnTheScreen();
});

it('offers Retry when readiness fails to load', async () => {
  await renderHero(createErrorResponse(500, {code: 'error'}));

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
