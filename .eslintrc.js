// A layer may import the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'controllers',
  'core',
  'services',
  'storage',
  'device',
  'domain',
];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-config',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
  'react-native-tts',
].map(name => ({name, message: 'Use it through src/device/native.'}));

const UI_LIBRARIES = ['react', 'react-native', 'react-redux'];
const HERMES_MESSAGE = 'Hermes does not provide this.';
const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'Iterator',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
].map(name => ({name, message: HERMES_MESSAGE}));
const HERMES_MISSING_SYNTAX = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'NewExpression[callee.name="ArrayBuffer"][arguments.length=2]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
].map(selector => ({selector, message: HERMES_MESSAGE}));
const SYSTEM_CLOCK_SYNTAX = [
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="moment"][arguments.length=0]',
].map(selector => ({selector, message: 'Take the time from Clock.'}));

/** Restricts `src/<directory>` to itself and `allowedPaths` inside `src/`. */
function createZone(directory, allowedPaths) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedPaths].map(name => `./${name}`),
  };
}

function listLayersAfter(layer) {
  return LAYERS.slice(LAYERS.indexOf(layer) + 1);
}

const UI_PATHS = ['components', 'theme', 'i18n'];
const IMPORT_ZONES = [
  createZone('navigation', [...listLayersAfter('navigation'), ...UI_PATHS]),
  createZone('screens', [
    ...listLayersAfter('screens'),
    ...UI_PATHS,
    'navigation/types.ts',
  ]),
  createZone('hooks', [...listLayersAfter('hooks'), ...UI_PATHS]),
  createZone('controllers', [...listLayersAfter('controllers'), 'i18n']),
  createZone('core', [...listLayersAfter('core'), 'i18n']),
  createZone('services', listLayersAfter('services')),
  createZone('storage', listLayersAfter('storage')),
  createZone('device', ['domain']),
  createZone('domain', []),
  createZone('components', ['theme', 'i18n', 'domain', 'device']),
  createZone('theme', ['domain']),
  createZone('i18n', ['domain']),
  {target: './contract', from: ['./src', './server']},
  {target: './src', from: './server'},
  {target: ['./src', './contract', './server', './index.js'], from: './dev'},
  {
    target: ['./src/!(device)/**', './src/*.tsx', './src/device/*.ts'],
    from: './src/device/native',
    message: 'Only entry points import native adapters.',
  },
];

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:@typescript-eslint/recommended',
    'plugin:import/typescript',
  ],
  plugins: ['import'],
  settings: {'import/ignore': ['node_modules']},
  ignorePatterns: ['/android', '/ios', '/artifacts', '/coverage'],
  rules: {
    '@typescript-eslint/consistent-type-imports': 'error',
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-unused-vars': [
      'error',
      {argsIgnorePattern: '^_', ignoreRestSiblings: true},
    ],
    curly: 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
    'import/order': ['error', {alphabetize: {order: 'asc'}}],
    'no-restricted-imports': ['error', ...NATIVE_LIBRARIES],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.js'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'off',
        '@typescript-eslint/no-require-imports': 'off',
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['src/**', 'contract/**'],
      rules: {
        'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS],
        'no-restricted-syntax': [
          'error',
          ...HERMES_MISSING_SYNTAX,
          ...SYSTEM_CLOCK_SYNTAX,
        ],
      },
    },
    {
      files: ['src/{controllers,core,services,storage}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...NATIVE_LIBRARIES,
          ...UI_LIBRARIES,
        ],
      },
    },
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...NATIVE_LIBRARIES,
          ...UI_LIBRARIES,
          '@reduxjs/toolkit',
          'axios',
          'i18next',
        ],
      },
    },
    {
      files: ['src/device/native/**'],
      rules: {
        'no-restricted-imports': 'off',
        'no-restricted-syntax': ['error', ...HERMES_MISSING_SYNTAX],
      },
    },
    {
      files: ['*.test.ts', '*.test.tsx', '**/__tests__/**', 'e2e/**'],
      env: {jest: true},
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        'import/no-restricted-paths': 'off',
        'no-restricted-globals': 'off',
        'no-restricted-syntax': 'off',
      },
    },
  ],
};
