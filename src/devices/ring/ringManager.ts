import {createEmitter} from '../../utils/emitter';
import {createTaskQueue} from '../../utils/taskQueue';
import type {PairedRing} from '../devicesSlice';
import {inspectDevice, type Link, openLink} from '../link';
import {createObservable} from '../observable';
import {stopOrphanedWorkouts, streamHeartRate} from './liveHeartRate';
import {type RingSession, startRingSession} from './ringSession';
import type {
  RingManager,
  RingManagerDependencies,
  RingState,
} from './ringTypes';
import {requireRingServices} from './setup';
import {syncRing} from './syncRing';

const HEART_RATE_TIMEOUT_MS = 15_000;

const IDLE_STATE: RingState = {
  linkStatus: null,
  syncProgress: null,
  failedKinds: [],
  hasSaveFailed: false,
};

/** Connects to the user's ring in the foreground and during rides, and syncs on each connection. */
export function createRingManager({
  platform,
  pairings,
  uploads,
  appFocus,
  getTimezone,
}: RingManagerDependencies): RingManager {
  const {bluetooth, clock} = platform;
  const state = createObservable(IDLE_STATE);
  const heartRateEmitter = createEmitter();
  const enqueueTask = createTaskQueue();
  let owner: {userId: string; bleId: string} | null = null;
  let link: Link | null = null;
  let session: RingSession | null = null;
  let stopStream: (() => Promise<void>) | null = null;
  /** Syncs and stream stops in progress, which keep the link open in the background. */
  let pendingTaskCount = 0;
  let isStopped = false;
  let heartRate: {bpm: number; timeMs: number} | null = null;

  function updateRing(changes: Partial<PairedRing>): void {
    const {ring} = pairings.getDevices();
    pairings.change({ring: ring && {...ring, ...changes}});
  }

  async function keepLinkOpen(task: Promise<void>): Promise<void> {
    pendingTaskCount++;
    await task;
    pendingTaskCount--;
    updateLink();
  }

  async function runSync(isFull: boolean): Promise<void> {
    const {ring} = pairings.getDevices();
    const syncOwner = owner;
    if (session === null || ring === null || syncOwner === null) {
      return;
    }
    // Unpairing or signing out during the sync discards its results.
    const isCurrent = () => owner === syncOwner;
    const result = await syncRing({
      ...session,
      ring,
      isFull,
      clock,
      phoneTimezone: getTimezone(),
      onProgress: (kind, fraction) =>
        isCurrent() && state.update({syncProgress: {kind, fraction}}),
      async saveData(data) {
        if (isCurrent()) {
          await uploads.enqueueData(syncOwner.userId, data);
        }
      },
      updateRing: changes => isCurrent() && updateRing(changes),
    }).then(
      failedKinds => ({failedKinds, hasSaveFailed: false}),
      () => ({failedKinds: [], hasSaveFailed: true}),
    );
    if (isCurrent()) {
      state.update({...result, syncProgress: null});
    }
  }

  function enqueueSync({isFull}: {isFull: boolean}): Promise<void> {
    return keepLinkOpen(enqueueTask(() => runSync(isFull)));
  }

  function updateStream(): void {
    const channel = heartRateEmitter.hasListeners()
      ? session?.channel
      : undefined;
    if (channel && stopStream === null) {
      stopStream = streamHeartRate(channel, bpm => {
        heartRate = {bpm, timeMs: clock.getTimeMs()};
        heartRateEmitter.emit();
      });
    } else if (!channel && stopStream !== null) {
      void keepLinkOpen(stopStream());
      stopStream = null;
    }
  }

  function closeLink(): void {
    link?.close();
    link = null;
    session = null;
    updateStream();
  }

  function connect(bleId: string): Link {
    return openLink({
      platform,
      bleId,
      async onConnect(connection) {
        const {ring} = pairings.getDevices();
        if (ring !== null) {
          session = await startRingSession(connection, ring, clock, updateRing);
          stopOrphanedWorkouts(session.channel, heartRateEmitter.hasListeners);
        }
      },
      onStatusChange(linkStatus) {
        if (linkStatus === 'connected') {
          void enqueueSync({isFull: false});
        } else {
          session = null;
        }
        updateStream();
        state.update({linkStatus});
      },
    });
  }

  function updateLink(): void {
    const userId = pairings.getUserId();
    const bleId = pairings.getDevices().ring?.bleId;
    const nextOwner =
      userId !== null && bleId && !isStopped ? {userId, bleId} : null;
    if (
      nextOwner?.userId !== owner?.userId ||
      nextOwner?.bleId !== owner?.bleId
    ) {
      owner = nextOwner;
      closeLink();
      state.update(IDLE_STATE);
    }
    const isNeeded =
      appFocus.isFocused() ||
      heartRateEmitter.hasListeners() ||
      pendingTaskCount > 0;
    if (owner !== null && isNeeded) {
      link ??= connect(owner.bleId);
    } else if (link !== null) {
      closeLink();
      state.update({linkStatus: null});
    }
  }

  function handleFocusChange(): void {
    if (appFocus.isFocused() && link !== null) {
      link.reconnect();
      void enqueueSync({isFull: false});
    }
    updateLink();
  }

  const unsubscribes = [
    pairings.subscribe(updateLink),
    appFocus.subscribe(handleFocusChange),
  ];
  updateLink();

  return {
    getState: state.getState,
    subscribe: state.subscribe,
    async pair({bleId, name}) {
      const userId = pairings.getUserId();
      await inspectDevice(bluetooth, bleId, requireRingServices);
      if (userId === null || userId !== pairings.getUserId()) {
        return;
      }
      const ring: PairedRing = {
        bleId,
        name: name ?? 'Ring',
        pairedAtMs: clock.getTimeMs(),
        clock: {timezone: getTimezone(), changedAtMs: null},
        capabilities: null,
        firmware: null,
        battery: null,
        lastSyncMs: null,
        lastCompleteSyncMs: null,
      };
      await uploads.enqueuePairing(userId, {
        ringId: ring.name,
        deletesData: false,
      });
      pairings.change({ring});
    },
    async unpair({deletesData}) {
      const userId = pairings.getUserId();
      const {ring} = pairings.getDevices();
      if (userId !== null) {
        // Comes first, so that a running sync cannot queue its data after the deletion.
        pairings.change({ring: null});
        await uploads
          .enqueuePairing(userId, {ringId: null, deletesData})
          .catch(error => {
            pairings.change({ring});
            throw error;
          });
      }
    },
    sync() {
      link?.reconnect();
      return enqueueSync({isFull: true});
    },
    monitorHeartRate(listener) {
      const unsubscribe = heartRateEmitter.subscribe(listener);
      link?.reconnect();
      updateLink();
      updateStream();
      return () => {
        unsubscribe();
        updateStream();
        updateLink();
      };
    },
    getHeartRate: () =>
      heartRate && clock.getTimeMs() - heartRate.timeMs < HEART_RATE_TIMEOUT_MS
        ? heartRate.bpm
        : null,
    stop() {
      unsubscribes.forEach(unsubscribe => unsubscribe());
      isStopped = true;
      updateLink();
    },
  };
}
