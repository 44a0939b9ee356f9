import {HOUR_MS} from '../__tests__/devicesHarness';
import {syncLastNight} from './__tests__/nights';

it('schedules a reminder for 48 hours after the last sync', async () => {
  const {platform, reopenAppAt, getPairedRing} = await syncLastNight();

  await reopenAppAt('2026-01-16T08:00:00+01:00');

  expect(platform.notifications.getScheduled()).toMatchObject([
    {timestampMs: getPairedRing()!.lastSyncMs! + 48 * HOUR_MS},
  ]);
});

it('cancels the reminder on unpairing', async () => {
  const {devices, platform} = await syncLastNight();

  await devices.ring.unpair({deletesData: false});

  expect(platform.notifications.getScheduled()).toEqual([]);
});
