import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const hermesRestrictions = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(NumberFormat|DateTimeFormat)$/]',
    message: 'Hermes implements only Intl.NumberFormat and Intl.DateTimeFormat reliably.',
  },
  {
    selector: 'MemberExpression[property.name=/^(formatToParts|formatRange|formatRangeToParts)$/]',
    message: 'Hermes implements only the format method of Intl formatters reliably.',
  },
];

const phoneImportRestrictions = [
  {
    selector: 'ImportDeclaration[source.value="date-fns"]',
    message: 'The barrel evaluates 300 modules at start-up. Import date-fns/<name>.',
  },
  {
    selector: 'ImportDeclaration[source.value="react-native"] > [imported.name="Modal"]',
    message: 'Use Sheet, ConfirmDialog or QueuedModal, which wait for other modals on iOS.',
  },
];

const browserRestriction = {
  selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
  message: 'src/ targets phones only. Pass a stand-in through PlatformServices instead.',
};

const colorRestriction = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})|(rgb|hsl)a?\\(.*)$/i]',
  message: 'Use a theme token instead of a color literal.',
};

export default defineConfig(
  globalIgnores([
    '.expo',
    'android',
    'coverage',
    'dist',
    'ios',
    'playwright-report',
    'server',
    'src/api/schema.d.ts',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|webp|ttf)$'] }],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
          name,
          allowTypeImports: true,
          message: 'The barrel bundles every icon. Import lucide-react-native/icons/<name>.',
        })),
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: {
        __dirname: 'readonly',
        afterAll: 'readonly',
        afterEach: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        jest: 'readonly',
        process: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['dev/public/*.js'],
    languageOptions: {
      sourceType: 'script',
      globals: {
        addEventListener: 'readonly',
        document: 'readonly',
        innerHeight: 'readonly',
        location: 'readonly',
        matchMedia: 'readonly',
        URLSearchParams: 'readonly',
      },
    },
  },
  {
    // Factories passed to jest.mock() cannot use imports.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright names a fixture's callback `use` and requires a destructured first parameter.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['index.ts', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src'],
              from: './dev',
              message: 'The release must build without dev/.',
            },
            {
              target: ['./src/!(platform)/**', './src/platform/*.{ts,tsx}'],
              from: './src/platform/native',
              message: 'Only entry points import native services. Use PlatformServices.',
            },
            {
              target: ['./src/api', './src/components', './src/platform', './src/utils'],
              from: './src/features',
              message: 'Shared code must not depend on a feature.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'sessionStorage'],
      'no-restricted-syntax': [
        'error',
        ...hermesRestrictions,
        ...phoneImportRestrictions,
        browserRestriction,
        colorRestriction,
      ],
    },
  },
  {
    files: ['src/app/theme/**', 'src/**/illustrations/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...hermesRestrictions, browserRestriction] },
  },
);
