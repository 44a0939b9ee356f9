import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, preview} from 'vite';
import {
  createServerConfig,
  createViteConfig,
} from '../../dev/preview/viteConfig';
import {findFreePort} from '../../dev/stack/ports';
import {startTestBackend} from './testBackend';

/** Serves a production build of the preview on a new backend, unless PREVIEW_URL names a running one. */
export default async function startStack(): Promise<
  (() => Promise<void>) | undefined
> {
  if (process.env.PREVIEW_URL !== undefined) {
    return undefined;
  }
  const outDir = await mkdtemp(path.join(tmpdir(), 'chainring-preview-'));
  const config = createViteConfig('production');
  config.build = {...config.build, outDir, emptyOutDir: true};
  const backendStart = startTestBackend();

  async function stopBackend(): Promise<void> {
    await rm(outDir, {recursive: true});
    await (await backendStart).stop();
  }

  try {
    const [backend] = await Promise.all([backendStart, build(config)]);
    const port = await findFreePort();
    const server = await preview({
      ...config,
      preview: createServerConfig(port, backend),
    });
    process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
    return async () => {
      await server.close();
      await stopBackend();
    };
  } catch (error) {
    await stopBackend();
    throw error;
  }
}
