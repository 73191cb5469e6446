export interface PrintablePage {
  /** Names the file, and the print job. */
  title: string;
  html: string;
}

/** Puts a page from the server on paper, or into a PDF. */
export interface Printer {
  /** What `send` opens: a print dialog, or a share sheet that holds a PDF. */
  outlet: "print" | "share";
  /** The page with the app's own typeface added. */
  typeset(html: string): Promise<string>;
  send(page: PrintablePage): Promise<void>;
}
