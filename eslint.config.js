const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**', 'integration/**'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'src must not import from dev/.' };
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(clipboard|crypto|document-picker|file-system|haptics|linking|location|notifications|secure-store|sharing|sqlite)|react-native-(maps|view-shot)|@react-native-community/(netinfo|datetimepicker)|@react-native-async-storage/.*)$',
  message: 'Only src/adapters imports device modules.',
};
const STORAGE_IMPORTS = {
  regex: '^(\\.\\./)+(db|sync)/',
  message: 'UI code reaches the database and sync through store thunks.',
};
const IMPURE_IMPORTS = {
  regex:
    '^(react|expo|@expo|@react|@reduxjs|axios|drizzle)|^(\\.\\./)+(adapters|api|components|db|screens|store|sync)/',
  message: 'src/domain imports no React, Expo, store, database or network code.',
};

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const BUILT_INS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const SYNTAX_MISSING_IN_HERMES = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    'server',
    '**/dist',
    '.expo',
    'ios',
    'android',
    'playwright-report',
    'src/api/schema.d.ts',
    'src/db/migrations',
  ]),
  expoConfig,
  {
    files: ['*.ts', '{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
    },
  },
  {
    // TypeScript checks these itself, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...BUILT_INS_MISSING_IN_HERMES.map((builtIn) => ({ ...builtIn, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_MISSING_IN_HERMES.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['src/**'], [DEV_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['src/adapters/**'], [DEV_IMPORTS]),
  restrictImports(
    ['src/{screens,components,hooks}/**'],
    [DEV_IMPORTS, DEVICE_IMPORTS, STORAGE_IMPORTS],
  ),
  restrictImports(['src/domain/**'], [DEV_IMPORTS, IMPURE_IMPORTS]),
  prettierConfig,
);
