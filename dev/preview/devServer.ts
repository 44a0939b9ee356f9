import {createServer, type ViteDevServer} from 'vite';
import type {BackendUrls} from '../stack/backend';
import {createServerConfig, createViteConfig} from './viteConfig';

/** Creates the live-reloading preview. The caller starts and closes it. */
export async function createPreviewServer(
  port: number,
  urls: BackendUrls,
): Promise<ViteDevServer> {
  const ownListeners = process.listeners('SIGTERM');
  const server = await createServer({
    ...createViteConfig('development'),
    server: createServerConfig(port, urls),
  });
  // Vite's SIGTERM listener would exit before the caller has stopped the backend.
  process.removeAllListeners('SIGTERM');
  ownListeners.forEach(listener => process.on('SIGTERM', listener));
  return server;
}
