import {randomUUID} from 'node:crypto';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {PROFILE} from '../../../src/recording/__tests__/recorderHarness';
import {enqueueMeal} from '../../../src/services/uploads/mealItems';
import {createRingUploads} from '../../../src/services/uploads/ringUploads';
import type {Phone} from './phone';

const SPEED_MS = 10;
const METERS_PER_LATITUDE_DEGREE = 111_195;
const OATS = {grams: 100, kcal: 380, carbG: 68, proteinG: 13, fatG: 6.5};

export interface RideFacts {
  id: string;
  pointCount: number;
}

/** Delivers one fix a second, due north. */
export async function emitFixes(phone: Phone, fixCount: number): Promise<void> {
  const {clock, location} = phone.app.platform;
  const {startMs} = phone.app.services.recorder.getSnapshot().ride!;
  for (let index = 0; index < fixCount; index++) {
    clock.advance(1000);
    const northM = ((clock.getTimeMs() - startMs) / 1000) * SPEED_MS;
    location.emitFix({
      timestampMs: clock.getTimeMs(),
      lat: 47.1 + northM / METERS_PER_LATITUDE_DEGREE,
      lon: 9.5,
      accuracyM: 5,
      altM: 450,
      speedMs: SPEED_MS,
      headingDeg: 0,
    });
  }
  await flushPromises();
}

/** Leaves the ride recording. The log is written at every third point. */
export async function startRide(
  phone: Phone,
  pointCount: number,
): Promise<RideFacts> {
  const {recorder} = phone.app.services;
  await recorder.start(PROFILE);
  await emitFixes(phone, pointCount);
  return {id: recorder.getSnapshot().ride!.id, pointCount};
}

export async function recordRide(
  phone: Phone,
  pointCount: number,
): Promise<RideFacts> {
  const ride = await startRide(phone, pointCount);
  await phone.app.services.recorder.save();
  return ride;
}

export async function logMeal(
  phone: Phone,
  id: string = randomUUID(),
): Promise<string> {
  await enqueueMeal(phone.app.services.uploadQueue, phone.userId, {
    id,
    ts: '2026-06-01T07:00:00Z',
    localDate: '2026-06-01',
    source: 'search',
    photoRef: null,
    items: [{name: 'Oats', ...OATS}],
  });
  return id;
}

/** Queues what the ring reports of the night that ends on `dayOfMonth` May, and returns its date. */
export async function syncNight(
  phone: Phone,
  dayOfMonth: number,
): Promise<string> {
  const date = `2026-05-${String(dayOfMonth).padStart(2, '0')}`;
  const {platform, services} = phone.app;
  await createRingUploads(services.uploadQueue, platform.files).enqueueData(
    phone.userId,
    {
      readings: [{ts: `${date}T03:00:00Z`, kind: 'hrv', value: 45}],
      sleepSessions: [
        {
          start: `${date}T00:00:00Z`,
          end: `${date}T07:00:00Z`,
          segments: [{stage: 'light', minutes: 420}],
        },
      ],
    },
  );
  return date;
}
