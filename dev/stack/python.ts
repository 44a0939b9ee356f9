import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {SERVER_DIRECTORY} from './directories';

/** server/poetry.toml keeps the environment in the project; `poetry run` would add a second to each start. */
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export function assertServerInstalled(): void {
  // Poetry creates the environment before it installs anything into it.
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/flask'))) {
    throw new Error(
      "The server's packages are missing. Run `poetry -C server install` (needs Python 3.12+ and Poetry 2).",
    );
  }
}

/** Runs the server's Python to completion. Rejects with its standard error. */
export function runPython(
  args: string[],
  env: NodeJS.ProcessEnv,
): Promise<void> {
  const options = {cwd: SERVER_DIRECTORY, env: {...process.env, ...env}};
  return new Promise((resolve, reject) => {
    execFile(PYTHON_PATH, args, options, (error, _stdout, stderr) =>
      error ? reject(new Error(stderr.trim() || error.message)) : resolve(),
    );
  });
}
