/** All that screens use of the data layer. `services/` documents the actions, and `hooks/` shows their data. */
export * from './hooks/captures.ts';
export * from './hooks/local.ts';
export * from './hooks/provider.tsx';
export * from './hooks/questions.ts';
export * from './hooks/session.ts';
export { derivedId, newId } from './ids.ts';
export { openAppData } from './open-app-data.ts';
export { withoutStaleAnswer } from './questions/corrected-text.ts';
export { countBySubject, filterQuestions } from './questions/filter.ts';
export * from './services/index.ts';
export { outcomesOf } from './store/history.ts';
