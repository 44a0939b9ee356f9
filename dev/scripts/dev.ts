import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {createPreviewServer} from '../preview/devServer';
import {seedDemoAccount} from '../seed';
import {DEMO_EMAIL} from '../seed/demoAccount';
import {
  type BackendOptions,
  createDatastores,
  getBackendUrls,
  startBackend,
} from '../stack/backend';
import {isPortFree} from '../stack/ports';
import {startProcess} from '../stack/processes';
import {CACHE_DIRECTORY, PROJECT_DIRECTORY} from '../stack/directories';
import {waitForStopSignal} from '../stack/signals';

const PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 8000),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT ?? 5173),
  MAILBOX_PORT: Number(process.env.MAILBOX_PORT ?? 8025),
  SMTP_PORT: Number(process.env.SMTP_PORT ?? 1025),
  METRO_PORT: Number(process.env.METRO_PORT ?? 8081),
};

const backendOptions: BackendOptions = {
  ports: {
    api: PORTS.API_PORT,
    smtp: PORTS.SMTP_PORT,
    mailbox: PORTS.MAILBOX_PORT,
  },
  apiHost: process.env.API_HOST,
  apiArgs: ['--reload'],
  workerArgs: ['--beat', `--schedule=${CACHE_DIRECTORY}/celerybeat-schedule`],
};
const urls = getBackendUrls(backendOptions);
const stopFunctions: (() => Promise<void>)[] = [];

async function assertPortFree(name: string, port: number): Promise<void> {
  if (!(await isPortFree(port))) {
    throw new Error(
      `Port ${port} is in use. Stop its process, or set ${name}.`,
    );
  }
}

async function checkPrerequisites(): Promise<void> {
  const results = await Promise.allSettled([
    createDatastores(backendOptions),
    ...Object.entries(PORTS).map(([name, port]) => assertPortFree(name, port)),
  ]);
  const problems = results.flatMap(result =>
    result.status === 'rejected' ? [result.reason.message] : [],
  );
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}

/** Rejects when a step fails or a process ends. */
async function runServices(): Promise<never> {
  await checkPrerequisites();
  await mkdir(CACHE_DIRECTORY, {recursive: true});

  console.log('Migrating the database and starting the server…');
  const backend = await startBackend(backendOptions);
  stopFunctions.push(backend.stop);

  const metro = startProcess({
    name: 'metro',
    command: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native'),
    args: ['start', '--no-interactive', `--port=${PORTS.METRO_PORT}`],
    cwd: PROJECT_DIRECTORY,
  });
  stopFunctions.push(metro.stop);

  const preview = await createPreviewServer(PORTS.PREVIEW_PORT, urls);
  stopFunctions.push(preview.close);

  console.log(`Seeding ${DEMO_EMAIL}…`);
  await seedDemoAccount(urls);
  await preview.listen();
  console.log(`
Chainring is running. Ctrl-C stops it.
  Preview  http://127.0.0.1:${PORTS.PREVIEW_PORT}  (sign in as ${DEMO_EMAIL})
  API      ${urls.apiUrl}
  Mailbox  ${urls.mailboxUrl}/messages
  Metro    http://127.0.0.1:${PORTS.METRO_PORT}
`);
  return Promise.race([
    backend.api.failure,
    backend.worker.failure,
    backend.renderer.failure,
    metro.failure,
  ]);
}

async function main(): Promise<void> {
  try {
    await Promise.race([waitForStopSignal(), runServices()]);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  await Promise.allSettled(stopFunctions.map(stop => stop()));
  process.exit();
}

void main();
