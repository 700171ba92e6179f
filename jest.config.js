const PACKAGES_TO_COMPILE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'temporal-',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  // With the React Compiler, as in the app's bundles.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_COMPILE.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/fakes/stylesheet.js',
    // Jest misreads the package's "./*/*" export.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/installFakes.js'],
  setupFilesAfterEnv: ['<rootDir>/test/resetPhone.js'],
});

module.exports = {
  projects: [
    project('ios'),
    project('android'),
    { displayName: 'prebuild', roots: ['<rootDir>/plugins'], transform: {} },
  ],
  // The first test of a file also waits for Babel when the cache is cold.
  testTimeout: 180_000,
};
