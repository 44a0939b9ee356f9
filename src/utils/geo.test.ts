import {
  calculateBearingDeg,
  calculateBounds,
  calculateCumulativeDistancesM,
  calculateDistanceM,
  calculateOffsetM,
  decodePolyline,
} from './geo';

const ORIGIN = {lat: 0, lon: 0};

it('measures one degree of latitude as 111,195 m', () => {
  expect(calculateDistanceM(ORIGIN, {lat: 1, lon: 0})).toBeCloseTo(111_195, 0);
});

it('accumulates distance along a line', () => {
  const distancesM = calculateCumulativeDistancesM([
    ORIGIN,
    {lat: 0.01, lon: 0},
    ORIGIN,
  ]);

  expect(distancesM.map(Math.round)).toEqual([0, 1112, 2224]);
});

it('takes the short way across the antimeridian', () => {
  const {eastM} = calculateOffsetM(
    {lat: 0, lon: 179.995},
    {lat: 0, lon: -179.995},
  );

  expect(eastM).toBeCloseTo(1112, 0);
});

it('gives west a bearing of 270°', () => {
  expect(calculateBearingDeg(ORIGIN, {lat: 0, lon: -1})).toBeCloseTo(270);
});

it('orders bounds west, south, east, north', () => {
  expect(
    calculateBounds([
      {lat: 48, lon: 9},
      {lat: 47, lon: 10},
    ]),
  ).toEqual([9, 47, 10, 48]);
});

it('decodes the example of the polyline specification', () => {
  expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
    {lat: 38.5, lon: -120.2},
    {lat: 40.7, lon: -120.95},
  ]);
});
