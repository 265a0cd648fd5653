import { v4, v5 } from 'uuid';

export function newId(): string {
  return v4();
}

/** The same on every phone and at every try, so whatever is made under it is made once. */
export function derivedId(id: string, purpose: string): string {
  return v5(purpose, id);
}
