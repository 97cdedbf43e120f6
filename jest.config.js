const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  'lucide',
  'uuid',
  'yaml',
  'reanimated-color-picker',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
];

function createProject(displayName, platform, options) {
  return {
    displayName,
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
    ...options,
  };
}

function createPlatformProject(platform) {
  return createProject(platform, platform, {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/{device,widget}/**/*.test.ts'],
  });
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('unit', 'android', {
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/(device|widget)/'],
    }),
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
