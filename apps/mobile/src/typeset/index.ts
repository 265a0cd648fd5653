export { splitFormulas } from '@notebook/domain';
export * from './html.ts';
export * from './math-text.tsx';
