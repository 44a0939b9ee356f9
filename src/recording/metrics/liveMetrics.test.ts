import {
  createPoint,
  createPoints,
  NO_FIX,
  PROFILE,
} from './__tests__/testPoints';
import {createLiveMetrics} from './liveMetrics';

function getSnapshotAfter(...segments) {
  const liveMetrics = createLiveMetrics(PROFILE);
  for (const points of segments) {
    liveMetrics.startSegment();
    points.forEach(liveMetrics.addPoint);
  }
  return liveMetrics.getSnapshot();
}

it('integrates the reported speed', () => {
  expect(getSnapshotAfter(createPoints(0, 100)).distanceM).toBe(1000);
});

it('derives the speed from positions when none is reported', () => {
  const points = createPoints(0, 100, () => ({speedMs: null}));

  expect(getSnapshotAfter(points).speedMs).toBeCloseTo(10);
});

it('bridges a tunnel with a straight line', () => {
  const points = [createPoint(0), createPoint(120, {northM: 600})];

  expect(getSnapshotAfter(points).distanceM).toBeCloseTo(600);
});

it('adds no distance across a pause', () => {
  expect(
    getSnapshotAfter(createPoints(0, 10), createPoints(500, 510)).distanceM,
  ).toBe(200);
});

it('adds no ascent from altitude noise', () => {
  const points = createPoints(0, 600, timeS => ({altM: 450 + 4 * (timeS % 2)}));

  expect(getSnapshotAfter(points).elevGainM).toBe(0);
});

it('counts the ascent of a climb', () => {
  const points = createPoints(0, 300, timeS => ({
    altM: 450 + Math.min(Math.max(timeS - 60, 0), 100) * 0.5,
  }));

  expect(getSnapshotAfter(points).elevGainM).toBeCloseTo(50);
});

it('estimates 248 W, in zone 4, at 10 m/s on a flat road', () => {
  expect(getSnapshotAfter(createPoints(0, 60))).toMatchObject({
    powerW: expect.closeTo(247.6, 0),
    powerSource: 'estimated',
    powerZoneIndex: 3,
  });
});

it('estimates 213 W at 4 m/s on a 5% climb', () => {
  const points = createPoints(0, 120, timeS => ({
    northM: timeS * 4,
    speedMs: 4,
    altM: 450 + timeS * 0.2,
  }));

  expect(getSnapshotAfter(points).powerW).toBeCloseTo(212.9, 0);
});

it('prefers a power meter to the estimate', () => {
  const points = [
    ...createPoints(0, 60),
    createPoint(60.5, {...NO_FIX, powerW: 180}),
  ];

  expect(getSnapshotAfter(points)).toMatchObject({
    powerW: 180,
    powerSource: 'measured',
  });
});

it('returns to the estimate when the meter is silent for over 5 s', () => {
  const points = [createPoint(0, {powerW: 180}), ...createPoints(1, 6)];

  expect(getSnapshotAfter(points).powerSource).toBe('estimated');
});
