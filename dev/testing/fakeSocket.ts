import {EventEmitter} from 'node:events';

const openSockets = new Set<EventEmitter>();

/** Replaces socket.io-client's `io` in Jest, so that no test opens a connection. */
export function io(): EventEmitter & {disconnect(): void} {
  const socket = new EventEmitter();
  openSockets.add(socket);
  return Object.assign(socket, {
    disconnect: () => void openSockets.delete(socket),
  });
}

/** Delivers a server event, such as `invalidate`, to every open socket. */
export function emitServerEvent(name: string, payload?: unknown): void {
  openSockets.forEach(socket => socket.emit(name, payload));
}
