import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createEmitter} from '../utils/emitter';
import {createRouteFiles} from './routeFiles';

const VERSION = {id: 'route-1', updatedAt: '2027-01-01T00:00:00Z'};

function createHarness() {
  const sessionEmitter = createEmitter();
  const fetchRoute = jest.fn(async id => ({id, name: 'Rhine loop'}));
  const routeFiles = createRouteFiles({
    files: createFakePlatform().files,
    session: {
      getState: () => ({status: 'signedOut'}),
      subscribe: sessionEmitter.subscribe,
    },
    fetchRoute,
  });
  return {routeFiles, fetchRoute, signOut: sessionEmitter.emit};
}

it('stores every listed route', async () => {
  const {routeFiles} = createHarness();

  await routeFiles.sync(
    Array.from({length: 120}, (_, index) => ({
      ...VERSION,
      id: `route-${index}`,
    })),
  );

  expect(await routeFiles.read('route-119')).toMatchObject({id: 'route-119'});
});

it('downloads an unchanged route once', async () => {
  const {routeFiles, fetchRoute} = createHarness();

  await Promise.all([routeFiles.sync([VERSION]), routeFiles.sync([VERSION])]);

  expect(fetchRoute).toHaveBeenCalledTimes(1);
});

it('replaces a changed route', async () => {
  const {routeFiles, fetchRoute} = createHarness();
  await routeFiles.sync([VERSION]);
  fetchRoute.mockResolvedValue({name: 'Renamed'});

  await routeFiles.sync([{...VERSION, updatedAt: '2027-01-02T00:00:00Z'}]);

  expect(await routeFiles.read('route-1')).toEqual({name: 'Renamed'});
});

it('repeats a failed download in the next sync', async () => {
  const {routeFiles, fetchRoute} = createHarness();
  fetchRoute.mockRejectedValueOnce(new Error('Connection lost'));
  await routeFiles.sync([VERSION]);

  await routeFiles.sync([VERSION]);

  expect(await routeFiles.read('route-1')).toMatchObject({name: 'Rhine loop'});
});

it('removes the routes at sign-out', async () => {
  const {routeFiles, signOut} = createHarness();
  await routeFiles.sync([VERSION]);

  signOut();
  await new Promise(resolve => setImmediate(resolve));

  expect(await routeFiles.read('route-1')).toBeNull();
});
