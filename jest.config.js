const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@noble',
  '@shopify',
  'emoji-regex',
  'linkify-it',
  'lucide-react-native',
  'mime',
  'p-limit',
  'standard-navigation',
  'uc.micro',
  'yocto-queue',
];

const sharedOptions = {
  roots: ['<rootDir>/apps/mobile', '<rootDir>/libs', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Metro bundles the source too. The built worklets capture all of
    // react-native, which evaluates its deprecated getters.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupNativeMocks.ts'],
    testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/src/device/**'],
      // For a server, Expo's preset keeps the syntax that Node runs natively.
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { isServer: true } }],
      },
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
