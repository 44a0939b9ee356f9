import {
  createPlannerState,
  getRouteWaypoints,
  reducePlanner,
} from './plannerState';
import {findTappedMarker} from './waypointOverlay';

const [A, B, C, D] = [1, 2, 3, 4].map(lon => ({lat: 0, lon}));

function applyActions(waypoints, ...actions) {
  return getRouteWaypoints(
    actions.reduce(reducePlanner, createPlannerState(waypoints)).plan,
  );
}

it('appends a tapped position', () => {
  expect(applyActions([A], {type: 'place', position: B})).toEqual([A, B]);
});

it('moves the selected waypoint', () => {
  expect(
    applyActions(
      [A, B, C],
      {type: 'select', index: 1},
      {type: 'place', position: D},
    ),
  ).toEqual([A, D, C]);
});

it('removes the selected waypoint', () => {
  expect(
    applyActions(
      [A, B, C],
      {type: 'select', index: 1},
      {type: 'removeSelected'},
    ),
  ).toEqual([A, C]);
});

it('keeps a loop closed when a waypoint is added', () => {
  expect(
    applyActions([A, B], {type: 'toggleLoop'}, {type: 'place', position: C}),
  ).toEqual([A, B, C, A]);
});

it('keeps the start of a reversed loop', () => {
  expect(applyActions([A, B, C, A], {type: 'reverse'})).toEqual([A, C, B, A]);
});

it('undoes one change at a time', () => {
  expect(
    applyActions(
      [A, B],
      {type: 'reverse'},
      {type: 'replace', waypoints: []},
      {type: 'undo'},
    ),
  ).toEqual([B, A]);
});

// At zoom 10, one point is 360 / (512 × 1024) = 0.000687° of longitude, so 22 points are 0.0151°.
it.each([
  [2.014, 1],
  [2.016, null],
])('resolves a tap at longitude %f to marker %s', (lon, expectedIndex) => {
  expect(findTappedMarker([A, B], {lat: 0, lon}, 10)).toBe(expectedIndex);
});
