import {pressButton} from '../support/accountActions';
import {expect, test} from '../support/fixtures';
import {recordRide, uploadSteadyRide} from '../support/rides';
import {
  listSharedFileNames,
  openShareScreen,
  RENDERING_TIMEOUT_MS,
  selectOption,
} from '../support/shareActions';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('a card shared offline is uploaded after its ride', async ({
  page,
  phone,
  urls,
  signInNewRider,
}) => {
  const zoneResponse = page.waitForResponse('**/hidden-zone');
  const {token} = await signInNewRider();
  await zoneResponse;
  await phone.setOnline(false);
  // The loop climbs after 20 minutes, and a flat ride has no profile.
  await recordRide(page, phone, 1500);

  await pressButton(page, 'Share ride');
  await selectOption(page, 'Story');
  await expect(
    page.getByRole('img', {name: 'Route', exact: true}),
  ).toBeVisible();
  await expect(page.getByTestId('profile')).toBeVisible();
  await pressButton(page, 'Share card');
  await expect
    .poll(() => listSharedFileNames(phone))
    .toEqual([expect.stringMatching(/^ride-.*\.png$/)]);

  const uploadResponse = page.waitForResponse(
    response => response.url().endsWith('/media') && response.ok(),
  );
  await phone.setOnline(true);
  const media = await (await uploadResponse).json();
  const download = await fetch(`${urls.apiUrl}/media/${media.id}`, {
    headers: {Authorization: `Bearer ${token}`},
  });
  const png = new DataView(await download.arrayBuffer());
  expect([
    png.getUint32(PNG_WIDTH_OFFSET),
    png.getUint32(PNG_HEIGHT_OFFSET),
  ]).toEqual([1080, 1920]);
});

test('a flyover is rendered, played and shared', async ({
  page,
  phone,
  createRider,
  openAppAs,
}) => {
  test.slow();
  const rider = await createRider();
  await uploadSteadyRide(rider.api, {
    title: 'Valley',
    daysAgo: 1,
    powerW: 200,
    durationS: 600,
  });
  await openAppAs(rider);
  await openShareScreen(page, 'Valley');

  await selectOption(page, 'Flyover');
  await pressButton(page, 'Create flyover');
  await expect(page.getByText(/^Filming · \d+%$/)).toBeVisible({
    timeout: RENDERING_TIMEOUT_MS,
  });
  await expect(page.locator('video')).toHaveJSProperty('duration', 15, {
    timeout: RENDERING_TIMEOUT_MS,
  });
  await pressButton(page, 'Share flyover');

  await expect
    .poll(() => listSharedFileNames(phone))
    .toEqual([expect.stringMatching(/^flyover-.*\.mp4$/)]);
});
