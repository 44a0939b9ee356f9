import {act, screen, waitFor} from '@testing-library/react-native';
import {createTestUser, renderScreen} from '../../../dev/testing';
import {pressButton} from '../Settings/__tests__/userActions';
import {
  addPairedRing,
  LOW_READINESS,
  MISSING_NIGHT,
  RECOVERY,
} from './__tests__/recoveryFixtures';
import {RecoveryScreen} from './RecoveryScreen';

function renderRecovery(recovery = RECOVERY, user = createTestUser()) {
  return renderScreen(RecoveryScreen, {
    user,
    setUpApi(api) {
      api.on('GET', '/recovery/{date}', ({params}) =>
        params.date === LOW_READINESS.date
          ? recovery
          : {...RECOVERY, readiness: MISSING_NIGHT, sleep: null},
      );
      api.on('PATCH', '/sleep-settings', () => RECOVERY.settings);
    },
  });
}

it.each([
  'Sleep stages, 00:00–06:40',
  'Wake window: 6:30–7:00',
  'HRV: 30 of 100, 36 ms · 40% of your score',
  'Resting heart rate: 54 bpm, Above your normal',
  'Skin temperature: +0.5 °C, Above your normal',
])('shows "%s" for a night in Tokyo', async label => {
  await renderRecovery();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('converts the temperature deviation to Fahrenheit', async () => {
  await renderRecovery(RECOVERY, createTestUser({units: 'imperial'}));

  expect(
    await screen.findByLabelText(/^Skin temperature: \+0.9 °F/),
  ).toBeOnTheScreen();
});

it('says that the model does not measure HRV', async () => {
  const {services} = await renderRecovery({
    ...RECOVERY,
    trend: RECOVERY.trend.map(day => ({...day, hrvMs: null})),
  });

  await act(async () =>
    addPairedRing(services, {
      capabilities: {hasHrv: false, hasSpo2: true, hasTemperature: false},
    }),
  );

  expect(
    await screen.findByLabelText('HRV: –, Not on this ring'),
  ).toBeOnTheScreen();
});

it('opens the previous night', async () => {
  await renderRecovery();

  await pressButton('Previous night');

  expect(await screen.findByText('No sleep recorded')).toBeOnTheScreen();
});

it('saves a new target wake time', async () => {
  const {api} = await renderRecovery();
  await pressButton(/Sleep goals/);

  await pressButton('Target wake time: 15 minutes less');
  await pressButton('Save');

  await waitFor(() =>
    expect(screen.queryByText('Target wake time')).toBeNull(),
  );
  expect(api.getRequests('PATCH', '/sleep-settings')[0]?.body).toEqual({
    needMinutes: 480,
    targetWakeMinute: 405,
  });
});
