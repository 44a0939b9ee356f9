import contract from '../../../contracts/ride-metrics.json';
import {calculateRide} from './calculateRide';

function getFieldValue(field, index) {
  if (Array.isArray(field)) {
    return field[index];
  }
  return typeof field === 'object'
    ? field.start + index * field.step
    : (field ?? null);
}

function expandRun(run) {
  return Array.from({length: run.count}, (_, index) => ({
    timestampMs: getFieldValue(run.timeS, index) * 1000,
    ...Object.fromEntries(
      ['lat', 'lon', 'altM', 'speedMs', 'hr', 'cadence', 'powerW'].map(name => [
        name,
        getFieldValue(run[name], index),
      ]),
    ),
  }));
}

function calculate({runs, events}, altitudeSource) {
  return calculateRide({
    points: runs.flatMap(expandRun),
    events: events.map(({type, timeS}) => ({type, timestampMs: timeS * 1000})),
    profile: contract.profile,
    altitudeSource,
  });
}

function approximate(expected, relativeTolerance) {
  if (typeof expected === 'number') {
    const tolerance = Math.max(Math.abs(expected) * relativeTolerance, 1e-6);
    // closeTo accepts a difference below 10 ** -precision / 2.
    return expect.closeTo(expected, -Math.log10(2 * tolerance));
  }
  if (Array.isArray(expected)) {
    return expected.map(value => approximate(value, relativeTolerance));
  }
  return (
    expected &&
    Object.fromEntries(
      Object.entries(expected).map(([name, value]) => [
        name,
        approximate(value, relativeTolerance),
      ]),
    )
  );
}

describe('hand calculations', () => {
  it.each(contract.cases.map(ride => [ride.name, ride]))('%s', (_, ride) => {
    const {metrics} = calculate(ride, ride.altitudeSource);

    expect(metrics).toMatchObject(
      approximate(ride.expected, ride.relativeTolerance),
    );
  });
});

describe.each(contract.crossCheck.uploads)(
  'a noisy ride with $altitudeSource altitude',
  upload => {
    it("has the server's power estimate at each point", () => {
      const {pointPowerW} = calculate(
        contract.crossCheck,
        upload.altitudeSource,
      );

      expect(Array.from(pointPowerW)).toEqual(upload.powerW);
    });

    it("has the server's metrics", () => {
      const {metrics} = calculate(contract.crossCheck, upload.altitudeSource);

      expect(metrics).toEqual(approximate(upload.expected, 1e-6));
    });
  },
);
