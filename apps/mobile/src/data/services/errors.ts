/** The API gave no usable answer: no network, a time-out, or a proxy's or hotspot's page in its place. */
export class UnreachableError extends Error {}

/** Signing in has met an account's work that only this phone holds. A `lost-account` is one that the server no longer knows. */
export class LeftWorkError extends Error {
  readonly by: 'other-account' | 'lost-account';
  readonly count: number;

  constructor(by: LeftWorkError['by'], count: number) {
    super(`Only this phone holds ${count} items (${by})`);
    this.by = by;
    this.count = count;
  }
}

/** A file is not on the phone and cannot be fetched now. */
export class MediaUnavailableError extends Error {}

export type ArchiveFault = 'not-an-archive' | 'newer-version' | 'damaged' | 'too-large';

export class ArchiveError extends Error {
  readonly fault: ArchiveFault;

  constructor(fault: ArchiveFault, message: string) {
    super(message);
    this.fault = fault;
  }
}
