/** Packages that publish only ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'strip-ansi',
  'ansi-regex',
  'diff',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src'],
    testMatch,
    resolver: '<rootDir>/dev/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  // The first test of a cold run also pays for transforming React Native.
  testTimeout: 300_000,
  // A worker's heap grows with each test file. Past about 1.5 GB, freeing it at exit takes longer
  // than the 500 ms after which Jest reports that the worker "failed to exit gracefully".
  workerIdleMemoryLimit: '512MB',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}', '!**/*.android.test.ts']),
    createProject('android', [
      '**/*.test.tsx',
      '**/platform/native/*.test.ts',
      '!**/*.ios.test.ts',
    ]),
  ],
};
