/** All that screens use of the data layer. `services/` documents the actions, and `hooks/` shows their data. */

export {
  hasEdits,
  isEdited,
  type ReviewedDraft,
  type ReviewState,
  reviewKey,
  reviewOf,
  withChange,
  withoutSaved,
  withReviewed,
} from './captures/review.ts';
export { type Shot, scanKey, type UnfinishedScan } from './captures/unfinished-scan.ts';
export * from './hooks/captures.ts';
export * from './hooks/grades.ts';
export * from './hooks/local.ts';
export * from './hooks/provider.tsx';
export * from './hooks/questions.ts';
export * from './hooks/session.ts';
export { newId } from './ids.ts';
export { openAppData } from './open-app-data.ts';
export { withoutContradicted } from './questions/corrections.ts';
export { countBySubject, filterQuestions } from './questions/filter.ts';
export { contentOfItem, instructionOf } from './questions/from-grade-item.ts';
export { carriedOver, repeatAttemptId, UNCOMPARED_KEY } from './questions/repeats.ts';
export { asShown, prepareSearch } from './questions/search.ts';
export * from './services/index.ts';
export { outcomesOf } from './store/history.ts';
