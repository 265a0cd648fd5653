import type { MarkedItem } from '@notebook/domain';

export function item(fields: Partial<MarkedItem> & { markedByUser?: boolean }): MarkedItem {
  return {
    subject: 'other',
    difficulty: 2,
    errorType: 'unknown',
    label: '',
    question: 'Choose one.',
    detected: 'A',
    expected: '',
    correct: null,
    unscored: 'needs-checking',
    explanation: '',
    answerSource: 'none',
    slip: null,
    box: { x: 0, y: 0, width: 1, height: 1 },
    answerBox: null,
    ...fields,
  };
}
