import react from '@vitejs/plugin-react';
import path from 'node:path';
import {
  type CommonServerOptions,
  createLogger,
  type InlineConfig,
  type Logger,
} from 'vite';
import type {BackendUrls} from '../stack/backend';
import {CACHE_DIRECTORY} from '../stack/directories';
import {MAILBOX_PATH, PREVIEW_PATH} from './paths';
import {createWorkletsPlugin} from './workletsPlugin';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
/** Libraries ship their browser implementations as `.web.*` files. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

/** Closing or reloading the phone resets its socket, which the proxy reports as an error. */
function createQuietLogger(): Logger {
  const logger = createLogger('warn');
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!/ws proxy.*(ECONNRESET|EPIPE)/s.test(message)) {
      logError(message, options);
    }
  };
  return logger;
}

/** The preview lives under `PREVIEW_PATH`, so that every other path is the API's. */
export function createServerConfig(
  port: number,
  {apiUrl, mailboxUrl}: BackendUrls,
): CommonServerOptions {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {
      [MAILBOX_PATH]: {
        target: mailboxUrl,
        rewrite: url => url.slice(MAILBOX_PATH.length),
      },
      [`^(?!/$|${PREVIEW_PATH})`]: {target: apiUrl, ws: true},
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const root = __dirname;
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    configFile: false,
    root,
    base: PREVIEW_PATH,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    customLogger: createQuietLogger(),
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
        checks: {bundlerTimings: false},
        input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
