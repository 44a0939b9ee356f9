import {randomBytes} from 'node:crypto';
import {mkdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  type Backend,
  type BackendOptions,
  createDatastores,
  DATABASE_URL,
  removeDatastores,
  startBackend,
} from '../../dev/stack/backend';
import {findFreePort} from '../../dev/stack/ports';

export type TestBackendOptions = Omit<BackendOptions, 'ports'>;

/**
 * Runs the real API, worker and mailbox on free ports, with a database, Redis key
 * prefix and data directory of their own. `stop` removes them all.
 */
export async function startTestBackend({
  env,
  ...processArgs
}: TestBackendOptions = {}): Promise<Backend> {
  const name = `chainring_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = name;
  const [api, smtp, mailbox] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const dataDirectory = path.join(tmpdir(), name);
  const isolatedOptions: BackendOptions = {
    ports: {api, smtp, mailbox},
    env: {
      DATABASE_URL: databaseUrl.href,
      REDIS_KEY_PREFIX: name,
      DATA_DIRECTORY: dataDirectory,
    },
  };

  async function removeData(): Promise<void> {
    await rm(dataDirectory, {recursive: true});
    await removeDatastores(isolatedOptions);
  }

  await createDatastores(isolatedOptions);
  await mkdir(dataDirectory);
  const backend = await startBackend({
    ...isolatedOptions,
    ...processArgs,
    env: {...isolatedOptions.env, ...env},
  }).catch(async error => {
    await removeData();
    throw error;
  });
  return {
    ...backend,
    async stop() {
      // The data is discarded, so a graceful shutdown would only cost time.
      await backend.stop('SIGKILL');
      await removeData();
    },
  };
}
