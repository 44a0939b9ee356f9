import type {PlatformServices} from '../../platform/services';
import type {Unsubscribe} from '../../platform/types';
import type {Recorder} from '../../recording/recorderTypes';
import {getDayPeriod} from './daylight';
import type {LightManager} from './lightManager';
import {
  type DayPeriod,
  getLightName,
  getPeriodSetting,
  isBatteryLow,
} from './lightModels';
import type {Light} from './lightTypes';

const REFRESH_INTERVAL_MS = 60_000;

interface RideLightsDependencies {
  platform: Pick<PlatformServices, 'clock' | 'haptics' | 'speech'>;
  manager: LightManager;
  recorder: Pick<Recorder, 'getSnapshot' | 'subscribe'>;
  /** The lights that follow a ride; null while that is unknown, as after a token has expired. */
  getRideLights(): Light[] | null;
}

interface FollowedRide {
  lights: Light[];
  period: DayPeriod | null;
  refreshedAtMs: number;
  warnedLightIds: Set<string>;
}

/** Runs on the recorder's updates, because Android can suspend timers. It never sends "off". */
export function startRideLights({
  platform: {clock, haptics, speech},
  manager,
  recorder,
  getRideLights,
}: RideLightsDependencies): Unsubscribe {
  let followed: FollowedRide | null = null;

  function warnOfLowBatteries({lights, warnedLightIds}: FollowedRide): void {
    for (const light of lights) {
      const batteryPercent = manager.getState()[light.id]?.batteryPercent;
      if (isBatteryLow(batteryPercent) && !warnedLightIds.has(light.id)) {
        warnedLightIds.add(light.id);
        haptics.vibrate('long');
        speech.speak(
          `${getLightName(light)} battery is low, ${batteryPercent} percent.`,
        );
      }
    }
  }

  return recorder.subscribe(() => {
    const {ride, gps} = recorder.getSnapshot();
    // An interrupted ride can be found days later, so its lights wait for Resume.
    if (ride === null || ride.status === 'interrupted') {
      if (followed !== null) {
        followed = null;
        manager.setRideSettings({});
      }
      return;
    }
    const nowMs = clock.getTimeMs();
    followed ??= {
      lights: [],
      period: null,
      refreshedAtMs: nowMs,
      warnedLightIds: new Set(),
    };
    followed.lights = getRideLights() ?? followed.lights;
    const period = getDayPeriod(nowMs, gps.lastFix, followed.period);
    followed.period = period;
    manager.setRideSettings(
      Object.fromEntries(
        followed.lights.map(light => [
          light.id,
          getPeriodSetting(light, period),
        ]),
      ),
    );
    if (nowMs - followed.refreshedAtMs >= REFRESH_INTERVAL_MS) {
      followed.refreshedAtMs = nowMs;
      manager.refresh();
    }
    warnOfLowBatteries(followed);
  });
}
