import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';

type RequestFilter = (request: string) => boolean;

export interface TcpProxy {
  /** The target's URL with the proxy's address. */
  url: string;
  /** Resolves once a client sends matching bytes. That connection then forwards nothing more. */
  holdRequest(pattern: RegExp): Promise<void>;
  /** Forwards each matching request, and closes its connection when the response arrives. */
  dropResponses(filter: RequestFilter): void;
  closeConnections(): void;
  /** While unavailable, the proxy closes every connection. */
  setAvailable(isAvailable: boolean): void;
  stop(): Promise<void>;
}

export async function startProxy(
  targetUrl: string,
  defaultPort?: number,
): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const clients = new Set<Socket>();
  let isAvailable = true;
  let hold: {pattern: RegExp; resolve(): void} | null = null;
  let shouldDropResponse: RequestFilter = () => false;

  function forwardConnection(client: Socket): void {
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || defaultPort),
      noDelay: true,
    });
    let isHeld = false;
    let isResponseDropped = false;
    clients.add(client);
    client.on('data', chunk => {
      const request = chunk.toString('latin1');
      if (hold?.pattern.test(request)) {
        isHeld = true;
        hold.resolve();
        hold = null;
      }
      isResponseDropped ||= shouldDropResponse(request);
      if (!isHeld) {
        upstream.write(chunk);
      }
    });
    upstream.on('data', chunk =>
      isResponseDropped ? client.destroy() : client.write(chunk),
    );
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
    upstream.on('close', () => client.end());
    // Each error is followed by a `close` event.
    client.on('error', () => undefined);
    upstream.on('error', () => undefined);
  }

  function closeConnections(): void {
    clients.forEach(client => client.destroy());
  }

  const server = createServer({noDelay: true}, client =>
    isAvailable ? forwardConnection(client) : client.destroy(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href.replace(/\/$/, ''),
    holdRequest: pattern => new Promise(resolve => (hold = {pattern, resolve})),
    dropResponses(filter) {
      shouldDropResponse = filter;
    },
    closeConnections,
    setAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
      if (!isAvailable) {
        closeConnections();
      }
    },
    async stop() {
      server.close();
      closeConnections();
      await once(server, 'close');
    },
  };
}
