import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@rollaway/contracts";
import { type Cell, formatCsvHeader, formatCsvRows } from "../../lib/sheets/csv";
import type { ZipEntry } from "../../lib/zip";
import type { ExportScope } from "./scope";

/** Maps each column's header to the getter of its cell. */
type Columns<Row> = Record<string, (row: Row) => Cell>;

type Batches<Row> = Iterable<Row[]> | AsyncIterable<Row[]>;

function formatRows<Row>(rows: Row[], columns: Columns<Row>): string {
  const getters = Object.values(columns);
  return formatCsvRows(rows.map((row) => getters.map((getCell) => getCell(row))));
}

export function buildCsvFile<Row>(name: string, batches: Batches<Row>, columns: Columns<NoInfer<Row>>): ZipEntry {
  async function* generateContent(): AsyncGenerator<string> {
    yield formatCsvHeader(Object.keys(columns));
    for await (const rows of batches) if (rows.length > 0) yield formatRows(rows, columns);
  }
  return { name: `${name}.csv`, content: generateContent() };
}

/** Splits a table into files that are each within `MAX_IMPORT_ROWS` and `MAX_IMPORT_BYTES`. */
export async function* buildImportableFiles<Row>(
  name: string,
  batches: Batches<Row>,
  columns: Columns<NoInfer<Row>>,
): AsyncGenerator<ZipEntry> {
  const header = formatCsvHeader(Object.keys(columns));
  const maxBodyBytes = MAX_IMPORT_BYTES - Buffer.byteLength(header);
  let part = { number: 1, lines: [] as string[], bytes: 0 };
  const buildPartFile = (): ZipEntry => ({
    name: part.number === 1 ? `${name}.csv` : `${name}-${part.number}.csv`,
    content: [header + part.lines.join("")],
  });
  for await (const rows of batches) {
    for (const row of rows) {
      const line = formatRows([row], columns);
      const bytes = Buffer.byteLength(line);
      if (part.lines.length === MAX_IMPORT_ROWS || part.bytes + bytes > maxBodyBytes) {
        yield buildPartFile();
        part = { number: part.number + 1, lines: [], bytes: 0 };
      }
      part.lines.push(line);
      part.bytes += bytes;
    }
  }
  yield buildPartFile();
}

export async function* flatMapBatches<Row, Part>(
  batches: Batches<Row>,
  mapRow: (row: Row) => Part[],
): AsyncGenerator<Part[]> {
  for await (const rows of batches) yield rows.flatMap(mapRow);
}

/** Returns `[undefined]` for no items, so that a record without children still gets a row, as in a left join. */
export function padIfEmpty<Item>(items: Item[] = []): (Item | undefined)[] {
  return items.length > 0 ? items : [undefined];
}

export function formatFlag(isTrue: boolean | undefined): string {
  return isTrue ? "Yes" : "";
}

export function buildSkillColumns({ skills }: ExportScope): Columns<{ skillId: string | null }> {
  return {
    Discipline: ({ skillId }) => skills.get(skillId)?.discipline,
    Level: ({ skillId }) => skills.get(skillId)?.level,
    Skill: ({ skillId }) => skills.get(skillId)?.skill,
  };
}
