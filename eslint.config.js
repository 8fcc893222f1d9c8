const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** The directories of `src/` that each one may import. */
const LAYER_IMPORTS = {
  domain: [],
  database: ['domain'],
  i18n: ['domain'],
  services: ['domain', 'database'],
  ui: ['domain', 'i18n', 'services'],
  store: ['domain', 'database', 'i18n', 'services', 'ui'],
  features: ['domain', 'database', 'i18n', 'services', 'ui', 'store'],
  widgetLayouts: ['domain', 'i18n', 'services', 'ui'],
  adapters: ['domain', 'database', 'services', 'widgetLayouts'],
  app: ['features'],
};

/** A feature may import only the features before it, which rules out cycles. */
const FEATURE_ORDER = [
  'tags',
  'attachments',
  'deviceCalendar',
  'room',
  'payments',
  'deposits',
  'invoices',
  'jobEditor',
  'jobList',
  'income',
  'calendar',
  'backup',
  'reminders',
  'widgets',
  'settings',
  'shell',
];

const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const featureZones = FEATURE_ORDER.map((feature, index) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: FEATURE_ORDER.slice(0, index + 1).map((name) => `./${name}`),
}));

const APIS_MISSING_FROM_HERMES = [
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'toSorted' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks the same, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'indexedDB'],
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: 'Hermes does not implement it.' })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import each icon from lucide-react-native/icons/.',
            },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, { target: './src', from: ['./dev', './scripts'] }] },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|@?expo|drizzle-orm)', message: 'Domain code imports no React, Expo or SQL.' },
          ],
        },
      ],
    },
  },
]);
