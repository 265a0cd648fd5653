export * from './common.ts';
export * from './dates.ts';
export * from './errors.ts';
export * from './i18n.ts';
