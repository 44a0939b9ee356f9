import {createPreviewServer} from '../../dev/preview/devServer';
import {findFreePort} from '../../dev/stack/ports';
import {waitForStopSignal} from '../../dev/stack/signals';
import {startTestBackend} from './testBackend';

/** Runs a disposable backend and a live-reloading preview for the specs, until Ctrl-C. */
async function main(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const backend = await startTestBackend();
  try {
    const port = await findFreePort();
    const preview = await createPreviewServer(port, backend);
    await preview.listen();
    console.log(`PREVIEW_URL=http://127.0.0.1:${port}`);
    await stopSignal;
    await preview.close();
  } finally {
    await backend.stop();
  }
  process.exit();
}

void main();
