import {expect, type Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import type {LatLon} from '../../src/platform/map';
import {getData, type Schemas} from '../../src/services/apiClient';
import {pressButton} from './accountActions';
import type {Rider} from './fixtures';
import type {Phone} from './phone';

export const VADUZ = {lat: 47.1392, lon: 9.5213};
export const RHINE_DAM = {lat: 47.14, lon: 9.509};
export const SCHAAN = {lat: 47.166, lon: 9.5095};

export async function openRoutes(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Rides'}).click();
  await pressButton(page, 'Routes');
}

export async function tapMap(page: Page, {lat, lon}: LatLon): Promise<void> {
  const map = page.locator('[data-map-state="idle"]:visible');
  const bounds = await map.getAttribute('data-map-bounds');
  const [west = 0, south = 0, east = 0, north = 0] = String(bounds)
    .split(',')
    .map(Number);
  const {width = 0, height = 0} = (await map.boundingBox()) ?? {};
  // Across a few kilometres, the Mercator projection is linear to within a pixel.
  await map.click({
    position: {
      x: (width * (lon - west)) / (east - west),
      y: (height * (north - lat)) / (north - south),
    },
  });
}

export function planRoute(
  {api}: Rider,
  waypoints: LatLon[],
): Promise<Schemas['RouteDraft']> {
  return getData(api.POST('/routes', {body: {waypoints}}));
}

export async function saveRoute(
  rider: Rider,
  name: string,
  waypoints: LatLon[],
): Promise<Schemas['Route']> {
  const body = {...(await planRoute(rider, waypoints)), name};
  return getData(
    rider.api.PUT('/routes/{id}', {params: {path: {id: randomUUID()}}, body}),
  );
}

/** Goes from a route's screen to a guided ride. */
export async function startGuidedRide(page: Page, phone: Phone): Promise<void> {
  await pressButton(page, 'Ride this route');
  await expect(page.getByRole('heading', {name: 'New ride'})).toBeVisible();
  await phone.ride(2);
  await pressButton(page, 'Start');
  await expect(page.getByTestId('turn-banner')).toBeVisible();
}

export function getSpokenTexts(phone: Phone): Promise<string[]> {
  return phone.evaluate(({platform}) => platform.eventLog.getTexts('speech'));
}

/** The line that guidance follows now, which starts with the detour after a reroute. */
export function getGuidedLine(phone: Phone): Promise<LatLon[]> {
  return phone.evaluate(
    ({services}) =>
      services.guidance.getSnapshot()?.course.line.positions ?? [],
  );
}

/** Replaces the server's list of regions, since a test backend has only the sample. */
export async function changeRegions(
  page: Page,
  change: (sample: Schemas['Region']) => Schemas['Region'][],
): Promise<void> {
  await page.route('**/regions', async route => {
    const {items} = await (await route.fetch()).json();
    const sample = items.find((item: Schemas['Region']) => item.isBundled);
    await route.fulfill({json: {items: change(sample), nextCursor: null}});
  });
}
