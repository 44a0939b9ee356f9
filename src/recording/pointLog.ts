import type {FileSystem} from '../platform/files';
import {createTaskQueue} from '../utils/taskQueue';
import type {RideEvent, RiderProfile, TrackPoint} from './metrics/types';
import type {RideWorkout} from './workout/types';

const FORMAT_VERSION = 1;
const LOG_EXTENSION = '.jsonl';

/** What the rider chose before Start. It is logged, so it survives a restart of the app. */
export interface RideOptions {
  workoutId?: string;
  workout?: RideWorkout;
}

export interface RideHeader {
  id: string;
  userId: string;
  startMs: number;
  profile: RiderProfile;
  options: RideOptions;
}

export type LogEntry =
  | {kind: 'point'; point: TrackPoint}
  | {kind: 'event'; event: RideEvent}
  /** The next position is not connected to the previous one. */
  | {kind: 'positionJump'}
  | {kind: 'stop'};

export interface RideLog {
  header: RideHeader;
  entries: LogEntry[];
  /** The sequence number of the next line to write. */
  nextSequence: number;
}

export interface LogWriter {
  append(entry: LogEntry): void;
  /** Rejects if the write fails; the next call writes those entries again. */
  flush(): Promise<void>;
}

type LogRecord =
  LogEntry | {kind: 'header'; version: number; header: RideHeader};
type LogLine = [sequence: number, record: LogRecord];

function getLogDirectory(files: FileSystem): string {
  return `${files.documentDirectory}/rides/recording`;
}

function getLogPath(files: FileSystem, rideId: string): string {
  return `${getLogDirectory(files)}/${rideId}${LOG_EXTENSION}`;
}

function getFinalPointsPath(files: FileSystem, rideId: string): string {
  return `${files.documentDirectory}/rides/finished/${rideId}.json`;
}

/** A `nextSequence` of 0 starts a new log; `RideLog.nextSequence` continues one. */
export function createLogWriter(
  files: FileSystem,
  header: RideHeader,
  nextSequence = 0,
): LogWriter {
  const pendingLines: string[] = [];
  let sequence = nextSequence;
  const enqueueTask = createTaskQueue();

  function append(record: LogRecord) {
    // The newline comes first, so that a torn line never absorbs the next one.
    pendingLines.push(`\n${JSON.stringify([sequence++, record])}`);
  }

  async function writePendingLines() {
    const lineCount = pendingLines.length;
    if (lineCount > 0) {
      const text = pendingLines.join('');
      await files.appendText(getLogPath(files, header.id), text);
      pendingLines.splice(0, lineCount);
    }
  }

  if (sequence === 0) {
    append({kind: 'header', version: FORMAT_VERSION, header});
  }

  return {
    append,
    flush: () => enqueueTask(writePendingLines),
  };
}

/** Returns null for a line that a crash or a full disk left incomplete. */
function parseLine(line: string): LogLine | null {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Returns null for a log without a complete header in this format version. */
function parseLog(text: string): RideLog | null {
  let header: RideHeader | null = null;
  let nextSequence = 0;
  const entries: LogEntry[] = [];
  for (const line of text.split('\n')) {
    const logLine = parseLine(line);
    // Retrying a partial write repeats lines.
    if (logLine === null || logLine[0] < nextSequence) {
      continue;
    }
    const [sequence, record] = logLine;
    nextSequence = sequence + 1;
    if (record.kind !== 'header') {
      entries.push(record);
    } else if (record.version === FORMAT_VERSION) {
      header = record.header;
    }
  }
  return header && {header, entries, nextSequence};
}

/** Returns the logs of `userId`'s rides that have not reached the upload queue. */
export async function readOpenLogs(
  files: FileSystem,
  userId: string,
): Promise<RideLog[]> {
  const directory = getLogDirectory(files);
  const names = await files.listDirectory(directory);
  const logs = await Promise.all(
    names
      .filter(name => name.endsWith(LOG_EXTENSION))
      // An unreadable log stays on disk for the next launch and must not hide the others.
      .map(name =>
        files.readText(`${directory}/${name}`).then(parseLog, () => null),
      ),
  );
  return logs.flatMap(log => (log?.header.userId === userId ? [log] : []));
}

/** Removes the append-only log and keeps the final points. */
export function closeLog(files: FileSystem, rideId: string): Promise<void> {
  return files.remove(getLogPath(files, rideId));
}

export async function writeFinalPoints(
  files: FileSystem,
  rideId: string,
  points: TrackPoint[],
): Promise<void> {
  const path = getFinalPointsPath(files, rideId);
  const text = JSON.stringify({version: FORMAT_VERSION, points});
  // The upload queue may be reading `path` when a recovered ride is saved again.
  await files.writeText(`${path}.tmp`, text);
  await files.move(`${path}.tmp`, path);
}

/** Returns a finished ride's points in time order, with the power calculated at Stop. */
export async function readFinalPoints(
  files: FileSystem,
  rideId: string,
): Promise<TrackPoint[]> {
  const text = await files.readText(getFinalPointsPath(files, rideId));
  return JSON.parse(text).points;
}

/** Removes every file of the ride. */
export async function deleteRideLog(
  files: FileSystem,
  rideId: string,
): Promise<void> {
  await closeLog(files, rideId);
  await files.remove(getFinalPointsPath(files, rideId));
}
