import type { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { withAppFonts } from "./pageFonts";
import type { Printer } from "./printer";

// In points.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
// iOS takes its margins from here, and Android from the page's own styles.
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|CR|GT|PA|PR|VE)\b/;
// At four bytes each, these still fit the 255 of a file's name.
const MAX_NAME_CHARACTERS = 60;

// The web view that prints can't read the app's files.
async function inlined(font: Asset): Promise<string> {
  const { localUri } = await font.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? font.uri).base64()}`;
}

function fileNameOf(title: string): string {
  const plain = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim();
  return `${[...plain].slice(0, MAX_NAME_CHARACTERS).join("")}.pdf`;
}

export const phonePrinter: Printer = {
  outlet: "share",
  typeset: (html) => withAppFonts(html, inlined),
  async send({ title, html }) {
    const paper = LETTER_REGIONS.test(new Intl.DateTimeFormat().resolvedOptions().locale) ? LETTER : A4;
    const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS, textZoom: 100 });
    // The receiving app may read the file after the sheet closes, so it stays until the next one is made.
    const folder = new Directory(Paths.cache, "reports");
    if (folder.exists) folder.delete();
    folder.create();
    const pdf = new File(folder, fileNameOf(title));
    await new File(uri).move(pdf);
    await shareAsync(pdf.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: title });
  },
};
