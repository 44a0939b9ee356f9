import fc from 'fast-check';
import {createPoint, createPoints, PROFILE} from './__tests__/testPoints';
import {calculateRide} from './calculateRide';

function calculate(points, events = []) {
  return calculateRide({
    points,
    events,
    profile: PROFILE,
    altitudeSource: 'gps',
  });
}

it('labels a ride without a meter as estimated', () => {
  expect(calculate(createPoints(0, 60)).powerSource).toBe('estimated');
});

it('labels a ride as measured despite a short meter dropout', () => {
  const points = createPoints(0, 300, timeS => ({
    powerW: timeS < 240 ? 180 : null,
  }));

  expect(calculate(points).powerSource).toBe('measured');
});

it('fills a short meter dropout from its neighbors', () => {
  const points = createPoints(0, 3, timeS => ({
    powerW: [100, null, 200, 200][timeS],
  }));

  expect(Array.from(calculate(points).pointPowerW)).toEqual([
    100, 150, 200, 200,
  ]);
});

it('splits the route at a pause', () => {
  const {routeSegments} = calculate([
    ...createPoints(0, 9),
    ...createPoints(100, 104),
  ]);

  expect(routeSegments.map(positions => positions.length)).toEqual([10, 5]);
});

describe('for any points and events', () => {
  const optionalValue = (min, max) =>
    fc.option(fc.double({min, max, noNaN: true}));
  const pointLists = fc
    .uniqueArray(
      fc.record({
        timeS: fc.nat(300),
        northM: fc.nat(300),
        altM: optionalValue(400, 430),
        speedMs: optionalValue(0, 25),
        hr: optionalValue(40, 210),
        powerW: fc.option(fc.nat(1500), {freq: 2}),
      }),
      {selector: ({timeS}) => timeS, maxLength: 60, size: 'max'},
    )
    .map(rows =>
      rows
        .sort((first, second) => first.timeS - second.timeS)
        .map(({timeS, ...fields}) => createPoint(timeS, fields)),
    );
  const eventLists = fc.array(
    fc.record({
      type: fc.constantFrom('pause', 'resume', 'lap'),
      timestampMs: fc.nat(300).map(timeS => createPoint(timeS).timestampMs),
    }),
  );

  function assertProperty(check) {
    fc.assert(fc.property(pointLists, eventLists, check), {seed: 1});
  }

  it('returns finite, non-negative totals', () => {
    assertProperty((points, events) =>
      Object.values(calculate(points, events).metrics)
        .filter(value => typeof value === 'number')
        .every(value => Number.isFinite(value) && value >= 0),
    );
  });

  it('assigns each second to one power zone', () => {
    assertProperty((points, events) => {
      const {zoneSecondsPower, durationS} = calculate(points, events).metrics;

      expect(zoneSecondsPower.reduce((sum, seconds) => sum + seconds)).toBe(
        durationS,
      );
    });
  });

  it('gives the same metrics for the points as uploaded', () => {
    assertProperty((points, events) => {
      const {metrics, pointPowerW} = calculate(points, events);
      const uploadedPoints = points.map((point, index) => ({
        ...point,
        powerW: pointPowerW[index],
      }));

      expect(calculate(uploadedPoints, events).metrics).toEqual(metrics);
    });
  });
});
