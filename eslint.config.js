import parser from '@typescript-eslint/parser';
import regexp from 'eslint-plugin-regexp';

// Biome does all other linting. It has no rule for a pattern that some text can keep busy for hours.
export default [
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    languageOptions: { parser },
    plugins: { regexp },
    rules: { 'regexp/no-super-linear-backtracking': ['error', { report: 'potential' }] },
  },
];
