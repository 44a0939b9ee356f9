import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  createTestUser,
  type FakeApi,
  renderScreen,
} from '../../../dev/testing';
import type {UnitSystem} from '../../utils/units';
import {fillField, pressButton, selectOption} from './__tests__/userActions';
import {SettingsStack} from './SettingsStack';

const FTP_ENTRIES = [
  {date: '2024-06-01', ftpW: 250},
  {date: '2024-01-01', ftpW: 235},
];

async function openSettings(tileName: string, ftpEntries = FTP_ENTRIES) {
  const app = await renderScreen(SettingsStack, {
    setUpApi(api) {
      api.on('GET', '/users/me/ftp-history', () => ({
        items: ftpEntries,
        nextCursor: null,
      }));
      api.on('PUT', '/users/me/ftp-history/{date}', ({params, body}) => ({
        date: params.date!,
        ...body,
      }));
      api.on('DELETE', '/users/me/ftp-history/{date}', () => undefined);
    },
  });
  await screen.findByText('Alex Rider');
  await pressButton(new RegExp(`^${tileName}`));
  return app;
}

describe('profile', () => {
  it('shows a saved weight on the settings screen', async () => {
    await openSettings('Profile');
    await fillField('Weight', '72,5');
    await pressButton('Save');
    expect(await screen.findByLabelText('Weight: 72.5 kg')).toBeOnTheScreen();
  });

  it('shows a failed save and keeps the edit', async () => {
    const {api} = await openSettings('Profile');
    api.on('PATCH', '/users/me', () =>
      createErrorResponse(500, {code: 'internal_error'}),
    );
    await fillField('Name', 'Sam');
    await pressButton('Save');
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('keeps the edit when the discard question is declined', async () => {
    await openSettings('Profile');
    await fillField('Name', 'Sam');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('closes when the discard question is confirmed', async () => {
    await openSettings('Profile');
    await fillField('Name', 'Sam');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('Alex Rider')).toBeOnTheScreen();
  });
});

describe('bike', () => {
  it('saves only the Crr of a tyre preset', async () => {
    const {api} = await openSettings('Bike');
    await selectOption('Gravel');
    await pressButton('Save');
    await screen.findByText('Alex Rider');
    expect(api.getRequests('PATCH', '/users/me')[0]?.body).toEqual({
      crr: 0.008,
    });
  });
});

describe('units', () => {
  it('applies a change while offline', async () => {
    const {platform} = await openSettings('Units');
    act(() => platform.network.setOnline(false));
    await selectOption('Imperial');
    await pressButton('Back');
    // 75 kg / 0.45359237 = 165.3 lb.
    expect(screen.getByLabelText('Weight: 165.3 lb')).toBeOnTheScreen();
  });
});

describe('FTP and zones', () => {
  it('lists the power zones of the current FTP', async () => {
    await openSettings('FTP and zones');
    // Zone 7 starts at 150.5% of 250 W, which is 376.25 W.
    expect(await screen.findByText('377+ W')).toBeOnTheScreen();
  });

  it('shows the change from the previous entry', async () => {
    await openSettings('FTP and zones');
    expect(await screen.findByText('+15 W')).toBeOnTheScreen();
  });

  it('rejects an FTP above 600 W', async () => {
    await openSettings('FTP and zones');
    await pressButton('Update FTP');
    await fillField('FTP', '700');
    await pressButton('Save');
    expect(await screen.findByText(/between 50 and 600 W/)).toBeOnTheScreen();
  });

  it('saves an edited entry under its date', async () => {
    const {api} = await openSettings('FTP and zones');
    await pressButton(/^235 W/);
    await fillField('FTP', '240');
    await pressButton('Save');
    await screen.findByText('Power zones');
    expect(
      api.getRequests('PUT', '/users/me/ftp-history/{date}'),
    ).toMatchObject([{params: {date: '2024-01-01'}, body: {ftpW: 240}}]);
  });

  it('deletes an entry after confirmation', async () => {
    const {api} = await openSettings('FTP and zones');
    await pressButton(/^235 W/);
    await pressButton('Delete this FTP');
    await pressButton('Delete');
    await screen.findByText('Power zones');
    expect(
      api.getRequests('DELETE', '/users/me/ftp-history/{date}'),
    ).toMatchObject([{params: {date: '2024-01-01'}}]);
  });

  it('does not offer to delete the only entry', async () => {
    await openSettings('FTP and zones', FTP_ENTRIES.slice(1));
    await pressButton(/^235 W/);
    await screen.findByText('Edit FTP');
    expect(screen.queryByText('Delete this FTP')).toBeNull();
  });
});

describe('weight', () => {
  const WEIGHT_PATH = '/users/me/weight-history/{date}';
  const WEIGHT_ENTRIES = [
    {date: '2024-06-01', weightKg: 75},
    {date: '2024-01-01', weightKg: 77.25},
  ];

  async function openWeight(units: UnitSystem, items = WEIGHT_ENTRIES) {
    const app = await renderScreen(SettingsStack, {
      user: createTestUser({units}),
      setUpApi(api) {
        api.on('GET', '/users/me/weight-history', () => ({
          items,
          nextCursor: null,
        }));
        api.on('PUT', WEIGHT_PATH, ({params, body}) => ({
          date: params.date!,
          ...body,
        }));
        api.on('DELETE', WEIGHT_PATH, () => undefined);
      },
    });
    await screen.findByText('Alex Rider');
    await pressButton(/^Weight: Log/);
    await screen.findByText('Weight history');
    return app;
  }

  async function saveEntry(api: FakeApi) {
    await pressButton('Save');
    await screen.findByText('Weight history');
    return api.getRequests('PUT', WEIGHT_PATH);
  }

  it('shows the change from the previous entry in pounds', async () => {
    await openWeight('imperial');
    // −2.25 kg / 0.45359237 = −4.96 lb.
    expect(screen.getByText('−5.0 lb')).toBeOnTheScreen();
  });

  it('saves an edit in pounds as kilograms under its date', async () => {
    const {api} = await openWeight('imperial');
    await pressButton(/^170.3 lb/);
    await fillField('Weight', '200');
    expect(await saveEntry(api)).toMatchObject([
      {
        params: {date: '2024-01-01'},
        body: {weightKg: expect.closeTo(90.718474)},
      },
    ]);
  });

  it('keeps the unrounded value of an unedited entry', async () => {
    const {api} = await openWeight('imperial');
    await pressButton(/^170.3 lb/);
    expect(await saveEntry(api)).toMatchObject([{body: {weightKg: 77.25}}]);
  });

  it('rejects a weight below 30 kg', async () => {
    await openWeight('metric');
    await pressButton('Update weight');
    await fillField('Weight', '29');
    await pressButton('Save');
    expect(await screen.findByText(/between 30 and 250 kg/)).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    const {api} = await openWeight('metric');
    await pressButton(/^77.3 kg/);
    await pressButton('Delete this weight');
    await pressButton('Delete');
    await screen.findByText('Weight history');
    expect(api.getRequests('DELETE', WEIGHT_PATH)).toMatchObject([
      {params: {date: '2024-01-01'}},
    ]);
  });

  it('shows the eleventh entry on request', async () => {
    const entries = Array.from({length: 11}, (_, index) => ({
      date: `${2024 - index}-01-01`,
      weightKg: 70 + index,
    }));
    await openWeight('metric', entries);
    expect(screen.queryByText('80.0 kg')).toBeNull();
    await pressButton('Show earlier');
    expect(screen.getByText('80.0 kg')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the token after confirmation', async () => {
    const {api} = await openSettings('Sign out');
    await pressButton('Yes, sign out');
    await waitFor(() =>
      expect(api.getRequests('POST', '/auth/logout')).toHaveLength(1),
    );
  });
});
