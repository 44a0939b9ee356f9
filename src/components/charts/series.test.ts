import {findNearestIndex, getDomain} from './series';

describe('getDomain', () => {
  it.each([
    [
      [3, null, -2],
      [-2, 3],
    ],
    [
      [5, 5],
      [4, 6],
    ],
    [[0], [0, 1]],
    [[null], [0, 1]],
  ])('of %j is %j', (values, expectedDomain) => {
    expect(getDomain(values)).toEqual(expectedDomain);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-5, 0],
    [14, 1],
    [16, 2],
    [99, 2],
  ])('of %i is %i', (target, expectedIndex) => {
    expect(findNearestIndex([0, 10, 20], target)).toBe(expectedIndex);
  });
});
