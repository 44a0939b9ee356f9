import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

const STOP_TIMEOUT_MS = 2000;

export interface ProcessOptions {
  /** Prefixes every line of output. */
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: NodeJS.ProcessEnv;
}

export interface RunningProcess {
  /** Rejects if the process ends before `stop` is called. */
  failure: Promise<never>;
  /** Ends the process and its children. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

/** Starts a process in its own process group, which is killed when this process exits. */
export function startProcess({
  name,
  command,
  args,
  cwd,
  env,
}: ProcessOptions): RunningProcess {
  const child = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', line =>
      console.log(`[${name}] ${line}`),
    );
  }
  let isStopping = false;

  function signalGroup(signal: NodeJS.Signals): void {
    try {
      process.kill(-child.pid!, signal);
    } catch {
      // ESRCH: every process of the group has already ended.
    }
  }

  function killGroup(): void {
    signalGroup('SIGKILL');
  }

  const exit = new Promise<string>(resolve => {
    child.once('error', error => resolve(error.message));
    child.once('close', (code, signal) =>
      resolve(signal ?? `exit code ${code}`),
    );
  });
  const failure = new Promise<never>((_resolve, reject) => {
    void exit.then(reason => {
      if (!isStopping) {
        reject(new Error(`The ${name} process ended unexpectedly: ${reason}`));
      }
    });
  });
  // Awaiting `failure` is optional.
  failure.catch(() => undefined);
  process.once('exit', killGroup);

  return {
    failure,
    async stop(signal = 'SIGTERM') {
      isStopping = true;
      signalGroup(signal);
      const timer = setTimeout(killGroup, STOP_TIMEOUT_MS);
      await exit;
      clearTimeout(timer);
      process.off('exit', killGroup);
    },
  };
}
