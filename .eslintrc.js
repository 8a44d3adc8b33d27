module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server/', 'build/', 'src/types/openapi.generated.ts'],
  rules: {
    'max-lines': ['error', { max: 300, skipBlankLines: true }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-console': 'error',
        'no-nested-ternary': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
  ],
};
