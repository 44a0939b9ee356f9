import {CORNER_ROUTE} from './__tests__/testRoutes';
import {getTurnCue, INITIAL_CUE_STATE} from './cues';
import {formatTurnDistance} from './turnDistance';

function getCueTexts(turns, distancesM, units = 'metric') {
  let state = INITIAL_CUE_STATE;
  return distancesM.flatMap(distanceM => {
    const cue = getTurnCue(turns, state, {distanceM, speedMs: 8, units});
    state = cue.state;
    return cue.text ?? [];
  });
}

it('speaks a turn once in advance and once just before it', () => {
  expect(
    getCueTexts(CORNER_ROUTE.turns, [0, 700, 800, 810, 960, 970, 1010]),
  ).toEqual([
    'Head north',
    'In 200 metres, turn right onto Main Street',
    'Turn right onto Main Street',
  ]);
});

it('speaks feet to a rider with imperial units', () => {
  expect(getCueTexts(CORNER_ROUTE.turns, [0, 800], 'imperial')[1]).toBe(
    'In 650 feet, turn right onto Main Street',
  );
});

it('joins turns that follow each other closely', () => {
  const turns = [
    {distanceM: 20, maneuver: 'left', instruction: 'Turn left'},
    {distanceM: 35, maneuver: 'right', instruction: 'Turn right'},
  ];

  expect(getCueTexts(turns, [0])).toEqual(['Turn left, then turn right']);
});

it('does not speak turns that were skipped', () => {
  expect(getCueTexts(CORNER_ROUTE.turns, [1400])).toEqual([]);
});

it.each([
  [124, 'metric', '120 m'],
  [997, 'metric', '1.0 km'],
  [122, 'imperial', '400 ft'],
  [805, 'imperial', '0.5 mi'],
])('shows %i m in %s units as %s', (distanceM, units, expected) => {
  expect(formatTurnDistance(distanceM, units)).toBe(expected);
});
