import type {FakeNetwork} from '../../fakes/network';
import {PREVIEW_PATH} from '../paths';

/** Bundled assets and Vite's own connection stay available offline. */
function isServerUrl(url: string | URL): boolean {
  const {host, pathname} = new URL(url, location.href);
  return host === location.host && !pathname.startsWith(PREVIEW_PATH);
}

/** Fails new and in-flight requests and sockets to the server while `network` is offline. */
export function installNetworkGate(network: FakeNetwork): void {
  const browserFetch = window.fetch.bind(window);

  window.fetch = async (input, init) => {
    const request = new Request(input, init);
    if (!isServerUrl(request.url)) {
      return browserFetch(request);
    }
    const controller = new AbortController();
    const unsubscribe = network.subscribe(isOnline => {
      if (!isOnline) {
        controller.abort(new TypeError('Network request failed'));
      }
    });
    const signal = AbortSignal.any([request.signal, controller.signal]);
    return browserFetch(request, {signal}).finally(unsubscribe);
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (isServerUrl(url)) {
        const unsubscribe = network.subscribe(isOnline => {
          if (!isOnline) {
            this.close();
          }
        });
        this.addEventListener('close', unsubscribe);
      }
    }
  };
}
