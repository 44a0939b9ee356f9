const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = [
  '.cache',
  'android',
  'coverage',
  'ios',
  'screenshots',
  'server',
  'test-results',
  'vendor',
];

const defaultConfig = getDefaultConfig(__dirname);
const apiBaseUrl = process.env.API_BASE_URL ?? '';

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines API_BASE_URL, which Metro's cache key does not cover.
  cacheVersion: apiBaseUrl,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !apiBaseUrl.startsWith('https://')) {
        throw new Error(
          `API_BASE_URL must start with https:// in a release bundle, got "${apiBaseUrl}"`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
};

module.exports = mergeConfig(defaultConfig, config);
