import { v5 } from 'uuid';

/** The same on every phone, on the server and at every try, so whatever is made under it is made once. */
export function derivedId(id: string, purpose: string): string {
  return v5(purpose, id);
}

/** A delete stays a delete, so a record that comes back takes the next id in a fixed chain. */
export function nextId(deletedId: string): string {
  return derivedId(deletedId, 'again');
}
