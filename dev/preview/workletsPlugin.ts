import {transformAsync} from '@babel/core';
import {createHash} from 'node:crypto';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {version as workletsVersion} from 'react-native-worklets/package.json';
import type {Plugin} from 'vite';
import {CACHE_DIRECTORY} from '../stack/directories';

const ANIMATION_LIBRARY = /react-native-(reanimated|worklets|gesture-handler)/;
const OUTPUT_DIRECTORY = path.join(
  CACHE_DIRECTORY,
  'worklets',
  workletsVersion,
);

async function transformWorklets(code: string, id: string): Promise<string> {
  const result = await transformAsync(code, {
    filename: id,
    babelrc: false,
    configFile: false,
    parserOpts: {
      plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
    },
    plugins: [['react-native-worklets/plugin', {disableSourceMaps: true}]],
    retainLines: true,
  });
  return result?.code ?? code;
}

/** Babel takes most of a build's time, so its output is cached by content. */
async function transformWithCache(code: string, id: string): Promise<string> {
  const key = createHash('sha256').update(id).update(code).digest('hex');
  const cachePath = path.join(OUTPUT_DIRECTORY, key);
  return readFile(cachePath, 'utf8').catch(async () => {
    const output = await transformWorklets(code, id);
    // Renaming keeps a concurrent build from reading a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    await mkdir(OUTPUT_DIRECTORY, {recursive: true});
    await writeFile(temporaryPath, output);
    await rename(temporaryPath, cachePath);
    return output;
  });
}

/** Applies the worklets Babel plugin. Without it, animations freeze in a production build. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /\.(js|tsx?)$/,
        code: [/['"]worklet['"]/, /use(Animated|Derived)/, ANIMATION_LIBRARY],
      },
      async handler(code, id) {
        if (id.includes('node_modules') && !ANIMATION_LIBRARY.test(id)) {
          return null;
        }
        return {code: await transformWithCache(code, id), map: null};
      },
    },
  };
}
