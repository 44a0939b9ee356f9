import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  createFakePlatform,
  renderScreen,
} from '../../../dev/testing';
import type {TestApp} from '../../../dev/testing/testApp';
import type {Meal} from '../../services/mealCache';
import {
  enqueueMeal,
  enqueueMealDeletion,
} from '../../services/uploads/mealItems';
import {addFuelServer, createTestMeal, OATS} from './__tests__/fuelFixtures';
import {FuelScreen} from './FuelScreen';

async function renderFuel(meals: Meal[] = [], platform = createFakePlatform()) {
  const app = await renderScreen(FuelScreen, {
    platform,
    routeNames: ['MealLog'],
    setUpApi: api => addFuelServer(api, meals),
  });
  await screen.findByText('Meals');
  return app;
}

function queueMeal({services}: TestApp, meal = createTestMeal()) {
  return act(() =>
    enqueueMeal(
      services.uploadQueue,
      services.session.getState().userId!,
      meal,
    ),
  );
}

function waitForEmptyQueue({services}: TestApp) {
  return waitFor(() =>
    expect(services.store.getState().uploads.items).toEqual([]),
  );
}

it('shows the energy that is still to go', async () => {
  await renderFuel([createTestMeal()]);

  expect(screen.getByLabelText('kcal to go: 1,620')).toBeOnTheScreen();
});

it('shows an exceeded target as reached', async () => {
  await renderFuel([
    createTestMeal({
      items: [{...OATS.per100g, name: 'Feast', grams: 900, kcal: 2600}],
    }),
  ]);

  expect(screen.getByLabelText('kcal reached: 2,000')).toBeOnTheScreen();
});

it('counts a meal that is queued offline', async () => {
  const app = await renderFuel();
  act(() => app.platform.network.setOnline(false));

  await queueMeal(app);

  expect(screen.getByLabelText('Eaten: 380')).toBeOnTheScreen();
  expect(screen.getByText(/Pending sync/)).toBeOnTheScreen();
});

it('counts an uploaded meal once, even if the refetch fails', async () => {
  const app = await renderFuel();
  app.api.on('GET', '/fuel-days', () =>
    createErrorResponse(500, {code: 'internal'}),
  );

  await queueMeal(app);
  await waitForEmptyQueue(app);

  expect(await screen.findByLabelText('Eaten: 380')).toBeOnTheScreen();
});

it('takes a meal that is deleted offline off the totals', async () => {
  const {platform, services} = await renderFuel([createTestMeal()]);
  act(() => platform.network.setOnline(false));

  await act(() =>
    enqueueMealDeletion(
      services.uploadQueue,
      services.session.getState().userId!,
      'meal-1',
    ),
  );

  expect(screen.getByLabelText('Eaten: 0')).toBeOnTheScreen();
});

it('sends a refused meal again on Retry', async () => {
  const app = await renderFuel();
  app.api.on('PUT', '/meals/{id}', () =>
    createErrorResponse(422, {code: 'validation_failed'}),
  );
  await queueMeal(app);
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  addFuelServer(app.api);

  fireEvent.press(retryButton);

  await waitForEmptyQueue(app);
  expect(app.api.getRequests('PUT', '/meals/{id}')).toHaveLength(2);
});

it('replaces a refused meal with its edited version', async () => {
  const app = await renderFuel();
  app.api.on('PUT', '/meals/{id}', ({body}) =>
    body.source === 'text'
      ? createTestMeal(body)
      : createErrorResponse(422, {code: 'validation_failed'}),
  );
  await queueMeal(app);
  await screen.findByText(/^Sync failed/);

  await queueMeal(app, createTestMeal({source: 'text'}));

  await waitForEmptyQueue(app);
});

it('drops the edit of a meal that was deleted on another phone', async () => {
  const app = await renderFuel();
  app.api.on('PUT', '/meals/{id}', () =>
    createErrorResponse(410, {code: 'meal_deleted'}),
  );

  await queueMeal(app);

  expect(await screen.findByText('Nothing logged')).toBeOnTheScreen();
});

it('hides photo and barcode once the camera prompt is refused', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('camera', 'requestable');
  platform.permissions.setPromptResult('camera', 'requestable');
  await renderFuel([], platform);

  fireEvent.press(await screen.findByRole('button', {name: 'Snap a photo'}));

  await screen.findByText('Camera access is off.');
  expect(
    screen.queryByRole('button', {name: /Snap a photo|Scan barcode/}),
  ).toBeNull();
});
