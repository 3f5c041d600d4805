const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
  'd3-',
  'internmap',
];

const sharedConfig = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '\\.css$': '<rootDir>/__tests__/support/emptyModule.ts',
    // The React Native presets resolve axios to its browser build, which cannot reach the fake server.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`,
  ],
};

function createPlatformProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupNative.ts'],
  };
}

/** `.test.ts` files run under plain Node. `.test.tsx` files render the app. */
module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the time on two.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'web', isServer: true } },
        ],
      },
    },
    createPlatformProject('ios', ['**/*.test.tsx', '!**/*.android.test.tsx']),
    createPlatformProject('android', [
      '**/acceptance/*.test.tsx',
      '**/*.android.test.tsx',
    ]),
  ],
};
