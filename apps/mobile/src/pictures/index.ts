export * from './picture.tsx';
export * from './source.ts';
export * from './svg.ts';
