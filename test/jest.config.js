const { dirname } = require('node:path');

/** Name prefixes of the packages that ship ES modules, JSX or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  'color',
  'p-limit',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

function createProjectConfig(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: dirname(module.path),
    roots: ['<rootDir>/test/phone'],
    cacheDirectory: '<rootDir>/.cache/jest',
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/lib/commonjs/.+\\.js$',
    ],
    testEnvironment: '<rootDir>/test/phone/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProjectConfig),
  maxWorkers: 2,
  testTimeout: 180_000,
};
