const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const {builtinModules} = require('node:module');

const TEST_FILES = ['**/*.test.js', '**/testing/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|testing)/',
  message: 'Production code must not import dev/ or testing/.',
};

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-date-picker',
    'react-native-device-info',
    'react-native-fs',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
  ],
  message: 'Only src/platform/ imports device-access libraries. Use the platform object.',
};

const RUNTIME_IMPORTS = {
  regex: `^(node:|react|@react|(${builtinModules.join('|')})$)`,
  message: 'domain/ runs on Hermes and on Node, and imports neither React nor Node modules.',
};

const HERMES_MESSAGE = 'Hermes in React Native 0.86 does not implement this API.';

function createLayerPattern(directoryNames) {
  return {
    regex: `^\\.{1,2}/(.*/)?(${directoryNames.join('|')})/`,
    message: 'Import direction: screens → redux → services → domain, and routes → services → repositories.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS, ...patterns]}]},
  };
}

function restrictAppImports(files, directoryNames) {
  return restrictImports(files, [
    DEVICE_LIBRARY_IMPORTS,
    createLayerPattern(['server', 'platform', ...directoryNames]),
  ]);
}

const VIEW_DIRECTORIES = ['screens', 'components', 'navigation', 'hooks', 'providers'];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/', 'vendor/']},
  js.configs.recommended,
  ...reactNativeConfig,
  {
    languageOptions: {globals: globals.es2023},
    rules: {
      curly: 'error',
      'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,e2e,scripts,server}/**', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {files: ['dev/preview/**', 'e2e/**'], languageOptions: {globals: globals.browser}},
  {files: ['src/testing/**', 'benchmarks/app/**'], languageOptions: {globals: globals.jest}},

  restrictImports(['index.js', 'src/platform/**', 'server/**'], []),
  {...restrictAppImports(['src/**'], []), ignores: [...TEST_FILES, 'src/platform/**']},
  restrictAppImports(['src/{components,hooks,providers}/**'], ['screens']),
  restrictAppImports(['src/redux/**'], VIEW_DIRECTORIES),
  restrictAppImports(['src/services/**'], [...VIEW_DIRECTORIES, 'redux']),
  restrictImports(['domain/**'], [RUNTIME_IMPORTS, createLayerPattern(['src', 'server'])]),
  restrictImports(['server/routes/**'], [createLayerPattern(['repositories'])]),
  restrictImports(['server/services/**'], [createLayerPattern(['routes'])]),
  restrictImports(['server/repositories/**'], [createLayerPattern(['routes', 'services'])]),

  {
    files: ['src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'crypto', 'document', 'structuredClone'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          {property: 'toSorted'},
          {property: 'formatToParts'},
          {object: 'Object', property: 'groupBy'},
          {object: 'Map', property: 'groupBy'},
          {object: 'Intl', property: 'ListFormat'},
          {object: 'Intl', property: 'PluralRules'},
          {object: 'Intl', property: 'RelativeTimeFormat'},
          {object: 'Intl', property: 'Segmenter'},
        ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
        {property: 'localeCompare', message: 'Hermes builds a collator per call. Use compareNames.'},
      ],
      'no-restricted-syntax': [
        'error',
        {selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE},
      ],
    },
  },
];
