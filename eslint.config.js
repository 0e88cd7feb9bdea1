import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const otherPackages = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message: 'Packages share code through the contract.',
});
const folders = (names, message) => ({ regex: `^(\\.\\./)+(${names.join('|')})(/|$)`, message });

/** Holds the one-way imports that docs/architecture.md describes. */
function forbidImports(files, ...patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const appImports = [
  otherPackages('server', 'widget', 'contract'),
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the barrel is 2.6 MB.',
  },
];
const serverImports = otherPackages('app', 'widget', 'contract');

export default defineConfig(
  globalIgnores(['**/dist', '.cache', 'data', 'test-results', 'app/ios', 'app/android', 'app/.expo']),
  {
    files: ['app/**'],
    extends: [expo],
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
    },
  },
  js.configs.recommended,
  tseslint.configs.strict,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-properties': [
        'error',
        { object: 'vi', property: 'mock', message: 'Test files share their modules.' },
      ],
    },
  },
  { files: ['app/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(['contract/**'], otherPackages('app', 'server', 'widget')),
  forbidImports(['widget/**'], otherPackages('app', 'server', 'contract')),
  forbidImports(['server/**'], serverImports),
  forbidImports(
    ['server/src/inbox/**'],
    serverImports,
    folders(['channels', 'flows', 'language'], 'The inbox knows no provider or add-on.'),
  ),
  forbidImports(['app/**'], ...appImports),
  forbidImports(
    ['app/src/ui/**'],
    ...appImports,
    folders(['api', 'store', 'sync', 'screens', 'components', 'navigation'], 'ui knows nothing of the product.'),
  ),
  forbidImports(
    ['app/src/{api,store,sync,native,lib}/**'],
    ...appImports,
    folders(['screens', 'components', 'navigation', 'ui'], 'Logic does not import views.'),
  ),
);
