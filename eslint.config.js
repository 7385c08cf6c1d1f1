const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['views'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['stores'],
  ['api', 'services'],
  ['config', 'utils', 'types'],
];

const toSourcePaths = (layers) => layers.map((layer) => `./src/${layer}`);
const layerZones = LAYERS.slice(1).flatMap((layers, index) =>
  toSourcePaths(LAYERS.slice(0, index + 1).flat()).map((from) => ({
    target: toSourcePaths(layers),
    from,
    except: ['./generated'],
  })),
);

const INTL_MEMBERS_MISSING_IN_HERMES = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'supportedValuesOf',
];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'ios', 'android', 'src/api/generated'] },
  expoConfig,
  {
    // TypeScript checks the same things, much faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Import date-fns/<function>, since Metro bundles all that an index exports.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: ['./dev', './tests'] }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({ object: 'Intl', property })),
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
