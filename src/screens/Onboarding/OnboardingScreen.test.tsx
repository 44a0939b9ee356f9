import {act, screen, waitFor} from '@testing-library/react-native';
import {createTestUser, type FakeApi, renderScreen} from '../../../dev/testing';
import {
  fillField,
  pressButton,
  selectOption,
} from '../Settings/__tests__/userActions';
import {OnboardingScreen} from './OnboardingScreen';

const NEW_USER = createTestUser({
  isOnboarded: false,
  displayName: null,
  weightKg: null,
  heightCm: null,
  birthYear: null,
  sex: null,
  ftpW: null,
  maxHr: null,
});

const renderOnboarding = () => renderScreen(OnboardingScreen, {user: NEW_USER});

async function completeIdentityStep() {
  await fillField('Name', 'Sam');
  await fillField('Birth year', String(new Date().getFullYear() - 40));
  await selectOption('Female');
  await pressButton('Continue');
}

async function openFitnessStep() {
  await completeIdentityStep();
  await fillField('Weight', '71,6');
  await fillField('Height', '170');
  await pressButton('Continue');
}

async function waitForUpdate(api: FakeApi) {
  await waitFor(() =>
    expect(api.getRequests('PATCH', '/users/me')).toHaveLength(1),
  );
  return api.getRequests('PATCH', '/users/me')[0]?.body;
}

it('stays on a step that has an empty field', async () => {
  await renderOnboarding();
  await pressButton('Continue');
  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Weight')).toBeNull();
});

it('states the weight limits in pounds', async () => {
  await renderOnboarding();
  await completeIdentityStep();
  await selectOption('Imperial');
  await fillField('Weight', '60');
  await pressButton('Continue');
  expect(
    await screen.findByText('Enter a weight between 67 and 551 lb.'),
  ).toBeOnTheScreen();
});

it('previews the default FTP and max heart rate', async () => {
  await renderOnboarding();
  await openFitnessStep();
  // 2.5 × 71.6 = 179 and 208 − 0.7 × 40 = 180.
  expect(await screen.findByLabelText('FTP (optional)')).toHaveProp(
    'placeholder',
    '179',
  );
  expect(screen.getByLabelText('Max heart rate (optional)')).toHaveProp(
    'placeholder',
    '180',
  );
});

it('saves the profile and leaves skipped values to the server', async () => {
  const {api} = await renderOnboarding();
  await openFitnessStep();
  await pressButton('Continue');
  await pressButton('Finish');
  expect(await waitForUpdate(api)).toEqual({
    displayName: 'Sam',
    birthYear: new Date().getFullYear() - 40,
    sex: 'female',
    weightKg: 71.6,
    heightCm: 170,
    timezone: expect.any(String),
  });
});

it('keeps the answers when saving fails', async () => {
  const {platform} = await renderOnboarding();
  await openFitnessStep();
  await fillField('FTP (optional)', '210');
  act(() => platform.network.setOnline(false));
  await pressButton('Continue');
  await pressButton('Finish');
  await screen.findByText(/Can’t reach Chainring/);
  await pressButton('Back');
  expect(screen.getByLabelText('FTP (optional)')).toHaveDisplayValue('210');
});

it('keeps the answers when going back', async () => {
  await renderOnboarding();
  await completeIdentityStep();
  await screen.findByLabelText('Weight');
  await pressButton('Back');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
});

it('restores the answers after a restart', async () => {
  const {platform} = await renderOnboarding();
  await fillField('Name', 'Sam');
  await waitFor(
    async () =>
      expect(await platform.storage.getItem('queryCache')).toContain('"Sam"'),
    {timeout: 3000},
  );
  await screen.unmountAsync();

  await renderScreen(OnboardingScreen, {platform, user: NEW_USER});

  expect(await screen.findByDisplayValue('Sam')).toBeOnTheScreen();
});
