/** The whole app, as each phone would bundle it, against a real stand-in server. */
function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/packages/rules/src'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty.js',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/setup-network.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/native-mocks.tsx',
      '<rootDir>/test/support/lifecycle.ts',
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/start-servers.js',
  globalTeardown: '<rootDir>/test/support/stop-servers.js',
  maxWorkers: 2,
  // The first test on a cold cache also pays for compiling the app.
  testTimeout: 240_000,
};
