import path from 'node:path';
import {
  type BackendUrls,
  createServerEnv,
  DATABASE_URL,
  getBackendUrls,
  REDIS_URL,
  startApi,
  startWorker,
} from '../../../dev/stack/backend';
import {SERVER_DIRECTORY} from '../../../dev/stack/directories';
import {findFreePort} from '../../../dev/stack/ports';
import type {RunningProcess} from '../../../dev/stack/processes';
import {runPython} from '../../../dev/stack/python';
import {startTestBackend} from '../../support/testBackend';
import {startProxy, type TcpProxy} from './proxy';

const POSTGRES_PORT = 5432;
const REDIS_PORT = 6379;
const REQUEUE_SCRIPT = path.join(__dirname, 'requeue_rides.py');

/** The real server, which reaches PostgreSQL and Redis through proxies. */
export interface Stack extends BackendUrls {
  postgres: TcpProxy;
  redis: TcpProxy;
  /** Sends SIGKILL and starts a new process, which takes seconds to become ready. */
  killApi(): Promise<void>;
  killWorker(): Promise<void>;
  /** Starts a second API process and a second worker. Resolves with that API's URL. */
  addProcesses(): Promise<string>;
  requeueLostAnalyses(): Promise<void>;
  stop(): Promise<void>;
}

export async function startStack(): Promise<Stack> {
  const postgres = await startProxy(DATABASE_URL, POSTGRES_PORT);
  const redis = await startProxy(REDIS_URL, REDIS_PORT);
  const backend = await startTestBackend({
    postgresUrl: postgres.url,
    skipsFoodTables: true,
    // The proxy has to read the statements.
    env: {REDIS_URL: redis.url, PGSSLMODE: 'disable'},
  });
  const {options} = backend;
  const addedProcesses: RunningProcess[] = [];
  let {api, worker} = backend;

  return {
    ...getBackendUrls(options),
    postgres,
    redis,
    async killApi() {
      await api.stop('SIGKILL');
      api = startApi(options);
    },
    async killWorker() {
      await worker.stop('SIGKILL');
      worker = startWorker('worker', [], options);
    },
    async addProcesses() {
      const ports = {...options.ports, api: await findFreePort()};
      addedProcesses.push(
        startApi({...options, ports}),
        startWorker('worker', [], options),
      );
      return getBackendUrls({ports}).apiUrl;
    },
    requeueLostAnalyses: () =>
      runPython([REQUEUE_SCRIPT], {
        ...createServerEnv(options),
        PYTHONPATH: SERVER_DIRECTORY,
      }),
    async stop() {
      await Promise.all(
        [api, worker, ...addedProcesses].map(each => each.stop('SIGKILL')),
      );
      postgres.setAvailable(true);
      await backend.stop();
      await Promise.all([postgres.stop(), redis.stop()]);
    },
  };
}
