import type {LatLon} from '../platform/map';
import {calculateDistanceM} from '../utils/geo';

export const CHUNK_POSITION_COUNT = 120;
export const GROUP_CHUNK_COUNT = 30;
/** Shorter steps are GPS noise at map scale. */
const MIN_STEP_M = 3;

type Chunk = readonly LatLon[];

/**
 * The ridden line in parts of bounded size. A part keeps its identity until
 * it changes, so the cost of redrawing does not grow with the ride.
 */
export interface TrackLine {
  /** A group never changes. At 1 Hz, one is added about every hour. */
  groups: readonly (readonly Chunk[])[];
  /** The complete chunks since the last group. */
  recentChunks: readonly Chunk[];
  /** The only part that a typical fix changes. */
  openChunk: Chunk;
}

export const EMPTY_TRACK_LINE: TrackLine = {
  groups: [],
  recentChunks: [],
  openChunk: [],
};

export function extendTrackLine(line: TrackLine, position: LatLon): TrackLine {
  const lastPosition = line.openChunk.at(-1);
  if (lastPosition && calculateDistanceM(lastPosition, position) < MIN_STEP_M) {
    return line;
  }
  const extendedLine = {...line, openChunk: [...line.openChunk, position]};
  return extendedLine.openChunk.length < CHUNK_POSITION_COUNT
    ? extendedLine
    : {...breakTrackLine(extendedLine), openChunk: [position]};
}

/** Leaves a gap between the last position and the next. */
export function breakTrackLine(line: TrackLine): TrackLine {
  if (line.openChunk.length < 2) {
    return {...line, openChunk: []};
  }
  const recentChunks = [...line.recentChunks, line.openChunk];
  return recentChunks.length < GROUP_CHUNK_COUNT
    ? {groups: line.groups, recentChunks, openChunk: []}
    : {groups: [...line.groups, recentChunks], recentChunks: [], openChunk: []};
}
