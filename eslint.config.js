const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each layer imports only from the layers after it. Layers in one row do not import each other. */
const LAYERS = [
  ['application'],
  ['features'],
  ['state', 'ui'],
  ['domain'],
  ['user-data'],
  ['engine'],
  ['database'],
  ['ports'],
];

const FEATURES = [
  'explorer',
  'file-actions',
  'history',
  'indexing',
  'onboarding',
  'search',
  'settings',
  'subscription',
  'viewer',
];

const layerZones = LAYERS.flatMap((row, rowIndex) =>
  row.map((layer) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...LAYERS.slice(rowIndex + 1).flat()].map((name) => `./${name}`),
  })),
);

const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const DEVICE_IMPORTS = {
  group: [
    'expo-file-system',
    'expo-iap',
    'expo-keep-awake',
    'expo-network',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    '@react-native-firebase/*',
    '**/modules/*',
  ],
  message: 'Only the adapters in src/android import device modules.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|@tanstack/react|zustand$)',
  message: 'The layers from domain to ports import neither React nor Expo.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['android', 'dist', 'coverage', '.cache', '**/.expo', 'dev/.data', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // The type check covers these, and they parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            {
              target: './src/android',
              from: './src',
              except: ['./android', './database', './ports'],
            },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './tools'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{application,features,state,ui}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_IMPORTS] }] },
  },
  {
    files: ['src/{domain,engine,user-data,database,ports}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_IMPORTS, FRAMEWORK_IMPORTS] }],
    },
  },
]);
