import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@rollaway/contracts";
import { BYTE_ORDER_MARK, type Cell, csvLines } from "../../lib/sheets/csv";
import type { ZipEntry } from "../../lib/zip";
import type { Source } from "./source";

/** Each column's header, and how a row fills it. */
type Columns<Row> = Record<string, (row: Row) => Cell>;

type Batches<Row> = Iterable<Row[]> | AsyncIterable<Row[]>;

export function headerLine(headers: string[]): string {
  return BYTE_ORDER_MARK + csvLines([headers]);
}

function linesOf<Row>(rows: Row[], columns: Columns<Row>): string {
  const cells = Object.values(columns);
  return csvLines(rows.map((row) => cells.map((cellOf) => cellOf(row))));
}

export function table<Row>(name: string, batches: Batches<Row>, columns: Columns<NoInfer<Row>>): ZipEntry {
  async function* content(): AsyncGenerator<string> {
    yield headerLine(Object.keys(columns));
    for await (const rows of batches) if (rows.length > 0) yield linesOf(rows, columns);
  }
  return { name: `${name}.csv`, content: content() };
}

/** A table in as many files as it takes for each to be within the importer's limits. */
export async function* importableTable<Row>(
  name: string,
  batches: Batches<Row>,
  columns: Columns<NoInfer<Row>>,
): AsyncGenerator<ZipEntry> {
  const header = headerLine(Object.keys(columns));
  const room = MAX_IMPORT_BYTES - Buffer.byteLength(header);
  let part = { number: 1, lines: [] as string[], bytes: 0 };
  const file = (): ZipEntry => ({
    name: part.number === 1 ? `${name}.csv` : `${name}-${part.number}.csv`,
    content: [header + part.lines.join("")],
  });
  for await (const rows of batches) {
    for (const row of rows) {
      const line = linesOf([row], columns);
      const bytes = Buffer.byteLength(line);
      if (part.lines.length === MAX_IMPORT_ROWS || part.bytes + bytes > room) {
        yield file();
        part = { number: part.number + 1, lines: [], bytes: 0 };
      }
      part.lines.push(line);
      part.bytes += bytes;
    }
  }
  yield file();
}

/** Turns each row into any number of them. */
export async function* expand<Row, Part>(batches: Batches<Row>, partsOf: (row: Row) => Part[]): AsyncGenerator<Part[]> {
  for await (const rows of batches) yield rows.flatMap(partsOf);
}

/** Something with no parts still needs a row of its own. */
export function orOneEmpty<Item>(items: Item[] = []): (Item | undefined)[] {
  return items.length > 0 ? items : [undefined];
}

export function yes(isTrue: boolean | undefined): string {
  return isTrue ? "Yes" : "";
}

export function skillColumns({ skills }: Source): Columns<{ skillId: string | null }> {
  return {
    Discipline: ({ skillId }) => skills.get(skillId)?.discipline,
    Level: ({ skillId }) => skills.get(skillId)?.level,
    Skill: ({ skillId }) => skills.get(skillId)?.skill,
  };
}
