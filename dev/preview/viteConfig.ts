import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import type {CommonServerOptions, InlineConfig, Plugin} from 'vite';
import type {BackendUrls} from '../stack/backend';
import {MAILBOX_PATH, PREVIEW_PATH} from './paths';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
/** Libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;
const ANIMATION_LIBRARY = /react-native-(reanimated|worklets|gesture-handler)/;

/** Without the worklets Babel plugin, animations freeze in a production build. */
function createWorkletsPlugin(): Plugin {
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
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          parserOpts: {
            plugins: id.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: [
            ['react-native-worklets/plugin', {disableSourceMaps: true}],
          ],
          retainLines: true,
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

/** The preview lives under `PREVIEW_PATH`, so that every other path is the API's. */
export function createServerConfig(port: number, {apiUrl, mailboxUrl}: BackendUrls): CommonServerOptions {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      [MAILBOX_PATH]: {target: mailboxUrl, rewrite: url => url.slice(MAILBOX_PATH.length)},
      [`^(?!/$|${PREVIEW_PATH})`]: {target: apiUrl, ws: true},
    },
  };
}

export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  const root = __dirname;
  const define = {__DEV__: String(mode === 'development'), global: 'globalThis'};
  return {
    configFile: false,
    root,
    base: PREVIEW_PATH,
    cacheDir: path.join(root, '../../.cache/vite'),
    logLevel: 'warn',
    mode,
    define,
    plugins: [react(), createWorkletsPlugin()],
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin()],
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      // Unminified names keep the stack traces of failed flows readable.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
