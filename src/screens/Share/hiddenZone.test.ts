import contract from '../../../contracts/hidden-zone.json';
import {calculateDistanceM, offsetPosition} from '../../utils/geo';
import {createElevationProfile} from './card/profile';
import {clipSegments, createVisibilityFilter} from './hiddenZone';

const HOME = {lat: 47.14, lon: 9.52};
const ZONE = {eastM: 120, northM: -160, radiusM: 500};
const CENTER = offsetPosition(HOME, 120, -160);

it.each(contract.cases)('contract: $name', ({zone, positions, isHidden}) => {
  const line = positions.map(([lat, lon]) => ({lat: lat!, lon: lon!}));

  const isVisible = createVisibilityFilter([line], zone);

  expect(line.map(position => !isVisible(position))).toEqual(isHidden);
});

describe('a figure of eight that passes home between two distant vertices', () => {
  const segments = [
    [
      HOME,
      offsetPosition(HOME, 2000, 0),
      offsetPosition(HOME, 2000, 2000),
      offsetPosition(HOME, -2000, -2000),
      offsetPosition(HOME, -2000, 0),
      HOME,
    ],
  ];
  const lines = clipSegments(segments, createVisibilityFilter(segments, ZONE));

  it('is cut in two', () => {
    expect(lines).toHaveLength(2);
  });

  it('is drawn up to the hidden circle and not into it', () => {
    const nearestM = Math.min(
      ...lines.flat().map(position => calculateDistanceM(CENTER, position)),
    );

    expect(nearestM).toBeGreaterThan(499.9);
    expect(nearestM).toBeLessThan(520);
  });
});

describe('elevation profile of a level ride of 3 km', () => {
  function createProfile(homeAltM: number) {
    const samples = Array.from({length: 31}, (_, index) => ({
      ...offsetPosition(HOME, 0, index * 100),
      altM: index < 3 ? homeAltM : 450,
      powerW: null,
    }));
    return createElevationProfile(
      samples,
      createVisibilityFilter([samples], ZONE),
    );
  }

  it('leaves out a hill in the hidden circle', () => {
    expect(new Set(createProfile(600).map(({y}) => y))).toEqual(new Set([0]));
  });

  it('gives the hidden parts no width', () => {
    const profile = createProfile(450);

    expect([profile[0]?.x, profile.at(-1)?.x]).toEqual([0, 1]);
  });
});
