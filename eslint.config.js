const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// A directory of src/ imports only from the directories after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'styles',
  'services',
  'database',
  'i18n',
  'formats',
  'domain',
  'config',
  'utils',
];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: [...LAYERS.slice(0, index), 'platform'].map((name) => `./src/${name}`),
  })),
  {
    target: './src/platform',
    from: LAYERS.slice(0, LAYERS.indexOf('domain')).map((name) => `./src/${name}`),
  },
  { target: ['./App.js', './dev'], from: './src/platform' },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './bench'] },
];

const DEVICE_MODULES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-status-bar',
    '@rnmapbox/maps',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-ble-plx',
  ],
  message: 'Only src/platform/ imports device modules.',
};

const REACT_MODULES = {
  group: ['react', 'react-native*', '@react-navigation/*', '@tanstack/*'],
  message: 'Only the UI layers import React.',
};

const HERMES_INCOMPATIBLE_IMPORTS = {
  group: ['d3-array'],
  importNames: ['median', 'medianIndex', 'quantile', 'quantileIndex'],
  message: 'These return no result on Hermes. Use src/utils/quantiles.js.',
};

const SOURCE_PATTERNS = [DEVICE_MODULES, HERMES_INCOMPATIBLE_IMPORTS];

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'android/**', 'ios/**', 'test-results/**'] },
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'App.js'],
    ignores: ['src/platform/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: SOURCE_PATTERNS }],
    },
  },
  {
    files: ['src/{services,database,i18n,formats,domain,config,utils}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [...SOURCE_PATTERNS, REACT_MODULES] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**', 'src/styles/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Read the time from platform.clock.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Color values belong in src/styles/.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,plugins,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  // The peers are installed by `npm run bench`, not by `npm ci`.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['test/**/*.test.js'], ...jestPlugin.configs['flat/recommended'] },
]);
