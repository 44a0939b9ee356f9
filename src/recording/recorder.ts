import uuid from 'react-native-uuid';
import type {Unsubscribe} from '../platform/types';
import {createEmitter} from '../utils/emitter';
import {createActiveRide, type ActiveRide} from './activeRide';
import {createForegroundServiceUpdater} from './foregroundServiceUpdater';
import {createGpsMonitor} from './gpsMonitor';
import {deleteRideLog, readOpenLogs, type RideLog} from './pointLog';
import type {
  Recorder,
  RecorderDependencies,
  RecorderSnapshot,
} from './recorderTypes';
import {saveRide} from './saveRide';
import {NO_READINGS} from './sensorSource';

export type {Recorder, RecorderSnapshot} from './recorderTypes';

const UPDATE_INTERVAL_MS = 1000;

/** Creates the app's one recorder. It follows `session` and restores the signed-in user's ride. */
export function createRecorder({
  platform: {clock, files, foregroundService, location},
  session,
  store,
  sensors,
  onRideFinished,
}: RecorderDependencies): Recorder {
  const emitter = createEmitter();
  const inputMonitors = new Set<symbol>();
  let ride: ActiveRide | null = null;
  let userId: string | null = null;
  let saveState: RecorderSnapshot['saveState'] = 'idle';
  let hasForegroundServiceError = false;
  let stopInputs: Unsubscribe | null = null;
  let userChange = Promise.resolve();

  const getReadings = () => sensors?.getReadings() ?? NO_READINGS;
  const gps = createGpsMonitor({
    location,
    clock,
    onAcceptedFix: (fix, isJump) => ride?.addFix(fix, isJump),
    onUpdate: update,
  });
  const updateForegroundService = createForegroundServiceUpdater(
    foregroundService,
    hasFailed => {
      hasForegroundServiceError = hasFailed;
      publish();
    },
  );
  let snapshot = createSnapshot();

  function createSnapshot(): RecorderSnapshot {
    return {
      ride: ride?.getSnapshot() ?? null,
      gps: gps.getSnapshot(),
      sensors: getReadings(),
      saveState,
      hasForegroundServiceError,
    };
  }

  /** Fixes, sensor readings and the timer all call this, because Android can suspend timers. */
  function update() {
    ride?.update();
    publish();
  }

  function updateInputs() {
    const status = ride?.getStatus() ?? 'stopped';
    const isNeeded =
      inputMonitors.size > 0 ||
      (status !== 'stopped' && status !== 'interrupted');
    if (isNeeded && stopInputs === null) {
      const timer = setInterval(update, UPDATE_INTERVAL_MS);
      const unsubscribeSensors = sensors?.subscribe(update);
      stopInputs = () => {
        clearInterval(timer);
        unsubscribeSensors?.();
        gps.stop();
      };
      gps.start();
    } else if (!isNeeded && stopInputs !== null) {
      stopInputs();
      stopInputs = null;
    }
  }

  function publish() {
    updateInputs();
    updateForegroundService(ride?.getStatus());
    snapshot = createSnapshot();
    emitter.emit();
  }

  function setRide(nextRide: ActiveRide | null) {
    ride = nextRide;
    saveState = 'idle';
    publish();
  }

  function openRide(log: RideLog): ActiveRide {
    return createActiveRide(log, {
      clock,
      files,
      getReadings,
      isAutoPauseEnabled: () => store.getState().recording.isAutoPauseEnabled,
      onStorageErrorChange: publish,
    });
  }

  async function save(
    onSaved?: (rideId: string) => void,
  ): Promise<string | null> {
    const stoppedRide = ride;
    if (stoppedRide === null || saveState === 'saving') {
      return null;
    }
    const result = saveRide(stoppedRide, files, onRideFinished).then(
      () => stoppedRide.header.id,
      () => null,
    );
    saveState = 'saving';
    publish();
    const rideId = await result;
    if (ride !== stoppedRide) {
      return rideId;
    }
    if (rideId === null) {
      saveState = 'failed';
      publish();
    } else {
      onSaved?.(rideId);
      setRide(null);
    }
    return rideId;
  }

  /** Leaves the previous user's ride on disk, completes interrupted saves and offers an unfinished ride. */
  async function changeUser(nextUserId: string | null) {
    const previousRide = ride;
    previousRide?.pause();
    setRide(null);
    await previousRide?.flush();
    // An unreadable directory must not block Start.
    const logs =
      nextUserId === null
        ? []
        : await readOpenLogs(files, nextUserId).catch(() => []);
    for (const log of logs) {
      const restoredRide = openRide(log);
      setRide(restoredRide);
      if (restoredRide.getStatus() === 'stopped' || log !== logs.at(-1)) {
        await save();
      }
    }
  }

  function handleSessionChange() {
    const state = session.getState();
    // A token can expire on the road; the ride then continues for its owner.
    const hasExpired = state.status === 'signedOut' && state.hasExpired;
    if (state.userId !== userId && !hasExpired) {
      userId = state.userId;
      userChange = userChange.then(() => changeUser(state.userId));
    }
  }

  const unsubscribeSession = session.subscribe(handleSessionChange);
  handleSessionChange();

  return {
    getSnapshot: () => snapshot,
    subscribe: emitter.subscribe,
    monitorInputs() {
      const token = Symbol();
      inputMonitors.add(token);
      publish();
      return () => {
        inputMonitors.delete(token);
        publish();
      };
    },
    async start(profile, options = {}) {
      await userChange;
      if (ride === null && userId !== null) {
        const header = {
          id: uuid.v4(),
          userId,
          startMs: clock.getTimeMs(),
          profile,
          options,
        };
        const newRide = openRide({header, entries: [], nextSequence: 0});
        newRide.resume();
        setRide(newRide);
      }
    },
    pause() {
      ride?.pause();
      publish();
    },
    resume() {
      ride?.resume();
      // The rider may have travelled during the pause, for example by ferry.
      gps.resetFilter();
      publish();
    },
    addMarker(marker) {
      ride?.addMarker(marker);
      publish();
    },
    save,
    async discard() {
      const discardedRide = ride;
      if (discardedRide !== null && saveState !== 'saving') {
        setRide(null);
        // A write in progress would create the log again.
        await discardedRide.flush();
        await deleteRideLog(files, discardedRide.header.id);
      }
    },
    dispose() {
      unsubscribeSession();
      emitter.removeListeners();
      inputMonitors.clear();
      setRide(null);
    },
  };
}
