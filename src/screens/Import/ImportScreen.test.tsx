import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createErrorResponse, renderScreen} from '../../../dev/testing';
import type {ImportListItem} from '../../services/imports.api';
import {
  createTestImport,
  IMPORTED_RESULT,
  REFUSED_RESULT,
} from './__tests__/testImports';
import {ImportScreen} from './ImportScreen';

const ACCEPTED = {status: 202, body: '{}'};

async function renderImports(items: ImportListItem[] = []) {
  const app = await renderScreen(ImportScreen, {
    routeNames: ['RideSummary', 'ImportResults'],
    setUpApi: api =>
      api.on('GET', '/rides/imports', () => ({items, nextCursor: null})),
  });
  const upload = jest.spyOn(app.platform.files, 'upload');
  upload.mockResolvedValue(ACCEPTED);

  async function chooseFiles(...names: string[]) {
    app.platform.filePicker.setSelection(
      names.map(name => ({name, mimeType: '', bytes: new Uint8Array(1)})),
    );
    await pressButton('Choose files');
  }
  return {...app, upload, chooseFiles};
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

it('explains the sources before the first import', async () => {
  await renderImports();

  expect(await screen.findByText('Strava')).toBeOnTheScreen();
});

it('offers Retry when the list fails to load', async () => {
  await renderScreen(ImportScreen, {
    setUpApi: api =>
      api.on('GET', '/rides/imports', () =>
        createErrorResponse(500, {code: 'internal'}),
      ),
  });

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it('shows the progress of one upload at a time', async () => {
  const {upload, chooseFiles} = await renderImports();
  upload.mockImplementation(({onProgress}) => {
    onProgress?.(0.4);
    return new Promise(() => {});
  });

  await chooseFiles('a.zip', 'b.fit');

  expect(await screen.findByText(/Uploading, 40%/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
});

it('replaces an upload with its result', async () => {
  const items: ImportListItem[] = [];
  const {chooseFiles} = await renderImports(items);
  await screen.findByText('Strava');
  items.push(createTestImport([IMPORTED_RESULT]));

  await chooseFiles('malbun.fit');

  expect(await screen.findByText('Malbun climb')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/Uploading/)).toBeNull());
});

it('retries a failed upload', async () => {
  const {upload, chooseFiles} = await renderImports();
  upload.mockResolvedValueOnce({status: 503, body: ''});
  await chooseFiles('a.fit');

  await pressButton('Retry upload');

  await screen.findByText('Strava');
  expect(upload).toHaveBeenCalledTimes(2);
});

it('refuses a file over 2 GB without uploading it', async () => {
  const {platform, upload, chooseFiles} = await renderImports();
  jest.spyOn(platform.files, 'getSizeBytes').mockResolvedValue(2e9 + 1);

  await chooseFiles('export.zip');

  expect(await screen.findByText(/is over 2 GB/)).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

it('uploads once the phone is back online', async () => {
  const {platform, upload, chooseFiles} = await renderImports();
  await act(async () => platform.network.setOnline(false));
  await chooseFiles('a.fit');
  await screen.findByText('Uploads when you’re back online');

  await act(async () => platform.network.setOnline(true));

  await screen.findByText('Strava');
  expect(upload).toHaveBeenCalledTimes(1);
});

it('drops waiting files at sign-out', async () => {
  const {platform, services, chooseFiles} = await renderImports();
  await act(async () => platform.network.setOnline(false));
  await chooseFiles('a.fit');
  await screen.findByText('a.fit');

  await act(() => services.session.signOut());

  expect(services.importUploader.getUploads()).toEqual([]);
});

it('names the cause of a refused file', async () => {
  await renderImports([createTestImport([REFUSED_RESULT])]);

  expect(await screen.findByText(/its sport is running/)).toBeOnTheScreen();
});

it('opens the ride of a single file', async () => {
  const {navigation} = await renderImports([
    createTestImport([IMPORTED_RESULT]),
  ]);

  await pressButton(/Malbun climb/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RideSummary',
    params: {rideId: 'ride-1'},
  });
});

it('opens the results of an archive', async () => {
  const {navigation} = await renderImports([
    createTestImport([IMPORTED_RESULT, REFUSED_RESULT]),
  ]);

  await pressButton(/1 ride added · 1 skipped/);

  expect(navigation.getCurrentRoute()?.name).toBe('ImportResults');
});
