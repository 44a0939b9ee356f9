import {subDays} from 'date-fns';
import {randomUUID} from 'node:crypto';
import {getTrackPosition, TRACKS} from '../../dev/rider/track';
import {type ApiClient, getData} from '../../src/services/apiClient';
import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {recordRide} from '../support/rides';
import {
  openShareScreen,
  RENDERING_TIMEOUT_MS,
  selectOption,
} from '../support/shareActions';

const CARDS_TIMEOUT_MS = 600_000;
const SPEED_MS = 7.5;
const SAMPLE_INTERVAL_S = 6;

interface SampleRide {
  title: string;
  distanceM: number;
  /** Without a track, the ride is indoors. */
  track?: keyof typeof TRACKS;
  hasAltitude?: boolean;
}

const RIDES = {
  long: {
    title: 'The longest day of the summer, with too many cakes',
    distanceM: 200_000,
    track: 'hills',
  },
  mountain: {
    title: 'Up to Triesenberg',
    distanceM: TRACKS.mountain.lengthM,
    track: 'mountain',
  },
  flat: {
    title: 'Along the Rhine',
    distanceM: TRACKS.valley.lengthM,
    track: 'valley',
  },
  'no-altitude': {
    title: 'Schellenberg loop',
    distanceM: TRACKS.hills.lengthM,
    track: 'hills',
    hasAltitude: false,
  },
  short: {title: 'Coffee run', distanceM: 2000, track: 'hills'},
  hidden: {title: 'Round the block', distanceM: 480, track: 'hills'},
  indoor: {title: 'Trainer intervals', distanceM: 27_000},
} satisfies Record<string, SampleRide>;

async function uploadRide(
  api: ApiClient,
  {title, distanceM, track, hasAltitude = true}: SampleRide,
  daysAgo = 1,
): Promise<void> {
  const start = subDays(new Date(), daysAgo);
  const params = {path: {id: randomUUID()}};
  const body = {
    title,
    start: start.toISOString(),
    powerSource: 'measured',
  } as const;
  const length = distanceM / SPEED_MS / SAMPLE_INTERVAL_S;
  const points = Array.from({length}, (_, index) => {
    const timeS = index * SAMPLE_INTERVAL_S;
    const position = track && getTrackPosition(TRACKS[track], timeS * SPEED_MS);
    return {
      ts: new Date(start.getTime() + timeS * 1000).toISOString(),
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      altM: hasAltitude ? (position?.altM ?? null) : null,
      speedMs: SPEED_MS,
      powerW: timeS % 600 < 360 ? 150 : 270,
    };
  });
  await api.PUT('/rides/{id}', {params, body: {...body, state: 'recording'}});
  await api.POST('/rides/{id}/points', {params, body: {points}});
  await api.PUT('/rides/{id}', {params, body: {...body, state: 'saved'}});
  await expect
    .poll(() => getData(api.GET('/rides/{id}', {params})))
    .toMatchObject({analysisState: 'complete'});
}

test('ride cards', async ({page, createRider, openAppAs, captureScreen}) => {
  test.setTimeout(CARDS_TIMEOUT_MS);
  const rider = await createRider();
  for (const [index, ride] of Object.values(RIDES).entries()) {
    await uploadRide(rider.api, ride, 10 - index);
  }
  await openAppAs(rider);
  for (const [name, {title}] of Object.entries(RIDES)) {
    await openShareScreen(page, title);
    await captureScreen(`share-square-${name}`);
    if (name === 'long') {
      for (const label of ['Avg speed', 'Avg power', 'Stress']) {
        await page.getByText(label, {exact: true}).last().click();
      }
      await page.getByRole('switch', {name: /^Hide start/}).click();
      await captureScreen('share-options', {fullContent: true});
    }
    await selectOption(page, 'Story');
    await page.getByTestId('ride-card').scrollIntoViewIfNeeded();
    await captureScreen(`share-story-${name}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }
});

test('flyover', async ({page, createRider, openAppAs, captureScreen}) => {
  test.slow();
  const rider = await createRider();
  await uploadRide(rider.api, RIDES.mountain);
  await openAppAs(rider);
  await openShareScreen(page, RIDES.mountain.title);
  await selectOption(page, 'Flyover');
  await captureScreen('flyover-start');

  const failedFlyover = {
    state: 'failed',
    progress: 0,
    mediaId: null,
    title: RIDES.mountain.title,
    units: rider.user.units,
    areEndsHidden: true,
  };
  await page.route(
    '**/flyover',
    route => route.fulfill({json: failedFlyover}),
    {times: 1},
  );
  await pressButton(page, 'Create flyover');
  await captureScreen('flyover-failed');

  await page.route('**/media/*', route => route.abort());
  await pressButton(page, 'Retry');
  await page.getByText(/^Filming/).waitFor({timeout: RENDERING_TIMEOUT_MS});
  await captureScreen('flyover-progress');
  await page
    .getByText(/download the flyover/)
    .waitFor({timeout: RENDERING_TIMEOUT_MS});
  await captureScreen('flyover-download-failed');

  await page.unroute('**/media/*');
  await pressButton(page, 'Retry');
  await pressButton(page, 'Pause');
  await captureScreen('flyover-ready');
});

test('sharing offline', async ({
  page,
  phone,
  signInNewRider,
  captureScreen,
}) => {
  await page.route('**/hidden-zone', route => route.abort());
  await signInNewRider();
  await page.getByRole('button', {name: 'Start ride'}).waitFor();
  await phone.setOnline(false);
  await recordRide(page, phone, 240);
  await pressButton(page, 'Share ride');
  await captureScreen('share-without-zone', {fullContent: true});
  await selectOption(page, 'Flyover');
  await captureScreen('flyover-not-synced');
});
