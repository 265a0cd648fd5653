export * from './html.ts';
export * from './math-text.tsx';
export * from './segments.ts';
