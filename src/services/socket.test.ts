import {QueryClient} from '@tanstack/react-query';
import {EventEmitter} from 'events';
import {io} from 'socket.io-client';
import {startLiveUpdates} from './socket';

jest.mock('socket.io-client', () => ({io: jest.fn()}));

function setUp() {
  const socket = Object.assign(new EventEmitter(), {disconnect: jest.fn()});
  (io as jest.Mock).mockReset().mockReturnValue(socket);
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  queryClient.setQueryData(['rides', 'list'], []);
  queryClient.setQueryData(['user'], {});
  const sessionEvents = new EventEmitter();
  let token: string | null = 'first';
  startLiveUpdates({
    apiBaseUrl: 'https://api.test',
    queryClient,
    session: {
      getState: () => ({token}),
      subscribe(listener) {
        sessionEvents.on('change', listener);
        return () => {};
      },
    },
  });
  return {
    socket,
    getInvalidatedKeys: () =>
      queryClient
        .getQueryCache()
        .getAll()
        .filter(query => query.state.isInvalidated)
        .map(query => query.queryKey),
    setToken(newToken: string | null) {
      token = newToken;
      sessionEvents.emit('change');
    },
  };
}

it('invalidates the queries of the named resources', () => {
  const {socket, getInvalidatedKeys} = setUp();

  socket.emit('invalidate', {resources: ['rides']});

  expect(getInvalidatedKeys()).toEqual([['rides', 'list']]);
});

it('invalidates every query after connecting', () => {
  const {socket, getInvalidatedKeys} = setUp();

  socket.emit('connect');

  expect(getInvalidatedKeys()).toEqual([['rides', 'list'], ['user']]);
});

it('disconnects on sign-out', () => {
  const {socket, setToken} = setUp();

  setToken(null);

  expect(socket.disconnect).toHaveBeenCalled();
});

it('connects with the token of the next sign-in', () => {
  const {setToken} = setUp();

  setToken('second');

  expect(io).toHaveBeenLastCalledWith(
    'https://api.test',
    expect.objectContaining({auth: {token: 'second'}}),
  );
});
