/** The API gave no usable answer: no network, a time-out, or a proxy's or hotspot's page in its place. */
export class UnreachableError extends Error {}

/** Signing in would wipe work that another account has not sent. */
export class UnsentWorkError extends Error {
  readonly unsent: number;

  constructor(unsent: number) {
    super(`Another account has ${unsent} unsent records on this phone`);
    this.unsent = unsent;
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
