export interface PrintablePage {
  /** The name of the PDF file or print job. */
  title: string;
  html: string;
}

/** Outputs an HTML document to paper or PDF. */
export interface Printer {
  /** What `printPage` opens: the print dialog, or the share sheet with a PDF. */
  dialog: "print" | "share";
  /** Returns `html` with `@font-face` rules for the app's fonts. */
  embedFonts(html: string): Promise<string>;
  printPage(page: PrintablePage): Promise<void>;
  /** Deletes the files that `printPage` left on the device. */
  deleteFiles(): Promise<void>;
}
