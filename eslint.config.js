const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TOOLING = ['dev', 'test', 'bench'];
const APP = ['app', 'components', 'constants', 'hooks', 'lib', 'store'];

/** Imports point one way: app → components → hooks, lib, store → domain ← backend. */
function layer(folders, barred, morePatterns = []) {
  const upward = {
    regex: `^(@/|(\\.\\./)+)(${[...barred, ...TOOLING].join('|')})(/|$)`,
    message: 'Imports point one way. See docs/architecture.md.',
  };
  return {
    files: folders.map((folder) => `${folder}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [upward, ...morePatterns] },
      ],
    },
  };
}

const serverTypesOnly = {
  regex: '^((@/|(\\.\\./)+)backend|zod)(/|$)',
  allowTypeImports: true,
  message: 'The app takes only types from the server.',
};

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '**/.expo', 'dev/.data', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // The type checker does the work of these, which parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  layer(['app'], [], [serverTypesOnly]),
  layer(['components'], ['app'], [serverTypesOnly]),
  layer(['constants', 'hooks', 'lib', 'store'], ['app', 'components'], [serverTypesOnly]),
  layer(['backend'], APP),
  layer(
    ['domain'],
    [...APP, 'backend'],
    [{ regex: '^[^.]', message: 'The rules are plain TypeScript.' }],
  ),
]);
