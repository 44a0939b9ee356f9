import type {LocationFix} from '../../platform/location';
import {createEmitter} from '../../utils/emitter';
import {calculateDistanceM} from '../../utils/geo';
import {type Course, createCourse, planDetour} from './course';
import {getTurnCue, INITIAL_CUE_STATE} from './cues';
import {createGuidanceStorage} from './guidanceStorage';
import type {
  Guidance,
  GuidanceDependencies,
  GuidanceSnapshot,
} from './guidanceTypes';
import {
  getToleranceM,
  hasLeftRoute,
  INITIAL_PROGRESS,
  type Progress,
  updateProgress,
} from './progress';
import {getPointAt} from './routeLine';

const REROUTE_INTERVAL_MS = 15_000;
const MIN_REROUTE_SPACING_M = 50;
const SAVE_INTERVAL_M = 50;

/** Follows the recorder's fixes along a route, so it also runs with the screen locked. */
export function createGuidance({
  platform: {haptics, network, speech, storage},
  recorder,
  session,
  store,
  getUnits,
  requestRoute,
}: GuidanceDependencies): Guidance {
  const emitter = createEmitter();
  const guidanceStorage = createGuidanceStorage(storage);
  let snapshot: GuidanceSnapshot | null = null;
  let cueState = INITIAL_CUE_STATE;
  let rideId: string | null = null;
  let lastFix: LocationFix | null = null;
  let nextRerouteMs = 0;
  let reroutedAt: LocationFix | null = null;
  let isOnline = false;

  function publish(nextSnapshot: GuidanceSnapshot | null) {
    snapshot = nextSnapshot;
    emitter.emit();
  }

  function speak(text: string | null) {
    if (text !== null && !store.getState().guidance.isMuted) {
      speech.speak(text);
    }
  }

  function setCourse(course: Course | null, progress = INITIAL_PROGRESS) {
    cueState = INITIAL_CUE_STATE;
    if (rideId !== null && course !== null) {
      guidanceStorage.saveCourse(rideId, course);
      guidanceStorage.saveProgress(progress);
    } else if (rideId !== null) {
      guidanceStorage.clear();
    }
    publish(course && {course, progress, isRerouting: false});
  }

  function announceStatus(previous: Progress['status'], {status}: Progress) {
    if (status === 'offRoute') {
      haptics.vibrate('long');
      speak('You are off the route');
    } else if (status === 'arrived') {
      haptics.vibrate('double');
      speak('You have arrived');
    } else if (previous === 'offRoute') {
      speak('Back on the route');
    }
  }

  async function reroute(
    {course, progress}: GuidanceSnapshot,
    fix: LocationFix,
  ) {
    const {request, rejoinM} = planDetour(course, progress, fix);
    // After a failure the rider keeps the off-route display, and a later fix tries again.
    const draft = await requestRoute(request).catch(() => null);
    if (snapshot?.course !== course) {
      return;
    }
    if (draft === null || snapshot.progress.missedSinceMs === null) {
      publish({...snapshot, isRerouting: false});
      return;
    }
    speak(
      progress.status === 'approaching'
        ? 'Guiding you to the start'
        : 'Rerouting',
    );
    const detour = {polyline: draft.polyline, turns: draft.turns, rejoinM};
    const nextCourse = createCourse(course.route, detour);
    // The detour starts on a road, which a rider in a yard or a field has yet to reach.
    const isOnDetour =
      calculateDistanceM(fix, getPointAt(nextCourse.line, 0)) <=
      getToleranceM(fix);
    reroutedAt = fix;
    setCourse(nextCourse, {
      ...INITIAL_PROGRESS,
      status: isOnDetour ? 'onRoute' : progress.status,
    });
  }

  function handleFix(previous: GuidanceSnapshot, fix: LocationFix) {
    const {course} = previous;
    const progress = updateProgress(course.line, previous.progress, fix);
    const hasStatusChanged = progress.status !== previous.progress.status;
    if (hasStatusChanged) {
      // The rider can rejoin behind turns that have been spoken.
      cueState = INITIAL_CUE_STATE;
      announceStatus(previous.progress.status, progress);
    }
    if (
      hasStatusChanged ||
      getSaveIndex(progress) !== getSaveIndex(previous.progress)
    ) {
      guidanceStorage.saveProgress(progress);
    }
    if (progress.status === 'onRoute') {
      const cue = getTurnCue(course.turns, cueState, {
        distanceM: progress.distanceM,
        speedMs: fix.speedMs ?? 0,
        units: getUnits(),
      });
      cueState = cue.state;
      speak(cue.text);
    }
    const isRerouteDue =
      isOnline &&
      !previous.isRerouting &&
      hasLeftRoute(progress, fix) &&
      progress.candidate === null &&
      fix.timestampMs >= nextRerouteMs &&
      (course.detour === null ||
        reroutedAt === null ||
        calculateDistanceM(reroutedAt, fix) >= MIN_REROUTE_SPACING_M);
    const next = {
      course,
      progress,
      isRerouting: previous.isRerouting || isRerouteDue,
    };
    publish(next);
    if (isRerouteDue) {
      nextRerouteMs = fix.timestampMs + REROUTE_INTERVAL_MS;
      void reroute(next, fix);
    }
  }

  async function restoreCourse(restoredRideId: string) {
    // Unreadable guidance must not keep the ride from resuming.
    const stored = await guidanceStorage.load(restoredRideId).catch(() => null);
    if (stored !== null && rideId === restoredRideId && snapshot === null) {
      setCourse(stored.course, stored.progress);
    }
  }

  function changeRide(nextRideId: string | null) {
    if (rideId !== null) {
      setCourse(null);
    }
    rideId = nextRideId;
    if (snapshot !== null) {
      setCourse(snapshot.course);
    } else if (nextRideId !== null) {
      void restoreCourse(nextRideId);
    }
  }

  function handleRecorderChange() {
    const {ride, gps} = recorder.getSnapshot();
    if ((ride?.id ?? null) !== rideId) {
      changeRide(ride?.id ?? null);
    }
    const isRiding =
      ride?.status === 'recording' || ride?.status === 'autoPaused';
    if (snapshot && isRiding && gps.lastFix && gps.lastFix !== lastFix) {
      lastFix = gps.lastFix;
      handleFix(snapshot, lastFix);
    }
  }

  const subscriptions = [
    recorder.subscribe(handleRecorderChange),
    network.subscribe(value => (isOnline = value)),
    // A route that one user chose must not guide the next user's ride.
    session.subscribe(() => rideId === null && setCourse(null)),
  ];

  return {
    getSnapshot: () => snapshot,
    subscribe: emitter.subscribe,
    setRoute(route) {
      if (route === null) {
        setCourse(null);
      } else {
        const {name, polyline, turns, preference} = route;
        setCourse(createCourse({name, polyline, turns, preference}, null));
      }
    },
    dispose: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}

function getSaveIndex({distanceM}: Progress): number {
  return Math.floor(distanceM / SAVE_INTERVAL_M);
}
