export * from './a4.ts';
export * from './use-printer.ts';
