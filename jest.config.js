const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@wuba',
  'echarts',
  'zrender',
  'modern-tar',
];

/** Tests in these directories import no React Native module, so they run once, in plain Node. */
const LOGIC_DIRECTORIES = '{src/domain,src/i18n,scripts,plugins}';

/** Screens and adapters run on both presets. */
const PLATFORM_TESTS = ['**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'];

/** These need the fake device, and behave the same on either preset. */
const FAKE_DEVICE_TESTS = '<rootDir>/{src/database,src/store,src/features,src/ui,dev}/**/*.test.ts';

function createPlatformProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '\\.mjs$': [babelJest, babelOptions],
      // Metro implements `import()`; Jest needs it compiled to `require`.
      'src/adapters/.+\\.tsx?$': [
        babelJest,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ['<rootDir>/dev/testing/setUpNativeLibraries.tsx'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsoleOutput.ts'],
  };
}

module.exports = {
  // The first screen test of a file also loads the whole app, which is slow on a cold transform cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: [`<rootDir>/${LOGIC_DIRECTORIES}/**/*.test.ts`],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!modern-tar)'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsoleOutput.ts'],
    },
    createPlatformProject('ios', [...PLATFORM_TESTS, FAKE_DEVICE_TESTS]),
    createPlatformProject('android', PLATFORM_TESTS),
  ],
};
