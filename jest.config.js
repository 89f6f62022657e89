// These packages publish ES modules, JSX or TypeScript, which Jest cannot load without Babel.
const TRANSFORMED_PACKAGE_PATTERNS = [
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  'gifted-charts-core',
  'immer',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const TEST_TIMEOUT_MS = 60_000;

function createProject(platformName) {
  return {
    displayName: platformName,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platformName, platforms: [platformName, 'native']},
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpJest.js', '<rootDir>/src/testing/failOnConsoleError.js'],
    transform: {'\\.svg$': '<rootDir>/src/testing/svgTransformer.js'},
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGE_PATTERNS.join('|')})/)`],
  };
}

module.exports = {
  maxWorkers: '100%',
  projects: [createProject('ios'), createProject('android')],
  testTimeout: TEST_TIMEOUT_MS,
};
