const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A directory of src/ imports only from those after it. */
const LAYERS = [
  'app',
  'screens',
  'modals',
  'widgets',
  'components',
  'navigation',
  'hooks',
  'dns-changes',
  'auth',
  'query',
  'stores',
  'services',
  'billing',
  'cloudflare',
  'backend',
  'dns',
  'theme',
  'lib',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'server/',
      'ios/',
      'android/',
      'test-results/',
      '**/*.generated.ts',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // The type checker covers these, in a fraction of the time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: './dev' },
            { target: './dev/fake-cloudflare', from: './src' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': [
        'error',
        { assertionStyle: 'never' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import lucide-react-native/icons/<name>; the index adds 2 MB.',
            },
          ],
        },
      ],
    },
  },
]);
