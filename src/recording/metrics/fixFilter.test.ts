import {createPoint, createPoints} from './__tests__/testPoints';
import {createFixFilter} from './fixFilter';

function filterFixes(fixes) {
  return fixes.map(createFixFilter());
}

it.each([
  ['an accuracy of 50 m', {accuracyM: 50}, 'accepted'],
  ['an accuracy of 51 m', {accuracyM: 51}, 'rejected'],
  ['a step of 27 m at 10 m/s', {northM: 27}, 'accepted'],
  ['a step of 29 m at 10 m/s', {northM: 29}, 'rejected'],
  ['an altitude step of 8 m', {altM: 458}, 'accepted'],
  ['an altitude step of 9 m', {altM: 459}, 'rejected'],
  ['a speed step of 4 m/s', {speedMs: 14}, 'accepted'],
  ['a speed step of 5 m/s', {speedMs: 15}, 'rejected'],
  ['no altitude or speed', {altM: null, speedMs: null}, 'accepted'],
])('judges a fix after 1 s with %s', (_, fields, expectedVerdict) => {
  expect(filterFixes([createPoint(0), createPoint(1, fields)])[1]).toBe(
    expectedVerdict,
  );
});

it('rejects a first fix at 0,0', () => {
  expect(filterFixes([createPoint(0, {lat: 0, lon: 0})])).toEqual(['rejected']);
});

it('rejects a fix that is not newer than the last one', () => {
  expect(filterFixes([createPoint(0), createPoint(0)])[1]).toBe('rejected');
});

it('starts a segment after 5 rejections', () => {
  const distantFixes = createPoints(1, 7, timeS => ({
    northM: 5000 + timeS * 10,
  }));

  expect(filterFixes([createPoint(0), ...distantFixes]).slice(5)).toEqual([
    'rejected',
    'newSegment',
    'accepted',
  ]);
});

it('does not start a segment after inaccurate fixes', () => {
  const inaccurateFixes = createPoints(1, 10, () => ({accuracyM: 80}));

  expect(
    filterFixes([createPoint(0), ...inaccurateFixes, createPoint(11)]).at(-1),
  ).toBe('accepted');
});
