import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { type HashFunction, RXDB_VERSION } from 'rxdb';
import type { DatabaseEngine } from '../../ports/database.ts';
import { SqlConnection } from './connection.ts';
import type { SqlDriver } from './driver.ts';
import { SqliteStorageInstance } from './storage-instance.ts';

/** Hermes has no `crypto.subtle`. RxDB hashes nothing but text while attachments are unused. */
const hashFunction: HashFunction = async (input) => bytesToHex(sha256(utf8ToBytes(input as string)));

/** An RxDB storage on SQLite: a table for each collection, and a transaction for each write. */
export function sqliteEngine(driver: SqlDriver): DatabaseEngine {
  const connection = new SqlConnection(driver);
  return {
    hashFunction,
    storage: {
      name: 'notebook-sqlite',
      rxdbVersion: RXDB_VERSION,
      createStorageInstance: (params) => SqliteStorageInstance.open(connection, params),
    },
  };
}
