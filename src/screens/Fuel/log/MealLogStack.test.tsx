import {act, screen, waitFor} from '@testing-library/react-native';
import {createErrorResponse, renderScreen} from '../../../../dev/testing';
import type {TestApp} from '../../../../dev/testing/testApp';
import {fillField, pressButton} from '../../Settings/__tests__/userActions';
import {
  addFuelServer,
  createAnalysis,
  createTestMeal,
  OATS,
} from '../__tests__/fuelFixtures';
import type {LogMethod, MealLogParams} from '../types';
import {MealLogStack} from './MealLogStack';

const BARCODE = '2000000000008';
const ANALYZED_OATS = {
  food: OATS,
  name: 'Oats',
  grams: 100,
  ...OATS.per100g,
  portion: null,
  quantity: null,
  text: 'oats',
  confidence: 'high' as const,
  alternatives: [],
};

function renderMealLog(params: MealLogParams) {
  return renderScreen(MealLogStack, {params, setUpApi: addFuelServer});
}

function startMeal(method: LogMethod) {
  return renderMealLog({date: '2027-01-11', method});
}

async function saveMeal({api}: TestApp) {
  await pressButton('Save meal');
  await waitFor(() =>
    expect(api.getRequests('PUT', '/meals/{id}')).toHaveLength(1),
  );
  return api.getRequests('PUT', '/meals/{id}')[0]!;
}

async function takePhoto(
  {platform}: TestApp,
  response = Promise.resolve({status: 201, body: '{}'}),
) {
  act(() =>
    platform.camera.setImage({
      name: 'meal.jpg',
      mimeType: 'image/jpeg',
      bytes: new Uint8Array([1]),
    }),
  );
  const upload = jest.spyOn(platform.files, 'upload').mockReturnValue(response);
  await pressButton('Take photo');
  return upload;
}

afterEach(() => jest.useRealTimers());

it('logs a searched food in the typed amount', async () => {
  const app = await startMeal('Search');
  await fillField('Search foods', 'oats');
  await pressButton(/^Oats/);
  await fillField('Amount of Oats', '1,5');

  const {body} = await saveMeal(app);

  expect(body.items).toMatchObject([{name: 'Oats', grams: 120, kcal: 456}]);
});

it('does not save an amount over the limit', async () => {
  const {services} = await renderMealLog({meal: createTestMeal()});
  await fillField('Amount of Oats', '5001');

  await pressButton('Save meal');

  expect(screen.getByText('Check the amount of Oats.')).toBeOnTheScreen();
  expect(services.store.getState().uploads.items).toEqual([]);
});

it('keeps the meal on screen when the phone cannot store it', async () => {
  const {platform} = await renderMealLog({meal: createTestMeal()});
  jest.spyOn(platform.storage, 'setItem').mockImplementation(async key => {
    if (key.includes('upload')) {
      throw new Error('ENOSPC');
    }
  });

  await pressButton('Save meal');

  expect(await screen.findByText(/^Couldn’t store this/)).toBeOnTheScreen();
});

it('logs a meal again under a new id', async () => {
  const app = await renderMealLog({meal: createTestMeal()});
  await pressButton('Log again');

  expect((await saveMeal(app)).params.id).not.toBe('meal-1');
});

it('deletes a meal after a confirmation', async () => {
  const {api} = await renderMealLog({meal: createTestMeal()});
  await pressButton('Delete meal');

  await pressButton('Delete');

  await waitFor(() =>
    expect(api.getRequests('DELETE', '/meals/{id}')).toMatchObject([
      {params: {id: 'meal-1'}},
    ]),
  );
});

it('asks before a typed description is lost', async () => {
  await startMeal('Describe');
  await fillField('What did you eat?', 'two eggs');

  await pressButton('Back');

  expect(await screen.findByText('Discard this meal?')).toBeOnTheScreen();
});

it('shows the words that matched no food', async () => {
  const {api} = await startMeal('Describe');
  api.on('POST', '/meals/analyze', () =>
    createAnalysis({
      kind: 'description',
      items: [ANALYZED_OATS],
      unmatched: ['zorblax'],
    }),
  );
  await fillField('What did you eat?', 'oats and zorblax');

  await pressButton('Find foods');

  expect(await screen.findByText('“zorblax”')).toBeOnTheScreen();
});

it('sends the same description again after a failure', async () => {
  const {api} = await startMeal('Describe');
  api.on('POST', '/meals/analyze', () =>
    createErrorResponse(503, {code: 'unavailable'}),
  );
  await fillField('What did you eat?', 'oats');
  await pressButton('Find foods');

  await pressButton('Retry');

  await waitFor(() =>
    expect(
      api.getRequests('POST', '/meals/analyze').map(({body}) => body.text),
    ).toEqual(['oats', 'oats']),
  );
});

it('looks up a code once while the camera keeps reporting it', async () => {
  const {api, platform} = await startMeal('Scan');
  api.on('GET', '/food/barcode/{code}', () => OATS);

  act(() => [BARCODE, BARCODE].forEach(platform.camera.emitBarcode));

  await screen.findByLabelText('Amount of Oats');
  expect(api.getRequests('GET', '/food/barcode/{code}')).toHaveLength(1);
});

it('saves a photographed label under the unknown code', async () => {
  const app = await startMeal('Scan');
  const label = {
    basis: '100g',
    servingGrams: null,
    ...OATS.per100g,
    isConsistent: true,
  } as const;
  app.api.on('POST', '/meals/analyze', () =>
    createAnalysis({kind: 'label', label}),
  );
  app.api.on('PUT', '/food/mine/{id}', () => OATS);
  act(() => app.platform.camera.emitBarcode(BARCODE));
  await pressButton('Photograph the label');
  await takePhoto(app);
  await fillField('Name', 'Oats');

  await pressButton('Save');

  await screen.findByLabelText('Amount of Oats');
  expect(app.api.getRequests('PUT', '/food/mine/{id}')[0]?.body).toMatchObject({
    barcode: BARCODE,
    per100g: {kcal: expect.closeTo(380)},
  });
});

it('offers Describe for a photo that was not recognised', async () => {
  const app = await startMeal('Photo');
  app.api.on('POST', '/meals/analyze', () => createAnalysis({}));

  await takePhoto(app);

  expect(
    await screen.findByText('We can’t tell what this is'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Describe it'})).toBeOnTheScreen();
});

it('saves a meal with the photo that was uploaded for its analysis', async () => {
  const app = await startMeal('Photo');
  app.api.on('POST', '/meals/analyze', () =>
    createAnalysis({kind: 'usualMeal', items: [ANALYZED_OATS]}),
  );
  const upload = await takePhoto(app);

  const {body} = await saveMeal(app);

  expect(upload.mock.calls.map(([{fields}]) => fields)).toEqual([
    {id: body.photoRef},
  ]);
});

it('saves a meal without its photo once that has expired', async () => {
  const app = await startMeal('Photo');
  app.api.on('POST', '/meals/analyze', () =>
    createAnalysis({kind: 'usualMeal', items: [ANALYZED_OATS]}),
  );
  app.api.on('PUT', '/meals/{id}', () =>
    createErrorResponse(404, {code: 'not_found'}),
  );
  await takePhoto(app);

  await pressButton('Save meal');

  await waitFor(() =>
    expect(
      app.api.getRequests('PUT', '/meals/{id}').map(({body}) => body.photoRef),
    ).toEqual([expect.any(String), null]),
  );
});

it('offers Retry when a photo has not uploaded within 15 s', async () => {
  const app = await startMeal('Photo');
  jest.useFakeTimers();

  await takePhoto(app, new Promise(() => {}));
  await act(() => jest.advanceTimersByTimeAsync(15_100));

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it('restores an unsaved meal after a restart', async () => {
  const {platform} = await startMeal('Describe');
  await fillField('What did you eat?', 'two bananas');
  await waitFor(
    async () =>
      expect(await platform.storage.getItem('queryCache')).toContain('bananas'),
    {timeout: 3000},
  );
  await screen.unmountAsync();

  await renderScreen(MealLogStack, {
    platform,
    params: {date: '2027-01-11', method: 'Search'},
    setUpApi: addFuelServer,
  });

  expect(await screen.findByDisplayValue('two bananas')).toBeOnTheScreen();
});
