import {createPreviewServer} from '../../dev/preview/devServer';
import {findFreePort} from '../../dev/stack/ports';
import {waitForStopSignal} from '../../dev/stack/signals';
import {createLongHistoryRider} from './longHistory';
import {startTestBackend} from './testBackend';
import {HAS_LONG_HISTORY} from './variant';

/** Runs a disposable backend and a live-reloading preview for the specs, until Ctrl-C. */
async function main(): Promise<void> {
  const stopSignal = waitForStopSignal();
  const backend = await startTestBackend();
  try {
    if (HAS_LONG_HISTORY) {
      await createLongHistoryRider(backend);
    }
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
