import { expect, test } from 'vitest';
import { moveAttempts, nextId } from '../src/index.ts';

const [QUESTION, ATTEMPT] = ['3b241101-e2bb-4255-8caf-4136c566a962', '0f8fad5b-d9cb-469f-a165-70867728950e'];

test('a kept question and its attempts take the ids that released apps give them', () => {
  expect(nextId(QUESTION)).toBe('8692015e-9a08-5d2f-9685-66fa49abb69a');
  expect(moveAttempts([{ id: ATTEMPT, overrules: null }], QUESTION)[0].id).toBe('77a1d991-793a-5dab-afed-1578eb963f17');
});
