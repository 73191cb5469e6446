import { buffer, text } from "node:stream/consumers";
import { ApiError } from "@rollaway/contracts";
import readSheets from "read-excel-file/universal";
import { fromBufferPromise } from "yauzl";
import { type ZipEntry, zipStream } from "../zip";
import { type Grid, gridRow } from "./grid";

const MAX_UNPACKED_MB = 30;
const MAX_PARTS = 2000;
const MAX_CELLS = 10_000_000;
const MAX_ROW = 2 ** 20;

export function isZip(bytes: Buffer): boolean {
  return bytes.toString("latin1", 0, 4) === "PK\x03\x04";
}

function tooLarge(cause: string): ApiError {
  return new ApiError("too_large", `This workbook ${cause}. Copy the rows to import into a new one, or save as CSV.`);
}

/** The cells in the rectangle from A1 to a sheet's last filled one, all of which the reader allocates. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 0];
  for (const [tag, name] of xml.matchAll(/<(?:[^\s<>:/]+:)?(c|row)\s[^<]*/g)) {
    for (const [, address = ""] of tag.matchAll(/\br\s*=\s*["']([^"']*)/g)) {
      const [, letters = "", row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (!(Number(row) <= MAX_ROW)) return Number.POSITIVE_INFINITY;
      if (name === "row" || tag.indexOf(">") === tag.indexOf("/>") + 1) continue;
      const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      [rows, columns] = [Math.max(rows, Number(row)), Math.max(columns, column)];
    }
  }
  return rows * columns;
}

/** The workbook's XML. The reader has no limits of its own, so it is handed only what passed these. */
async function* checkedParts(bytes: Buffer): AsyncGenerator<ZipEntry> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw tooLarge("has too many sheets or pictures");
  let [unpacked, sheets, widestSpan] = [0, 0, 0];
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    // yauzl fails an entry that unpacks to more than it declares.
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_MB * 1e6) throw tooLarge(`unpacks to more than ${MAX_UNPACKED_MB} MB`);
    const xml = await text(await zip.openReadStreamPromise(entry));
    sheets += xml.match(/[<:]sheet\s/g)?.length ?? 0;
    if (xml.includes("sheetData")) widestSpan = Math.max(widestSpan, cellsSpanned(xml));
    if (sheets * widestSpan > MAX_CELLS) throw tooLarge("has cells too far down or across");
    // The reader would take an error such as #REF! for an empty cell. As text, it is reported with its row.
    yield { name: entry.fileName, content: [xml.replaceAll(' t="e">', ' t="str">')], stored: true };
  }
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "#NUM!";
  // A spreadsheet shows 15 digits, and stores 0.1 + 0.2 with 17.
  return typeof value === "number" ? String(Number(value.toPrecision(15))) : String(value ?? "");
}

export async function readWorkbook(bytes: Buffer): Promise<Grid[]> {
  const sheets = await buffer(zipStream(checkedParts(bytes)))
    .then((checked) => readSheets(new Blob([checked])))
    .catch((error: unknown) => {
      if (error instanceof ApiError) throw error;
      throw new ApiError("bad_input", "This file is damaged, or isn't an XLSX workbook. Save it again as XLSX or CSV.");
    });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, index) =>
      cells.some((cell) => cell !== null) ? gridRow(index + 1, cells.map(cellText)) : [],
    ),
  }));
}
