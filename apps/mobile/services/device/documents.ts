export interface PickedFile {
  name: string;
  /** Left out, and never read, where the file is over the limit. */
  bytes?: Uint8Array<ArrayBuffer>;
}

/** The files that people bring to the app, and take away from it. */
export interface Documents {
  /** Resolves to nothing when the person backs out. */
  pickSpreadsheet(maxBytes: number): Promise<PickedFile | undefined>;
  /** Hands an address to the system, which streams the file to disk and shows its progress. */
  download(url: string): Promise<void>;
}
