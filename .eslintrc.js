const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@maplibre/maplibre-react-native',
  '@mhpdev/react-native-speech',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-nitro-image',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-view-shot',
  'react-native-vision-camera',
];
const GLOBALS_MISSING_ON_PHONE = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'TextDecoder',
  'window',
];
const PROPERTIES_MISSING_ON_PHONE = [
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {property: 'getReader', message: "React Native's fetch has no streams."},
];
const SYNTAX_FAILING_ON_PHONE = [
  {
    selector:
      'JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name="length"]',
    message: 'A length of 0 is rendered as text outside <Text>; compare it.',
  },
  {
    selector: 'Property[key.name="fontWeight"]',
    message: 'Android does not map fontWeight to font files; use `fonts`.',
  },
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '**/__tests__/**'];

function restrictImports(...patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

const devModules = {group: ['**/dev/**'], message: 'src/ never imports dev/.'};
const nativeModules = {
  group: [
    ...NATIVE_ONLY_LIBRARIES,
    '**/platform/native',
    '**/platform/native/**',
  ],
  message: 'Use the interface in src/platform/.',
};
const reactModules = {
  group: ['react', 'react-native', 'react-redux'],
  message: 'src/recording/ and src/devices/ are independent of React.',
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['server', 'src/services/schema.d.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(devModules, nativeModules),
        'no-console': 'error',
        'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONE],
        'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONE],
        'no-restricted-syntax': ['error', ...SYNTAX_FAILING_ON_PHONE],
        // A phone crashes on text outside <Text>; a browser draws it.
        'react-native/no-raw-text': [
          'error',
          {skip: ['CardText', 'SignInLayout']},
        ],
      },
    },
    {
      files: ['src/platform/native/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(devModules),
    },
    {
      files: ['src/recording/**', 'src/devices/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(devModules, nativeModules, reactModules),
    },
    {
      files: ['src/devices/**', 'dev/simulators/**'],
      rules: {'no-bitwise': 'off'},
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'benchmarks/**'],
      env: {browser: true, node: true},
    },
  ],
};
