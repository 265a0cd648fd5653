export interface Pdf {
  /** Prints self-contained HTML on white A4 with no margin. Resolves to the address of a temporary file. */
  render(html: string): Promise<string>;
}

export interface SharedFile {
  uri: string;
  /** The name that the receiver sees, with its extension. */
  name: string;
  mimeType: string;
}

export interface Share {
  /** Opens the system's share sheet, which also prints. Cancelling is no error. */
  file(file: SharedFile): Promise<void>;
}

export interface DocumentPicker {
  /** The address of a temporary copy; null if the user cancels. */
  pick(kind: 'zip' | 'pdf'): Promise<string | null>;
}
