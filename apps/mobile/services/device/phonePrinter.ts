import type { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { addFontFaces } from "./pageFonts";
import type { Printer } from "./printer";

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
// iOS reads its margins from this option. Android reads the document's `@page` rule.
const MARGIN_POINTS = { top: 34, right: 34, bottom: 34, left: 34 };
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|CR|GT|PA|PR|VE)\b/;
// 60 code points of up to 4 bytes fit the 255-byte limit on file names.
const MAX_FILE_NAME_LENGTH = 60;
const OUTPUT_DIRECTORY_NAME = "reports";

// The WebView that renders the PDF has no access to the app's files.
async function readAsDataUrl(font: Asset): Promise<string> {
  const { localUri } = await font.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? font.uri).base64()}`;
}

function buildFileName(title: string): string {
  const sanitized = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim();
  return `${[...sanitized].slice(0, MAX_FILE_NAME_LENGTH).join("")}.pdf`;
}

function getPaperSize(): { width: number; height: number } {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return LETTER_REGIONS.test(locale) ? LETTER_POINTS : A4_POINTS;
}

async function deleteFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const phonePrinter: Printer = {
  dialog: "share",
  embedFonts: (html) => addFontFaces(html, readAsDataUrl),
  async printPage({ title, html }) {
    const { uri } = await printToFileAsync({ html, ...getPaperSize(), margins: MARGIN_POINTS, textZoom: 100 });
    // The receiving app may read the PDF after `shareAsync` resolves, so it is kept until the next one or sign-out.
    await deleteFiles();
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
    directory.create();
    const pdf = new File(directory, buildFileName(title));
    await new File(uri).move(pdf);
    await shareAsync(pdf.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: title });
  },
  deleteFiles,
};
