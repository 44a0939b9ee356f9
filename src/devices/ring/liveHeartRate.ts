import type {RingChannel} from './channel';
import {createCommandExchange} from './commands';
import {encodeCommand, OPCODES} from './frames';

const WORKOUT_ACTIONS = {start: 0x01, resume: 0x03, stop: 0x04};
const WORKOUT_RUNNING = 0x01;
const WORKOUT_ENDED = 0x03;
const SPORT_CYCLING = 0x09;
const MEASURE_HEART_RATE = 0x01;

interface StreamMode {
  start: Uint8Array;
  stop: Uint8Array;
  keepAlive: Uint8Array;
  keepAliveIntervalMs: number;
  /** Skips the keep-alive while samples arrive. */
  isSelfSustaining: boolean;
}

function encodeWorkoutAction(action: keyof typeof WORKOUT_ACTIONS): Uint8Array {
  return encodeCommand(
    OPCODES.workoutControl,
    WORKOUT_ACTIONS[action],
    SPORT_CYCLING,
  );
}

const START_MEASUREMENT = encodeCommand(
  OPCODES.startMeasurement,
  MEASURE_HEART_RATE,
  0x01,
);

/** In order of preference: the workout stream, the legacy stream, repeated single measurements. */
const STREAM_MODES: StreamMode[] = [
  {
    start: encodeWorkoutAction('start'),
    stop: encodeWorkoutAction('stop'),
    keepAlive: encodeWorkoutAction('resume'),
    keepAliveIntervalMs: 3000,
    isSelfSustaining: true,
  },
  {
    start: encodeCommand(OPCODES.legacyStream, 0x01),
    stop: encodeCommand(OPCODES.legacyStream, 0x02),
    keepAlive: encodeCommand(OPCODES.legacyStream, 0x03),
    keepAliveIntervalMs: 30_000,
    isSelfSustaining: false,
  },
  {
    start: START_MEASUREMENT,
    stop: encodeCommand(OPCODES.stopMeasurement, MEASURE_HEART_RATE),
    keepAlive: START_MEASUREMENT,
    keepAliveIntervalMs: 3000,
    isSelfSustaining: true,
  },
];

/** Returns the bpm of a stream frame, 0 for one without a reading, and null for other frames. */
export function parseLiveHeartRate(frame: Uint8Array): number | null {
  switch (frame[0]) {
    case OPCODES.workoutSample:
      // A paused workout repeats its last value.
      return frame[2] === WORKOUT_RUNNING ? (frame[5] ?? 0) : null;
    case OPCODES.legacyStream:
      return frame[1] ?? 0;
    case OPCODES.startMeasurement:
      return frame[1] === MEASURE_HEART_RATE && frame[2] === 0
        ? (frame[3] ?? 0)
        : 0;
    default:
      return null;
  }
}

/** Stops a workout that outlived its ride, as it does when the ride ends out of range. */
export function stopOrphanedWorkouts(
  channel: RingChannel,
  isStreaming: () => boolean,
): void {
  channel.onFrame(frame => {
    const isRunning =
      frame[0] === OPCODES.workoutSample && frame[2] === WORKOUT_RUNNING;
    if (isRunning && !isStreaming()) {
      // After a failed write, the next sample causes another.
      channel.send(encodeWorkoutAction('stop')).catch(() => {});
    }
  });
}

/** Streams until the returned function is called, which resolves once the stop is written. */
export function streamHeartRate(
  channel: RingChannel,
  onHeartRate: (bpm: number) => void,
): () => Promise<void> {
  let activeMode: StreamMode | undefined;
  let keepAliveTimer: ReturnType<typeof setInterval> | undefined;
  let hasRecentFrame = false;
  let isStopped = false;

  // A write fails only on a lost connection, after which a new stream starts.
  const send = (frame: Uint8Array) => channel.send(frame).catch(() => {});

  const unsubscribe = channel.onFrame(frame => {
    const bpm = parseLiveHeartRate(frame);
    hasRecentFrame ||= bpm !== null;
    if (bpm) {
      onHeartRate(bpm);
    }
    if (frame[0] === OPCODES.workoutSample && frame[2] === WORKOUT_ENDED) {
      void send(encodeWorkoutAction('start'));
    }
  });

  async function start(): Promise<void> {
    for (const mode of STREAM_MODES) {
      activeMode = mode;
      const isAccepted = await channel
        .request(createCommandExchange(mode.start, () => true))
        .catch(() => false);
      if (isStopped) {
        return;
      }
      if (isAccepted) {
        keepAliveTimer = setInterval(() => {
          if (!mode.isSelfSustaining || !hasRecentFrame) {
            void send(mode.keepAlive);
          }
          hasRecentFrame = false;
        }, mode.keepAliveIntervalMs);
        return;
      }
    }
  }

  void start();
  return async () => {
    isStopped = true;
    clearInterval(keepAliveTimer);
    unsubscribe();
    if (activeMode) {
      await send(activeMode.stop);
    }
  };
}
