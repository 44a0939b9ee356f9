import {randomUUID} from 'node:crypto';
import type {BackendUrls} from '../../../dev/stack/backend';
import {type Account, signIn} from '../../../dev/stack/signIn';
import {waitUntil} from '../../../dev/stack/waitUntil';
import {getData} from '../../../src/services/apiClient';
import {logMeal, recordRide, type RideFacts, syncNight} from './actions';
import type {Phone} from './phone';

/** Three batches, so that a fault can come between two of them. */
const LONG_RIDE_POINT_COUNT = 1200;

/** Every list is oldest first, except `mealIds`, which is sorted. */
export interface AccountData {
  rides: RideFacts[];
  mealIds: string[];
  nightDates: string[];
}

export const NO_DATA: AccountData = {rides: [], mealIds: [], nightDates: []};

export function createAccount(urls: BackendUrls): Promise<Account> {
  return signIn(urls, `${randomUUID()}@chainring.test`);
}

/** Queues a ride, a meal and a night. The phone stays offline. */
export async function createOfflineData(phone: Phone): Promise<AccountData> {
  phone.setOnline(false);
  return {
    rides: [await recordRide(phone, LONG_RIDE_POINT_COUNT)],
    mealIds: [await logMeal(phone)],
    nightDates: [await syncNight(phone, 1)],
  };
}

/** Waits until every ride is analysed. A night counts once it has its sleep and its HRV. */
export async function fetchAccountData({api}: Account): Promise<AccountData> {
  const query = {limit: 100};
  const rides = await waitUntil('the analysis of every ride', async () => {
    const {items} = await getData(api.GET('/rides', {params: {query}}));
    return items.every(ride => ride.analysisState === 'complete') && items;
  });
  const meals = await getData(api.GET('/meals', {params: {query}}));
  const {trend} = await getData(
    api.GET('/recovery/{date}', {params: {path: {date: '2026-05-14'}}}),
  );
  const rideDetails = await Promise.all(
    rides.map(({id}) =>
      getData(api.GET('/rides/{id}', {params: {path: {id}}})),
    ),
  );
  return {
    rides: rideDetails.map(({id, pointCount}) => ({id, pointCount})).reverse(),
    mealIds: meals.items.map(meal => meal.id).sort(),
    nightDates: trend.filter(day => day.hrvMs !== null).map(day => day.date),
  };
}
