const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer may import only those below it. */
const LAYERS = [['app'], ['features'], ['components', 'db', 'services'], ['data'], ['lib', 'assets']];

/** Each feature may import only those after it, so that features form no circle. */
const FEATURES = [
  'library',
  'settings',
  'search',
  'player',
  'routines',
  'exercises',
  'body',
  'allowance',
  'favourites',
  'rating',
  'ads',
  'notice',
];

const oneWay = (root, layers) =>
  layers.flatMap((layer, depth) =>
    layer.flatMap((name) => {
      const barred = layers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== name);
      return barred.map((other) => ({ target: `${root}/${name}`, from: `${root}/${other}` }));
    }),
  );

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', '**/.cache', 'test-results', '**/*.generated.*']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**', 'index.ts'],
    ignores: TESTS,
    rules: {
      'import/no-default-export': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { property: 'groupBy', message: 'Hermes does not implement it.' },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['src', 'index.ts'], from: ['dev', 'test', 'bench', 'animator', 'scripts'] },
            ...oneWay('src', LAYERS),
            ...oneWay(
              'src/features',
              FEATURES.map((name) => [name]),
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/db/**', 'src/data/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@react-native-async-storage/*', '**/data/catalogue', '**/data/*.generated*'],
              message: 'Go through src/db.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['animator/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: 'animator', from: 'src', except: ['data', 'lib/theme.ts'] }] },
      ],
    },
  },
]);
