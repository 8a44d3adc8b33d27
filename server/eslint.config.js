import javascript from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist/', '.data/'] },
  javascript.configs.recommended,
  { rules: { 'max-lines': ['error', { max: 300, skipBlankLines: true }] } },
  // TypeScript checks the names in JavaScript files too (checkJs).
  { rules: { 'no-undef': 'off' } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['src/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: 'tsconfig.build.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'no-console': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
);
