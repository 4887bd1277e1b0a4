const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', '**/*.test.ts', '**/*.test.tsx'];
const UI_LAYERS = ['screens', 'navigation', 'components'];

/** Forbids the production `files` to import dev/, the named layers of src/, and `packages`. */
function restrictImports(files, layers, packages = []) {
  const patterns = [
    {
      regex: '(^|/)(dev|e2e|scripts)/',
      message: 'Production code must not import development code.',
    },
    { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons one by one.' },
    ...layers.map((layer) => ({
      regex: `^(@/|(\\.\\./)+)${layer}/`,
      message: 'Imports point one way: screens, components, hooks, stores, services, domain.',
    })),
    ...packages.map((name) => ({
      regex: `^${name}`,
      message: 'This layer has no React and no I/O.',
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['server', 'output', 'ios', 'android', '**/dist', '**/.expo', '**/*.generated.ts']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked],
    // Tests are not type-checked, so ESLint is what finds an undefined name in them.
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: { 'no-undef': 'error' },
  },
  restrictImports(['index.ts', 'src/**', 'modules/**/*.ts'], []),
  restrictImports(['src/components/**'], ['screens']),
  restrictImports(['src/hooks/**'], ['screens', 'components']),
  restrictImports(['src/stores/**'], [...UI_LAYERS, 'hooks']),
  restrictImports(['src/services/**'], [...UI_LAYERS, 'hooks', 'stores']),
  restrictImports(['src/model-engine/**'], [...UI_LAYERS, 'hooks', 'stores', 'services']),
  restrictImports(
    ['src/domain/**'],
    [...UI_LAYERS, 'hooks', 'stores', 'services', 'model-engine'],
    ['react', 'expo', 'node:'],
  ),
  prettier,
);
