import type { Observable } from 'rxjs';

/** A value that can be read at once and emits on subscription and on every change. */
export type Live<Value> = Observable<Value> & { readonly value: Value };

/** How long a delete can be undone. It is sent only afterwards, and then stays a delete. */
export const UNDO_MS = 10_000;

/** Resolves to false when it came too late. */
export type Undo = () => Promise<boolean>;
