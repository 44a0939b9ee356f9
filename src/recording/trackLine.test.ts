import {offsetPosition} from '../utils/geo';
import {
  CHUNK_POSITION_COUNT,
  EMPTY_TRACK_LINE,
  extendTrackLine,
  GROUP_CHUNK_COUNT,
} from './trackLine';

const getPosition = (northM: number) =>
  offsetPosition({lat: 47, lon: 9}, 0, northM);

function createLine(positionCount: number) {
  return Array.from({length: positionCount}, (_, index) =>
    getPosition(index * 10),
  ).reduce(extendTrackLine, EMPTY_TRACK_LINE);
}

it('starts each chunk at the last position of the previous one', () => {
  const {recentChunks, openChunk} = createLine(CHUNK_POSITION_COUNT + 1);

  expect(openChunk[0]).toBe(recentChunks[0]!.at(-1));
});

it('keeps the identity of the parts that a position does not change', () => {
  const line = createLine(CHUNK_POSITION_COUNT * (GROUP_CHUNK_COUNT + 1));

  const extendedLine = extendTrackLine(line, getPosition(-10));

  expect(line.groups).toHaveLength(1);
  expect(extendedLine.groups).toBe(line.groups);
  expect(extendedLine.recentChunks).toBe(line.recentChunks);
});

it('skips a position within 3 m of the last one', () => {
  const line = createLine(1);

  expect(extendTrackLine(line, getPosition(2))).toBe(line);
});
