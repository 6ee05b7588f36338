const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

const sourceRoot = './apps/mobile/src';

/** A layer may import its own directories and those of later layers. */
const layers = [
  ['app'],
  ['navigation', 'screens', 'components', 'hooks'],
  ['stores'],
  ['runtime'],
  ['tasks'],
  ['actions'],
  ['storage'],
  ['services', 'database', 'api', 'i18n'],
  ['models'],
];

const toSourcePaths = (directories) =>
  directories.map((directory) => `${sourceRoot}/${directory}`);

const layerZones = layers.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(layers.slice(0, index + 1).flat()),
  message: 'Imports point from screens towards models.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.gen.ts',
    '.tools/',
    'dev/.data/',
    '{apps/mobile,dev}/{android,ios}/',
    '**/playwright-report/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign(
        {},
        ...typescriptConfigs.strict.map(({ rules }) => rules)
      ),
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // These rules parse every imported package to repeat TypeScript's checks.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{apps/mobile,libs}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon by subpath to keep the bundle small.',
            },
            {
              name: 'date-fns',
              message: 'Import by subpath to keep the bundle small.',
            },
          ],
          patterns: ['@tiledrop/dev', '@tiledrop/mobile'],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: toSourcePaths(layers.flat()),
              from: `${sourceRoot}/device`,
              message: 'Only an entry point imports the device adapters.',
            },
            {
              target: `${sourceRoot}/device`,
              from: sourceRoot,
              except: ['./device', './services', './i18n', './models'],
              message: 'Device adapters depend only on their interfaces.',
            },
            { target: ['./apps/mobile', './libs'], from: './dev' },
            { target: './libs', from: './apps' },
          ],
        },
      ],
    },
  },
]);
