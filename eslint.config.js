import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const inApp = (...folders) => folders.map((folder) => `frontend/src/${folder}`);

// Each layer may import only from those after it.
const APP_LAYERS = [
  inApp('navigation'),
  inApp('screens'),
  inApp('components', 'hooks', 'context'),
  inApp('store', 'api'),
  inApp('channels'),
  inApp('styles', 'locales', 'config', 'utils'),
];

const domains = readdirSync(new URL('backend/apps', import.meta.url)).filter(
  (name) => !name.endsWith('.js'),
);

const screenAreas = readdirSync(new URL('frontend/src/screens', import.meta.url));

const zones = [
  { target: ['frontend', 'backend', 'rules'], from: ['dev', 'test'] },
  { target: ['frontend', 'rules'], from: 'backend' },
  { target: ['backend', 'rules'], from: 'frontend' },
  { target: 'backend/platform', from: 'backend/apps' },
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  ...screenAreas.map((area) => ({
    target: inApp(`screens/${area}`),
    from: 'frontend/src/screens',
    except: [area],
    message: 'What two areas share belongs in components or hooks.',
  })),
  ...domains.map((domain) => ({
    target: `backend/apps/${domain}`,
    from: 'backend/apps',
    except: [domain, ...domains.map((other) => `${other}/index.js`)],
    message: 'Domains meet through index.js.',
  })),
];

const forbidImports = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/*.generated.js', 'data/', 'test-results/'] },
  js.configs.recommended,
  {
    plugins: { import: imports },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-use-before-define': ['error', { functions: false, variables: false }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  { ignores: ['frontend/src/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: ['rules/**'], rules: forbidImports('^(?!zod$|\\.)', 'Rules import only zod.') },
  {
    files: ['backend/**', 'rules/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': [
        'error',
        ...['withResolvers', 'groupBy', 'fromAsync'].map((property) => ({
          property,
          message: 'The server should still start on Node 20.',
        })),
      ],
    },
  },
  {
    files: ['backend/apps/**/*{r,R}outes.js'],
    rules: forbidImports('[qQ]ueries\\.js$', 'Routes call services.'),
  },
  {
    files: ['backend/apps/**/*{q,Q}ueries.js'],
    rules: forbidImports('([sS]ervice|[rR]outes)\\.js$', 'Queries hold only SQL.'),
  },
  {
    files: ['frontend/**/*.js', 'dev/index.js', 'test/frontend/**/*.js'],
    plugins: { react, 'react-hooks': hooks },
    settings: { react: { version: '19' } },
    languageOptions: {
      globals: { ...globals['shared-node-browser'], process: 'readonly', require: 'readonly' },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...forbidImports(
        '^(date-fns(/locale)?|@expo-google-fonts/inter|react-native-progress)$',
        'Import the one module: the whole package would be bundled.',
      ),
    },
  },
  {
    files: ['**/*.web.js', 'frontend/editor/**', 'test/browser/**', 'dev/bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['frontend/serviceWorker.js'], languageOptions: { globals: globals.serviceworker } },
];
