import { once } from "node:events";
import { buffer, text } from "node:stream/consumers";
import { Worker } from "node:worker_threads";
import { ApiError } from "@rollaway/contracts";
import pLimit from "p-limit";
import { fromBufferPromise } from "yauzl";
import { iterateInTimeSlices } from "../time-slices";
import { createZipStream, type ZipEntry } from "../zip";
import { MAX_SPREADSHEET_ROWS } from "./csv";
import { appendRow, type Grid } from "./grid";

const MAX_UNPACKED_MB = 30;
const MAX_ZIP_ENTRIES = 2000;
const MAX_CELLS = 10_000_000;
/** Each thread holds a whole parsed workbook in memory. */
const MAX_WORKER_THREADS = 2;

const limitWorkerThreads = pLimit(MAX_WORKER_THREADS);

export function isZip(bytes: Buffer): boolean {
  return bytes.toString("latin1", 0, 4) === "PK\x03\x04";
}

function createLimitError(cause: string): ApiError {
  return new ApiError("too_large", `This workbook ${cause}. Copy the rows to import into a new one, or save as CSV.`);
}

/** `A` is 1 and `AA` is 27. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Counts the cells from A1 to a sheet's last non-empty row and column. read-excel-file allocates all of them. */
async function countAllocatedCells(sheetXml: string): Promise<number> {
  let rowCount = 0;
  let columnCount = 0;
  for await (const [tag, tagName] of iterateInTimeSlices(sheetXml.matchAll(/<(?:[^\s<>:/]+:)?(c|row)\s[^<]*/g))) {
    const isSelfClosing = tag.indexOf(">") === tag.indexOf("/>") + 1;
    for (const [, address = ""] of tag.matchAll(/\br\s*=\s*["']([^"']*)/g)) {
      const [, letters = "", digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (!digits || Number(digits) > MAX_SPREADSHEET_ROWS) return Number.POSITIVE_INFINITY;
      if (tagName === "row" || isSelfClosing) continue;
      rowCount = Math.max(rowCount, Number(digits));
      columnCount = Math.max(columnCount, parseColumnNumber(letters));
    }
  }
  return rowCount * columnCount;
}

/** Yields the workbook's XML entries. read-excel-file has no limits, so it receives only entries that pass these. */
async function* readEntriesWithinLimits(bytes: Buffer): AsyncGenerator<ZipEntry> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MAX_ZIP_ENTRIES) throw createLimitError("has too many sheets or pictures");
  let unpackedBytes = 0;
  let sheetCount = 0;
  let maxCellsPerSheet = 0;
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    // yauzl rejects an entry that unpacks to more than its declared `uncompressedSize`.
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > MAX_UNPACKED_MB * 1e6) throw createLimitError(`unpacks to more than ${MAX_UNPACKED_MB} MB`);
    const xml = await text(await zip.openReadStreamPromise(entry));
    sheetCount += xml.match(/[<:]sheet\s/g)?.length ?? 0;
    if (xml.includes("sheetData")) maxCellsPerSheet = Math.max(maxCellsPerSheet, await countAllocatedCells(xml));
    if (sheetCount * maxCellsPerSheet > MAX_CELLS) throw createLimitError("has cells too far down or across");
    // read-excel-file returns an error cell such as #REF! as empty. As a string, it is reported with its row.
    yield { name: entry.fileName, content: [xml.replaceAll(' t="e">', ' t="str">')], compress: false };
  }
}

function formatCellValue(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "#NUM!";
  // A spreadsheet displays 15 significant digits, but stores 0.1 + 0.2 with 17.
  if (typeof value === "number") return String(Number(value.toPrecision(15)));
  return String(value ?? "");
}

interface Worksheet {
  name: string;
  rows: { row: number; values: unknown[] }[];
}

/** read-excel-file parses synchronously, which on the main thread would delay every other request. */
async function readSheetsInWorker(bytes: Buffer): Promise<Worksheet[]> {
  const worker = new Worker(new URL("./workbook-worker.js", import.meta.url), { workerData: bytes, execArgv: [] });
  // `once` rejects if the worker emits "error".
  const [sheets] = await once(worker, "message");
  await worker.terminate();
  return sheets;
}

export async function parseWorkbook(bytes: Buffer): Promise<Grid[]> {
  const sheets = await buffer(createZipStream(readEntriesWithinLimits(bytes)))
    .then((checkedBytes) => limitWorkerThreads(() => readSheetsInWorker(checkedBytes)))
    .catch((error: unknown) => {
      if (error instanceof ApiError) throw error;
      throw new ApiError("bad_input", "This file is damaged, or isn't an XLSX workbook. Save it again as XLSX or CSV.");
    });
  const grids: Grid[] = [];
  for (const { name, rows } of sheets) {
    const grid: Grid = { name, rows: [] };
    for await (const { row, values } of iterateInTimeSlices(rows)) appendRow(grid, row, values.map(formatCellValue));
    grids.push(grid);
  }
  return grids;
}
