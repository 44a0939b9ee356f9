import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  createTestUser,
  renderScreen,
} from '../../../dev/testing';
import {fillField, pressButton} from '../Settings/__tests__/userActions';
import {SignInScreen} from './SignInScreen';

const SIGN_IN = {
  token: 'new-token',
  userId: createTestUser().id,
  isNewUser: false,
};

function renderSignIn() {
  return renderScreen(SignInScreen, {
    user: null,
    setUpApi(api) {
      api.on('POST', '/auth/code', () => undefined);
      api.on('POST', '/auth/verify', () => SIGN_IN);
    },
  });
}

async function submitEmail(email = 'rider@chainring.test') {
  await fillField('Email', email);
  await pressButton('Send code');
}

afterEach(() => jest.useRealTimers());

it('trims and lower-cases the email', async () => {
  const {api} = await renderSignIn();
  await submitEmail(' Rider@Chainring.test ');
  await screen.findByText('Check your email');
  expect(api.getRequests('POST', '/auth/code')[0]?.body).toEqual({
    email: 'rider@chainring.test',
  });
});

it('rejects a malformed email without a request', async () => {
  const {api} = await renderSignIn();
  await submitEmail('rider@');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.getRequests('POST', '/auth/code')).toEqual([]);
});

it('retries after a network error', async () => {
  const {platform} = await renderSignIn();
  act(() => platform.network.setOnline(false));
  await submitEmail();
  await screen.findByText(/Can’t reach Chainring/);

  act(() => platform.network.setOnline(true));
  await pressButton('Try again');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('signs in when a code with a space is pasted', async () => {
  const {services} = await renderSignIn();
  await submitEmail();
  await fillField('Six-digit code', '123 456');
  await waitFor(() =>
    expect(services.session.getState().token).toBe('new-token'),
  );
});

it('clears a wrong code and shows the error', async () => {
  const {api} = await renderSignIn();
  api.on('POST', '/auth/verify', () =>
    createErrorResponse(400, {code: 'invalid_code'}),
  );
  await submitEmail();
  await fillField('Six-digit code', '123456');
  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('keeps the code after a server error', async () => {
  const {api} = await renderSignIn();
  api.on('POST', '/auth/verify', () =>
    createErrorResponse(503, {code: 'unavailable'}),
  );
  await submitEmail();
  await fillField('Six-digit code', '123456');
  await screen.findByRole('button', {name: 'Try again'});
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

it('shows the remaining lockout time', async () => {
  const {api} = await renderSignIn();
  api.on('POST', '/auth/verify', () =>
    createErrorResponse(429, {code: 'email_locked'}, {'Retry-After': '900'}),
  );
  await submitEmail();
  await fillField('Six-digit code', '123456');
  expect(
    await screen.findByText('Too many wrong codes. Try again in 15 minutes.'),
  ).toBeOnTheScreen();
});

it('resends the code after 30 s', async () => {
  const {api} = await renderSignIn();
  jest.useFakeTimers();
  await submitEmail();
  await screen.findByText('Check your email');

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await pressButton('Resend code');

  await waitFor(() =>
    expect(api.getRequests('POST', '/auth/code')).toHaveLength(2),
  );
});

it('returns to the typed address', async () => {
  await renderSignIn();
  await submitEmail('typo@chainring.test');
  await pressButton('Change email');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'typo@chainring.test',
  );
});
