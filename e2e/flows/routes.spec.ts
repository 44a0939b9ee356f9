import type {Page} from '@playwright/test';
import {getData} from '../../src/services/apiClient';
import {decodePolyline} from '../../src/utils/geo';
import {getField, openSetting, pressButton} from '../support/accountActions';
import {expect, type Rider, test} from '../support/fixtures';
import {
  changeRegions,
  getGuidedLine,
  getSpokenTexts,
  openRoutes,
  planRoute,
  RHINE_DAM,
  saveRoute,
  SCHAAN,
  startGuidedRide,
  tapMap,
  VADUZ,
} from '../support/routes';

const STOPPED_CLOCK = {timeMultiplier: 0};
const NORTH_VADUZ = {lat: 47.1475, lon: 9.5135};

async function planAndSaveRoute(page: Page, {api}: Rider) {
  await openRoutes(page);
  await pressButton(page, 'Plan a route');
  await pressButton(page, 'Start here');
  await tapMap(page, RHINE_DAM);
  await tapMap(page, NORTH_VADUZ);
  await pressButton(page, 'Save route');
  await getField(page, 'Route name').fill('To the dam');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', {name: 'To the dam'})).toBeVisible();
  const id = (await getData(api.GET('/routes'))).items[0]!.id;
  return getData(api.GET('/routes/{id}', {params: {path: {id}}}));
}

test('a planned route is ridden with each turn in order', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const route = await planAndSaveRoute(
    page,
    await signInNewRider({}, STOPPED_CLOCK),
  );
  await phone.updateSettings({track: decodePolyline(route.polyline)});
  await phone.setOnline(false);
  await startGuidedRide(page, phone);

  await phone.ride(2);
  await expect(page.getByTestId('turn-banner')).toContainText(
    route.turns[1]!.instruction,
  );
  await phone.ride(600);

  await expect(page.getByTestId('turn-banner')).toContainText('You’ve arrived');
  const spokenInstructions = (await getSpokenTexts(phone))
    .filter(text => !text.startsWith('In '))
    .flatMap(text => text.toLowerCase().split(', then '));
  expect(spokenInstructions).toEqual([
    ...route.turns.slice(0, -1).map(turn => turn.instruction.toLowerCase()),
    'you have arrived',
  ]);
});

test('a rider who leaves the route is brought back, across a restart', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const rider = await signInNewRider({}, STOPPED_CLOCK);
  const route = await saveRoute(rider, 'To Schaan', [VADUZ, SCHAAN]);
  const wrongWay = await planRoute(rider, [VADUZ, RHINE_DAM]);
  await phone.updateSettings({track: decodePolyline(wrongWay.polyline)});
  await openRoutes(page);
  await pressButton(page, /To Schaan/);
  await startGuidedRide(page, phone);
  const banner = page.getByTestId('turn-banner');

  await phone.setOnline(false);
  await phone.ride(90);
  await expect(banner).toContainText('Off route');

  await phone.setOnline(true);
  await phone.ride(1);
  await expect.poll(() => getSpokenTexts(phone)).toContain('Rerouting');
  const detourLine = await getGuidedLine(phone);
  await phone.updateSettings({track: detourLine});
  await phone.ride(60);
  await expect(banner).not.toContainText('Off route');

  await phone.restartApp();
  await pressButton(page, /^Resume/);
  await phone.ride(900);

  await expect(banner).toContainText('You’ve arrived');
  expect(detourLine.at(-1)).toEqual(decodePolyline(route.polyline).at(-1));
});

test('an exported route is imported again with its turns', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await saveRoute(await signInNewRider(), 'To Schaan', [VADUZ, SCHAAN]);
  await openRoutes(page);
  await pressButton(page, /To Schaan/);
  await pressButton(page, 'Export as GPX');
  await expect
    .poll(() =>
      phone.evaluate(({platform}) => platform.sharing.getSharedFiles().length),
    )
    .toBe(1);
  await phone.evaluate(async ({platform: {filePicker, files, sharing}}) => {
    const file = sharing.getSharedFiles()[0]!;
    const text = (await files.readText(file.path)).replace('To Schaan', 'Copy');
    filePicker.setSelection([{...file, bytes: new TextEncoder().encode(text)}]);
  });

  await pressButton(page, 'Back');
  await pressButton(page, 'Import a GPX file');

  await expect(page.getByRole('heading', {name: 'Copy'})).toBeVisible();
  await expect(page.getByText(/onto Landstrasse/).first()).toBeVisible();
});

test('a downloaded tile pack is still there after a restart', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await changeRegions(page, sample => [{...sample, isBundled: false}]);
  await signInNewRider();
  await openSetting(page, 'Offline maps');
  await pressButton(page, 'Download Liechtenstein');
  const removeButton = page.getByRole('button', {name: 'Remove Liechtenstein'});
  await expect(removeButton).toBeVisible();

  await expect
    .poll(async () => {
      await phone.restartApp();
      return phone.evaluate(
        ({services}) => services.tilePacks.getPacks()[0]?.status,
      );
    })
    .toBe('ready');
});
