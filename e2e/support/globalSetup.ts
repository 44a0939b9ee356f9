import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  createServerConfig,
  createViteConfig,
} from '../../dev/preview/viteConfig';
import {findFreePort} from '../../dev/stack/ports';
import {createLongHistoryRider} from './longHistory';
import {startTestBackend} from './testBackend';
import {HAS_LONG_HISTORY} from './variant';

/** Serves a production build of the preview on a new backend, unless PREVIEW_URL names a running one. */
export async function startStack({
  hasLongHistory,
}: {
  hasLongHistory: boolean;
}): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL !== undefined) {
    return undefined;
  }
  // Under tsx, a static import is transpiled, which breaks the helpers that Vite copies into the bundle.
  const {build, preview} = await import('vite');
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
    if (hasLongHistory) {
      await createLongHistoryRider(backend);
    }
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

export default function setUpGlobally(): ReturnType<typeof startStack> {
  return startStack({hasLongHistory: HAS_LONG_HISTORY});
}
