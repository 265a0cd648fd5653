export interface OpenFile {
  bytes: number;
  /** Like `slice`: the whole by default, and nothing past the end. */
  read(start?: number, end?: number): Promise<Uint8Array>;
}

/** The app's own lasting files. Paths are relative, since iOS moves the app's folder on an update. Writes are atomic. */
export interface Files {
  /** Copies a temporary file in. */
  keep(uri: string, path: string): Promise<void>;
  /** An address that an image view, `Images` or the share sheet can open; null if there is no such file. */
  locate(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  /** Any file, by its address. It needs no closing. */
  open(uri: string): Promise<OpenFile>;
  /** The file appears only once `produce` has resolved. */
  write(path: string, produce: (append: (chunk: Uint8Array) => Promise<void>) => Promise<void>): Promise<void>;
  /** Every file under a folder. */
  list(folder: string): Promise<{ path: string; bytes: number }[]>;
  /** Removes a file, or a folder with all that it holds. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** PUTs the file's bytes. Rejects only when no answer came. */
  upload(path: string, url: string, contentType: string): Promise<{ status: number; body: string }>;
  /** Stores the body only when the status is 200. Rejects only when no whole answer came. */
  download(url: string, path: string): Promise<{ status: number }>;
}
