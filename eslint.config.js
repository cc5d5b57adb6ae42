const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'db', 'services', 'lib'];

const SCREEN_AREAS = require('node:fs').readdirSync(`${__dirname}/src/screens`);

const importZones = [
  ...LAYERS.flatMap((layer, index) =>
    LAYERS.slice(0, index).map((higherLayer) => ({
      target: `./src/${layer}`,
      from: `./src/${higherLayer}`,
      // Screens and components need the route parameter types.
      except: higherLayer === 'navigation' && index <= 2 ? ['./types.ts'] : [],
    })),
  ),
  ...SCREEN_AREAS.map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [`./${area}`],
  })),
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
  {
    target: ['./src/*.ts?(x)', './src/!(services)/**', './src/services/*.ts?(x)'],
    from: ['./src/services/device', './modules'],
  },
];

const LARGE_PACKAGE_ROOTS = ['date-fns', '@expo/vector-icons', 'zod'].map((name) => ({
  name,
  message: 'Import by subpath: Metro bundles everything that the package root exports.',
}));

const DEVICE_MODULES = {
  regex:
    '^(expo$|expo-(?!status-bar)|react-native-maps|@react-native-community/|@react-native-async-storage/)',
  message: 'Device modules belong in src/services/device.',
};

const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['Alert', 'ActionSheetIOS', 'AppState', 'BackHandler', 'Linking', 'Settings'],
  message: 'Use the injected service.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['**/build', 'ios', 'android', 'test-results', '**/.expo'] },
  expoConfig,
  // Without it, import/no-cycle parses the source of every imported package.
  { settings: { 'import/ignore': ['node_modules'] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts?(x)'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The TypeScript compiler checks these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  // The benchmark peers are installed only by `npm run bench`.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['index.ts', 'src/**/*.ts?(x)'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', 'crypto', 'Temporal', 'window', 'document'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        { paths: [...LARGE_PACKAGE_ROOTS, DEVICE_APIS], patterns: [DEVICE_MODULES] },
      ],
    },
  },
  // A development build runs the fakes on Hermes.
  {
    files: ['dev/**/*.ts?(x)'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['index.ts', 'src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { paths: LARGE_PACKAGE_ROOTS }] },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: LARGE_PACKAGE_ROOTS,
          patterns: [{ regex: '^@?(react|expo)', message: 'src/lib holds pure functions.' }],
        },
      ],
    },
  },
]);
