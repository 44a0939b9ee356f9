import uuid from 'react-native-uuid';
import {type ApiClient, getData} from '../../src/services/apiClient';
import {formatIsoDate} from '../../src/utils/format';
import {createNights, type SimulatedNight} from '../simulators/nights';

/** 30 nights hold fewer than the 5,000 readings that one request takes. */
const BATCH_NIGHT_COUNT = 30;

/** Uploads `nights` as earlier syncs of a ring would have. */
export async function uploadNights(
  api: ApiClient,
  nights: SimulatedNight[],
): Promise<void> {
  for (let index = 0; index < nights.length; index += BATCH_NIGHT_COUNT) {
    const items = nights
      .slice(index, index + BATCH_NIGHT_COUNT)
      .flatMap(({readings}) => readings)
      .map(({timeMs, ...reading}) => ({
        ts: new Date(timeMs).toISOString(),
        ...reading,
      }));
    await api.POST('/ring-readings', {body: {items}});
  }
  for (const {startMs, endMs, segments} of nights) {
    await api.PUT('/sleep-sessions/{id}', {
      params: {path: {id: uuid.v4()}},
      body: {
        start: new Date(startMs).toISOString(),
        end: new Date(endMs).toISOString(),
        segments,
      },
    });
  }
}

/** Uploads the missing nights of the last six weeks. Hard rides lower the next night's HRV. */
export async function seedNights({api}: {api: ApiClient}): Promise<void> {
  const now = new Date();
  const {trend} = await getData(
    api.GET('/recovery/{date}', {params: {path: {date: formatIsoDate(now)}}}),
  );
  const nights = createNights(now, {nightCount: trend.length});
  await uploadNights(
    api,
    nights.filter((_, index) => trend[index]?.sleepScore === null),
  );
}
