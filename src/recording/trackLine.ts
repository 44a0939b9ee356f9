import type {LatLon} from '../platform/map';
import {calculateDistanceM} from '../utils/geo';

export const CHUNK_POSITION_COUNT = 120;
/** Shorter steps are GPS noise at map scale. */
const MIN_STEP_M = 3;

/**
 * The ridden line. A fix replaces only `openChunk`, whose length is bounded,
 * so the cost of drawing it does not grow with the ride.
 */
export interface TrackLine {
  sealedChunks: readonly (readonly LatLon[])[];
  openChunk: readonly LatLon[];
}

export const EMPTY_TRACK_LINE: TrackLine = {sealedChunks: [], openChunk: []};

export function extendTrackLine(line: TrackLine, position: LatLon): TrackLine {
  const lastPosition = line.openChunk.at(-1);
  if (lastPosition && calculateDistanceM(lastPosition, position) < MIN_STEP_M) {
    return line;
  }
  const openChunk = [...line.openChunk, position];
  return openChunk.length < CHUNK_POSITION_COUNT
    ? {sealedChunks: line.sealedChunks, openChunk}
    : {sealedChunks: [...line.sealedChunks, openChunk], openChunk: [position]};
}

/** Leaves a gap between the last position and the next. */
export function breakTrackLine({sealedChunks, openChunk}: TrackLine): TrackLine {
  return {
    sealedChunks:
      openChunk.length > 1 ? [...sealedChunks, openChunk] : sealedChunks,
    openChunk: [],
  };
}
