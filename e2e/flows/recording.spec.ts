import {getData} from '../../src/services/apiClient';
import {expect, type Rider, test} from '../support/fixtures';
import type {Phone} from '../support/phone';
import {finishRide, startRide} from '../support/recorder';
import {pressButton} from '../support/accountActions';

/** Time passes only through `phone.ride`, so durations are exact. */
const STOPPED_CLOCK = {timeMultiplier: 0};

async function getSavedDurationsS({api}: Rider): Promise<number[]> {
  const {items} = await getData(api.GET('/rides'));
  return items.map(ride => ride.durationS ?? 0);
}

/** Waits for the log on disk to contain an event, which is written at once with all earlier points. */
async function waitForLoggedLap(phone: Phone): Promise<void> {
  await expect
    .poll(() =>
      phone.evaluate(({platform: {files}, services}) =>
        files.readText(
          `${files.documentDirectory}/rides/recording/${services.recorder.getSnapshot().ride?.id}.jsonl`,
        ),
      ),
    )
    .toContain('"lap"');
}

test('acceptance check 3: the track has no gap after 5 minutes in the background', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await startRide(page, phone);
  await phone.ride(30);

  await phone.setBackground(true);
  await phone.ride(300);
  await phone.setBackground(false);
  await phone.ride(30);

  await expect(page.getByLabel('Time: 6:00', {exact: true})).toBeVisible();
  const rideId = await phone.evaluate(
    ({services}) => services.recorder.getSnapshot().ride?.id,
  );
  // Offline, the final points stay on the phone.
  await phone.setOnline(false);
  await finishRide(page);
  await expect(page.getByText(/pending sync/i).first()).toBeVisible();
  const json = await phone.evaluate(
    ({platform: {files}}, id) =>
      files.readText(`${files.documentDirectory}/rides/finished/${id}.json`),
    rideId,
  );
  const points: {timestampMs: number; lat: number | null}[] =
    JSON.parse(json).points;
  const timestampsMs = points
    .filter(({lat}) => lat !== null)
    .map(point => point.timestampMs);
  const gapsMs = timestampsMs
    .slice(1)
    .map((timestampMs, index) => timestampMs - timestampsMs[index]!);
  expect(timestampsMs).toHaveLength(360);
  expect(Math.max(...gapsMs)).toBe(1000);
});

test('a killed app resumes its ride and saves both parts', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const rider = await signInNewRider({}, STOPPED_CLOCK);
  await startRide(page, phone);
  await phone.ride(120);
  await pressButton(page, 'Lap');
  await waitForLoggedLap(phone);

  await phone.restartApp();
  await pressButton(page, 'Resume ride');
  await phone.ride(60);
  await finishRide(page);

  await expect.poll(() => getSavedDurationsS(rider)).toEqual([180]);
});

test('a killed app saves its ride without resuming', async ({
  page,
  phone,
  signInNewRider,
}) => {
  const rider = await signInNewRider({}, STOPPED_CLOCK);
  await startRide(page, phone);
  await phone.ride(120);
  await pressButton(page, 'Lap');
  await waitForLoggedLap(phone);

  await phone.restartApp();
  await pressButton(page, 'Save ride');

  await expect.poll(() => getSavedDurationsS(rider)).toEqual([120]);
});

test('a ride continues on other screens, and the bar leads back to it', async ({
  page,
  phone,
  signInNewRider,
}) => {
  await signInNewRider({}, STOPPED_CLOCK);
  await startRide(page, phone);

  await pressButton(page, 'Back');
  await phone.ride(90);
  await page.getByRole('button', {name: /Recording, 1:30/}).click();

  await expect(page.getByLabel('Time: 1:30', {exact: true})).toBeVisible();
});
