import path from 'node:path';
import {startMailbox} from '../mailbox/server';
import {fillFoodTables} from './foodTables';
import {SERVER_DIRECTORY} from './directories';
import {type RunningProcess, startProcess} from './processes';
import {assertServerInstalled, PYTHON_PATH, runPython} from './python';
import {waitUntil} from './waitUntil';

/** The seed and the flows sign in and upload far faster than a rider does. */
const RATE_LIMIT = '100000 per minute';
/** Each open Socket.IO connection holds one thread. */
const API_THREAD_COUNT = 50;
const DATASTORES_SCRIPT = path.join(__dirname, 'datastores.py');

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/chainring';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export interface BackendOptions {
  ports: {api: number; smtp: number; mailbox: number};
  /** Server environment variables that replace the defaults. */
  env?: NodeJS.ProcessEnv;
  /** The address that the API binds; the default is loopback. */
  apiHost?: string;
  apiArgs?: string[];
  workerArgs?: string[];
  /** Starts faster, but food search and barcodes find nothing. */
  skipsFoodTables?: boolean;
}

export interface BackendUrls {
  apiUrl: string;
  mailboxUrl: string;
}

export interface Backend extends BackendUrls {
  api: RunningProcess;
  worker: RunningProcess;
  renderer: RunningProcess;
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

export function getBackendUrls({ports}: BackendOptions): BackendUrls {
  return {
    apiUrl: `http://127.0.0.1:${ports.api}`,
    mailboxUrl: `http://127.0.0.1:${ports.mailbox}`,
  };
}

export function createServerEnv({
  ports,
  env,
}: BackendOptions): NodeJS.ProcessEnv {
  return {
    DATABASE_URL,
    REDIS_URL,
    SECRET_KEY: 'chainring-development-secret-key-0001',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'Chainring <sign-in@chainring.test>',
    RATE_LIMIT_USER: RATE_LIMIT,
    RATE_LIMIT_SIGN_IN_IP: RATE_LIMIT,
    RATE_LIMIT_CODE_EMAIL: RATE_LIMIT,
    PYTHONUNBUFFERED: '1',
    // CI runs as root.
    PYTHONWARNINGS:
      "ignore:You're running the worker with superuser privileges",
    ...env,
  };
}

function startModule(
  name: string,
  args: string[],
  options: BackendOptions,
): RunningProcess {
  return startProcess({
    name,
    command: PYTHON_PATH,
    args: ['-m', ...args],
    cwd: SERVER_DIRECTORY,
    env: createServerEnv(options),
  });
}

export function startApi(options: BackendOptions): RunningProcess {
  const args = [
    'gunicorn',
    '--worker-class=gthread',
    `--threads=${API_THREAD_COUNT}`,
    `--bind=${options.apiHost ?? '127.0.0.1'}:${options.ports.api}`,
    // Longer than Node's idle timeout, so that a client never reuses a socket as it closes.
    '--keep-alive=75',
    '--graceful-timeout=1',
    '--log-level=warning',
    '--no-control-socket',
    ...(options.apiArgs ?? []),
    'chainring.wsgi:app',
  ];
  return startModule('api', args, options);
}

export function startWorker(
  name: string,
  extraArgs: string[],
  options: BackendOptions,
): RunningProcess {
  const args = [
    'celery',
    '--app=chainring.worker',
    '--quiet',
    'worker',
    '--pool=threads',
    '--concurrency=2',
    '--without-gossip',
    '--without-heartbeat',
    '--without-mingle',
    ...extraArgs,
  ];
  return startModule(name, args, options);
}

function waitUntilHealthy(apiUrl: string): Promise<boolean> {
  return waitUntil(`${apiUrl}/health`, () =>
    fetch(`${apiUrl}/health`).then(
      response => response.ok,
      () => false,
    ),
  );
}

/** Creates the database if it is missing. Rejects with one line for each missing prerequisite. */
export async function createDatastores(options: BackendOptions): Promise<void> {
  assertServerInstalled();
  await runPython([DATASTORES_SCRIPT, 'create'], createServerEnv(options));
}

/** Drops the database and deletes the keys under `env.REDIS_KEY_PREFIX`. */
export function removeDatastores(options: BackendOptions): Promise<void> {
  return runPython([DATASTORES_SCRIPT, 'remove'], createServerEnv(options));
}

/** Migrates and fills the database, and runs the mailbox, the API and the Celery workers. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const {smtp, mailbox: http} = options.ports;
  const urls = getBackendUrls(options);
  const runFlask = (args: string[]): Promise<void> =>
    runPython(
      ['-m', 'flask', '--app=chainring.wsgi', ...args],
      createServerEnv(options),
    );
  await runFlask(['db', 'upgrade']);
  const mailbox = await startMailbox({smtp, http});
  const api = startApi(options);
  const worker = startWorker('worker', options.workerArgs ?? [], options);
  const renderer = startWorker('renderer', ['--queues=rendering'], options);

  async function stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void> {
    await Promise.all([
      api.stop(signal),
      worker.stop(signal),
      renderer.stop(signal),
      mailbox.stop(),
    ]);
  }

  try {
    await Promise.race([
      Promise.all([
        waitUntilHealthy(urls.apiUrl),
        options.skipsFoodTables || fillFoodTables(runFlask),
      ]),
      api.failure,
      worker.failure,
      renderer.failure,
    ]);
  } catch (error) {
    await stop();
    throw error;
  }
  return {...urls, api, worker, renderer, stop};
}
