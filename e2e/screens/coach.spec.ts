import {askCoach, openCoachTab, typeMessage} from '../support/coachActions';
import {expect, test} from '../support/fixtures';
import {planWorkout} from '../support/planActions';
import {uploadSteadyRide} from '../support/rides';
import {uploadNights} from '../support/ringActions';

test('coach conversation', async ({
  page,
  createRider,
  openAppAs,
  captureScreen,
}) => {
  const rider = await createRider();
  await uploadNights(rider, {nightCount: 10, isLastNightBad: true});
  await uploadSteadyRide(rider.api, {
    title: 'Lake loop',
    daysAgo: 7,
    powerW: 180,
    durationS: 1800,
  });
  await planWorkout(rider.api);
  await openAppAs(rider);

  await openCoachTab(page);
  await expect(page.getByRole('button', {name: 'Accept'})).toBeVisible();
  await captureScreen('coach-briefing');
  for (const [name, text] of [
    ['sleep', 'How did I sleep?'],
    ['route', 'Find me a 20 km loop'],
    ['fuel', 'Fuel a 2 hour ride'],
    ['question', 'Build a training block'],
    ['block', 'Climbing, 8 weeks, 6 hours a week on Tue, Thu and Sat'],
    ['safety', 'I felt dizzy on the climb'],
  ] as const) {
    await askCoach(page, text);
    await captureScreen(`coach-${name}`);
  }
});

test('coach states', async ({page, phone, signInNewRider, captureScreen}) => {
  await signInNewRider({}, {coachMode: 'unreachable'});
  await openCoachTab(page);
  const retryButton = page.getByRole('button', {name: 'Retry'});
  await expect(retryButton).toBeVisible({timeout: 15_000});
  await captureScreen('coach-error');

  await phone.updateSettings({coachMode: 'server'});
  await retryButton.click();
  await expect(page.getByText('Daily briefing')).toBeVisible();
  await captureScreen('coach-welcome');

  await phone.updateSettings({isOnline: false});
  await typeMessage(page, 'Am I getting fitter?');
  await expect(retryButton).toBeVisible();
  await captureScreen('coach-offline');

  await phone.updateSettings({isOnline: true});
  await phone.restartApp();
  await openCoachTab(page);
  await expect(page.getByText('This message got no reply.')).toBeVisible();
  await captureScreen('coach-unanswered');

  await page.route('**/coach/messages', () => {});
  await retryButton.click();
  await expect(page.getByLabel('The coach is typing')).toBeVisible();
  await captureScreen('coach-typing');
});
