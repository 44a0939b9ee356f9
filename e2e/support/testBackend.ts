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

export interface TestBackendOptions extends Omit<BackendOptions, 'ports'> {
  /** The PostgreSQL server on which the database is created. */
  postgresUrl?: string;
}

export interface TestBackend extends Backend {
  /** Starts further processes of the same installation. */
  options: BackendOptions;
}

/**
 * Runs the real API, worker and mailbox on free ports, with a database, Redis key
 * prefix and data directory of their own. `stop` removes them all.
 */
export async function startTestBackend({
  env,
  postgresUrl = DATABASE_URL,
  ...processArgs
}: TestBackendOptions = {}): Promise<TestBackend> {
  const name = `chainring_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(postgresUrl);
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
  const options = {
    ...isolatedOptions,
    ...processArgs,
    env: {...isolatedOptions.env, ...env},
  };
  const backend = await startBackend(options).catch(async error => {
    await removeData();
    throw error;
  });
  return {
    ...backend,
    options,
    async stop() {
      // The data is discarded, so a graceful shutdown would only cost time.
      await backend.stop('SIGKILL');
      await removeData();
    },
  };
}
