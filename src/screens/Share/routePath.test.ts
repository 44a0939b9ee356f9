import {offsetPosition} from '../../utils/geo';
import {fitLines, formatPath} from './routePath';

const START = {lat: 47.14, lon: 9.52};
const LINE = [START, offsetPosition(START, 200, 1000)];

it('draws north up in a square', () => {
  const [points] = fitLines([LINE], {width: 120, height: 120}, 10);

  expect(formatPath(points!)).toBe('M50.0 110.0L70.0 10.0');
});

it('turns a tall route clockwise to fill a wide area', () => {
  const [points] = fitLines([LINE], {width: 320, height: 120}, 10);

  expect(formatPath(points!)).toBe('M10.0 30.0L310.0 90.0');
});
