export * from './picture.tsx';
export * from './place.ts';
export * from './source.ts';
export * from './svg.ts';
export * from './turned-image.tsx';
