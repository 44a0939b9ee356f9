// Checks what can be checked of the phone builds without the Android SDK or Xcode.
import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = '.cache/native';
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const API_BASE_URL = 'https://api.chainring.test';

type PlatformName = (typeof PLATFORMS)[number];

async function runCommand(command: string, args: string[]): Promise<string> {
  const {stdout} = await promisify(execFile)(command, args, {
    env: {...process.env, API_BASE_URL},
    maxBuffer: Infinity,
  });
  return stdout;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function checkAutolinking(): Promise<void> {
  const linkedLibraries: Record<
    string,
    {platforms: Record<PlatformName, unknown>} | undefined
  > = JSON.parse(
    await runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  ).dependencies;
  const {dependencies} = readJson<{dependencies: object}>('package.json');
  const nativeLibraries = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(entry =>
        entry.endsWith('.podspec'),
      ),
  );
  for (const platform of PLATFORMS) {
    const unlinkedLibraries = nativeLibraries.filter(
      name => !linkedLibraries[name]?.platforms[platform],
    );
    if (unlinkedLibraries.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedLibraries.join(', ')}`,
      );
    }
  }
  console.log(`Autolinking: ${nativeLibraries.length} libraries`);
}

/** Bundles without minification, as Gradle and Xcode do for Hermes. */
async function createBundle(platform: PlatformName): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const workerCount = Math.ceil(availableParallelism() / PLATFORMS.length);
  await runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--max-workers=${workerCount}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

async function checkBundle(platform: PlatformName): Promise<void> {
  const bundlePath = await createBundle(platform);

  const {sources} = readJson<{sources: string[]}>(`${bundlePath}.map`);
  const devModules = sources.filter(source =>
    source.startsWith(path.resolve('dev') + path.sep),
  );
  if (devModules.length > 0) {
    throw new Error(`${bundlePath} contains ${devModules.join(', ')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(API_BASE_URL)) {
    throw new Error(`API_BASE_URL is not inlined in ${bundlePath}`);
  }

  // Optimisation takes most of the compiler's time, and the bytecode is never run.
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O0',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, ${statSync(bytecodePath).size} bytes of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
Promise.all([checkAutolinking(), ...PLATFORMS.map(checkBundle)]).catch(
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
