const NODE_DIRECTORIES = ['domain', 'store', 'sync', 'api', 'reports'];

// Packages that publish untranspiled source or only ES modules, as name prefixes.
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@fortawesome/react-native-fontawesome',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'ensure-string',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  setupFiles: ['<rootDir>/tests/support/setupGlobals.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/src/**/*.test.js'],
    testPathIgnorePatterns: NODE_DIRECTORIES.map((name) => `<rootDir>/src/${name}/`),
    setupFiles: [...sharedOptions.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhoneTests.js'],
  };
}

export default {
  // The first test of a file pays for Babel transforms when the cache is cold.
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores means no parallelism.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: [
        `<rootDir>/src/{${NODE_DIRECTORIES.join(',')}}/**/*.test.js`,
        '<rootDir>/dev/**/*.test.js',
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { ...sharedOptions, displayName: 'system', testMatch: ['<rootDir>/tests/**/*.test.js'] },
  ],
};
