const BABEL_TRANSFORM_PATTERN = '\\.[jt]sx?$';

// Packages that ship ES modules or JSX and that the preset does not already transform.
const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@invertase',
  '@bam.tech',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'supercluster',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform[BABEL_TRANSFORM_PATTERN] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/dev/jest/mockNativeLibraries.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/dev/jest/unmountAfterEach.js',
      '<rootDir>/dev/jest/clearQueryTimers.js',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also loads the whole app, which is slow on a cold transform cache.
  testTimeout: 60_000,
};
