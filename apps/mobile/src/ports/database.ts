import type { HashFunction, RxStorage } from 'rxdb';

export interface DatabaseEngine {
  storage: RxStorage<unknown, unknown>;
  hashFunction?: HashFunction;
}
