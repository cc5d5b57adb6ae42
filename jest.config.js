const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Worker processes inherit this default; setTimeZone() changes it for one test.
process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

const NODE_TEST_DIRECTORIES = ['src/lib', 'src/db', 'src/store', 'dev', 'plugins', 'modules'];

// The d3 packages ship .mjs files, which the default pattern does not match.
const MJS_TRANSFORM = { '\\.mjs$': 'babel-jest' };

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
    ...iosPreset.transformIgnorePatterns.slice(1),
    // The largest files of those packages are CommonJS already.
    '/react-native/Libraries/Renderer/implementations/',
    '/expo/virtual/streams\\.js$',
  ],
};

function createPhoneProject({ watchPlugins, ...preset }, displayName) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    transform: { ...preset.transform, ...MJS_TRANSFORM },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro uses the source, whose gesture callbacks become worklets; the CommonJS build's do not.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
    },
    testMatch: ['<rootDir>/src/**/__tests__/**/*.test.ts?(x)'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
  };
}

module.exports = {
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      transform: { '\\.[jt]sx?$': 'babel-jest', ...MJS_TRANSFORM },
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    createPhoneProject(iosPreset, 'ios'),
    createPhoneProject(androidPreset, 'android'),
  ],
};
