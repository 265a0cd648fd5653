import type { Readable } from 'node:stream';

export interface FileStream {
  stream: Readable;
  bytes: number;
}

/** Holds photos, restored pages and PDFs. Paths are relative and use `/`. */
export interface FileStore {
  /**
   * Stores the whole file or nothing. A file that is already there is kept as it is;
   * of two that are written at the same time, either may stay.
   * Rejects with the `storage-full` ApiError when there is no room.
   */
  put(path: string, content: Uint8Array | FileStream): Promise<void>;
  /** Null when there is no such file. */
  get(path: string): Promise<FileStream | null>;
  /** Files that are already gone are no error. */
  remove(paths: string[]): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Rejects when the store cannot be reached. */
  check(): Promise<void>;
}

export function userFolder(userId: string): string {
  return `users/${userId}`;
}

export function filePath(userId: string, key: string): string {
  return `${userFolder(userId)}/${key}`;
}
