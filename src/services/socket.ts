import type {QueryClient} from '@tanstack/react-query';
import {io, type Socket} from 'socket.io-client';
import type {Unsubscribe} from '../platform/types';

const RECONNECT_DELAY_MS = 5000;

interface ServerEvents {
  /** Each resource is the first element of a query key. */
  invalidate(event: {resources: string[]; id?: string}): void;
}

interface LiveUpdateDependencies {
  apiBaseUrl: string;
  queryClient: QueryClient;
  session: {
    getState(): {token: string | null};
    subscribe(listener: () => void): Unsubscribe;
  };
}

/** Returns a function that closes the socket. */
function connectSocket(
  apiBaseUrl: string,
  token: string,
  queryClient: QueryClient,
): Unsubscribe {
  // Long polling would need sticky sessions on the server's load balancer.
  const socket: Socket<ServerEvents> = io(apiBaseUrl, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
  });
  socket.on('invalidate', ({resources}) => {
    for (const resource of resources) {
      void queryClient.invalidateQueries({queryKey: [resource]});
    }
  });
  // Events sent while disconnected are lost, including those before the first connection.
  socket.on('connect', () => void queryClient.invalidateQueries());
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect_error', ({message}) => {
    // socket.io-client reconnects after a network error, but not after the server's refusal.
    if (message === 'unavailable') {
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  });
  return () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}

/** Keeps one Socket.IO connection open while a user is signed in, and refetches what it names. */
export function startLiveUpdates({
  apiBaseUrl,
  queryClient,
  session,
}: LiveUpdateDependencies): Unsubscribe {
  let closeSocket: Unsubscribe | null = null;
  let socketToken: string | null = null;

  function updateConnection(): void {
    const {token} = session.getState();
    if (token !== socketToken) {
      closeSocket?.();
      socketToken = token;
      closeSocket =
        token === null ? null : connectSocket(apiBaseUrl, token, queryClient);
    }
  }

  const unsubscribeSession = session.subscribe(updateConnection);
  updateConnection();
  return () => {
    unsubscribeSession();
    closeSocket?.();
  };
}
