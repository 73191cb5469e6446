export interface PickedFile {
  name: string;
  /** Undefined if the file is larger than `maxBytes`; it is then never read. */
  bytes?: Uint8Array<ArrayBuffer>;
}

/** The system's file picker and downloads. */
export interface Documents {
  /** Resolves to undefined if the user cancels. */
  pickSpreadsheet(maxBytes: number): Promise<PickedFile | undefined>;
  /** Passes `url` to the system, which streams the file to disk and shows its progress. */
  downloadFile(url: string): Promise<void>;
}
