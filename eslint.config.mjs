import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const DEV_AND_TEST_CODE = {
  regex: '(^|/)(dev|test|e2e|bench)(/|$)',
  message: 'Product code must not import dev or test code.',
};
const PACKAGE_INDEXES = {
  regex: '^(date-fns|lucide-react-native)$',
  allowTypeImports: true,
  message: 'Import a single module; the index is bundled whole.',
};
const ROUTES = { regex: '^@/app/', message: 'Nothing imports a route.' };
const FEATURES = {
  regex: '(^@|\\.\\.)/features/',
  message: 'The layers below the features must not import them.',
};
const APP_AND_SERVER = {
  regex: '(^@/|/mobile/|/server/|^node:)',
  message: 'The domain is independent of platform, app and server.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_AND_TEST_CODE, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.*',
    '**/migrations',
    '{mobile,dev}/{ios,android}',
    '**/test-results',
  ]),
  expoConfig,
  { files: ['**/*.{ts,tsx,mts}'], languageOptions: { parser: typescript.parser } },
  {
    rules: {
      // tsc checks these.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@evenweek/**', group: 'external' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'no-undef': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['server/{src,content}/**'], []),
  restrictImports(['mobile/src/**'], [PACKAGE_INDEXES, ROUTES]),
  restrictImports(
    ['mobile/src/{design,db,sync,api,services}/**'],
    [PACKAGE_INDEXES, ROUTES, FEATURES],
  ),
  restrictImports(['domain/src/**'], [PACKAGE_INDEXES, APP_AND_SERVER]),
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain reads no clock; take nowMs as a parameter.',
        },
      ],
    },
  },
);
