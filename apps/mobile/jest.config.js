const TRANSFORMED_PACKAGES = [
  '@lobehub',
  'supercluster',
  'kdbush',
  'react-redux',
  '@reduxjs',
  'immer',
  'phosphor-react-native',
  'd3-',
  'internmap',
];

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/setup-libraries.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-testing-library.ts'],
    transform: {
      '\\.mjs$': transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

// Tests of local days and daylight saving time need a zone that has it.
process.env.TZ = 'America/New_York';

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/start-server.mjs',
  globalTeardown: '<rootDir>/test/stop-server.mjs',
  // On a cold cache, the first test of a file compiles the whole app.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
};
