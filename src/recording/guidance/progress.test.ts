import {
  CORNER_POSITIONS,
  createFix,
  createPositions,
  ridePositions,
} from './__tests__/testRoutes';
import {INITIAL_PROGRESS, updateProgress} from './progress';
import {createRouteLine} from './routeLine';

const OUT_AND_BACK = createPositions([0, 0], [0, 1500], [0, 0]);
const FIGURE_EIGHT = createPositions(
  [0, 0],
  [600, 600],
  [600, 0],
  [0, 600],
  [0, 0],
);
const HAIRPINS = createPositions([0, 0], [300, 8], [0, 16], [300, 24], [0, 32]);
const TWO_LAPS = [...FIGURE_EIGHT, ...FIGURE_EIGHT.slice(1)];
const SQUARE = createPositions(
  [0, 0],
  [0, 1000],
  [1000, 1000],
  [1000, 0],
  [0, 0],
);

function follow(positions, fixes, initialProgress = INITIAL_PROGRESS) {
  const line = createRouteLine(positions);
  let progress = initialProgress;
  return fixes.map(fix => (progress = updateProgress(line, progress, fix)));
}

function getFixes(...corners) {
  return ridePositions(createPositions(...corners)).map(({fix}) => fix);
}

function onRouteAt(distanceM) {
  return {...INITIAL_PROGRESS, status: 'onRoute', distanceM};
}

describe.each(Object.entries({OUT_AND_BACK, FIGURE_EIGHT, HAIRPINS, TWO_LAPS}))(
  '%s',
  (_, positions) => {
    it.each([1, 2, 3, 4, 5])(
      'tracks the true distance with noise seed %i',
      seed => {
        const samples = ridePositions(positions, seed);

        const history = follow(
          positions,
          samples.map(({fix}) => fix),
        );

        const errorsM = history.map(({distanceM}, index) =>
          Math.abs(distanceM - samples[index].distanceM),
        );
        expect(Math.max(...errorsM)).toBeLessThan(45);
        expect(history.at(-1).status).toBe('arrived');
      },
    );
  },
);

it('does not arrive at the start of a loop', () => {
  expect(follow(SQUARE, [createFix(3, 0)])[0]).toMatchObject({
    status: 'onRoute',
    distanceM: 0,
  });
});

it('does not arrive on the way to the start along the end of a loop', () => {
  expect(
    follow(SQUARE, getFixes([600, 0], [0, 0], [0, 100])).at(-1).distanceM,
  ).toBeCloseTo(100, -2);
});

it('ignores one fix beside the route', () => {
  const fixes = [createFix(80, 500), createFix(0, 508, {timestampMs: 1000})];

  expect(
    follow(CORNER_POSITIONS, fixes, onRouteAt(500)).map(({status}) => status),
  ).toEqual(['onRoute', 'onRoute']);
});

it('is off the route after a missed turn', () => {
  expect(
    follow(CORNER_POSITIONS, getFixes([0, 0], [0, 1120])).at(-1).status,
  ).toBe('offRoute');
});

it('is off the route when it is ridden backwards', () => {
  expect(
    follow(CORNER_POSITIONS, getFixes([0, 800], [0, 600]), onRouteAt(800)).at(
      -1,
    ).status,
  ).toBe('offRoute');
});

it('continues after a 900 m tunnel', () => {
  const [progress] = follow(
    CORNER_POSITIONS,
    [createFix(400, 1000, {headingDeg: 90})],
    onRouteAt(500),
  );

  expect(progress.distanceM).toBeCloseTo(1400, -1);
});

it('does not skip to the return leg after a short ride back', () => {
  const fixes = getFixes([0, 500], [0, 350], [0, 700]);

  const distancesM = follow(OUT_AND_BACK, fixes, onRouteAt(500)).map(
    ({distanceM}) => distanceM,
  );

  expect(Math.max(...distancesM)).toBeCloseTo(700, -2);
});

it('moves to the return leg once the rider has turned for home', () => {
  expect(
    follow(OUT_AND_BACK, getFixes([0, 600], [0, 0]), onRouteAt(600)).at(-1)
      .status,
  ).toBe('arrived');
});
