import { ApiError, fieldError, type ImportColumn, MAX_IMPORT_ROWS, NO_FIELD } from "@rollaway/contracts";
import { filledWidth, type GridRow, tooManyRows } from "../../lib/sheets/grid";
import { BAD_QUOTE, readTables, type Table } from "../../lib/sheets/table";
import { Cells } from "./cells";
import type { SheetShape } from "./importer";
import { quoted, type Review, RowProblem, shortened } from "./review";

type Shape = SheetShape<string> & { labels: Record<string, string> };

function lacking({ required }: Shape, fields: string[]): string[] {
  return required.flatMap((choices) => (choices.some((field) => fields.includes(field)) ? [] : choices.slice(0, 1)));
}

function chooseTable(tables: Table[], shape: Shape, review: Review): Table {
  const fitting = tables.filter((table) => lacking(shape, table.fields).length === 0);
  const [best, next] = (fitting.length > 0 ? fitting : tables).toSorted((a, b) => b.matched - a.matched);
  if (!best) throw new ApiError("bad_input", "This file is empty.");
  if (tables.length === 1) return best;
  const name = review.ask(
    "sheet",
    "This workbook has several sheets. Which one is to be imported?",
    tables.map((table) => ({ value: table.name, label: table.name })),
    best.matched === next?.matched ? undefined : best.name,
  );
  return tables.find((table) => table.name === name) ?? best;
}

function withHeaderSettled(table: Table, review: Review): Table {
  if (table.matched > 0) return table;
  const { header, rows } = table;
  const answer = review.ask(
    "firstRow",
    `Row ${header.row} starts with ${quoted(header.cells.find(Boolean) ?? "")}. Does it hold the columns' names?`,
    [
      { value: "header", label: "Yes" },
      { value: "data", label: "No, import it too" },
    ],
  );
  if (answer !== "data") return table;
  return { ...table, header: { row: header.row, cells: header.cells.map(() => "") }, rows: [header, ...rows] };
}

function chosenFields(columns: string, { labels }: Shape): string[] {
  const fields = columns.split(",").map((field) => field.trim() || NO_FIELD);
  const used = fields.filter((field) => field !== NO_FIELD);
  if (new Set(used).size === used.length && used.every((field) => Object.hasOwn(labels, field))) return fields;
  const known = Object.keys(labels).join(", ");
  throw fieldError("bad_input", "columns", `Give each column "${NO_FIELD}" or a field of its own: ${known}.`);
}

/** Leaves out a header that is repeated further down, and a total at the end. */
function dataRows({ header, rows }: Table): GridRow[] {
  const headerText = header.cells.join();
  const hasTotal = /^(grand )?totals?[\d\s:.,]*$/i.test(rows.at(-1)?.cells.join("") ?? "");
  return rows.slice(0, hasTotal ? -1 : undefined).filter(({ cells }) => cells.join() !== headerText);
}

/** A separator inside a cell pushes the later cells into the wrong columns, even where the last of them is empty. */
function alignedRows(header: GridRow, rows: GridRow[], review: Review): GridRow[] {
  const width = header.cells.length;
  const usualLength = Math.max(width, Math.min(...rows.map(({ cells }) => cells.length)));
  return review.eachRow(rows, (row) => {
    const extra = row.cells.slice(row.cells.length > usualLength ? filledWidth(header.cells) : width).find(Boolean);
    if (!extra && row.cells.length <= usualLength) return row;
    throw new RowProblem(
      `There is an extra cell${extra ? `, ${quoted(extra)}` : ""}: the row has ${row.cells.length} and the header has ${width}. Text with a comma or semicolon in it needs "quotation marks" around it.`,
    );
  });
}

/** Finds the table in a file and the field of each column, which `columns` overrules. */
export async function openSheet(
  bytes: Buffer,
  shape: Shape,
  columns: string | undefined,
  review: Review,
): Promise<{ columns: ImportColumn[]; rows: Cells<string>[] }> {
  const { labels, otherHeaders } = shape;
  const vocabulary = Object.entries(labels).map(([field, label]) => [field, [label, ...(otherHeaders[field] ?? [])]]);
  const tables = await readTables(bytes, Object.fromEntries(vocabulary));
  const table = withHeaderSettled(chooseTable(tables, shape, review), review);
  if (table.rows.length > MAX_IMPORT_ROWS) throw tooManyRows();

  const { header } = table;
  const data = dataRows(table);
  const rows = alignedRows(header, data, review);
  const width = Math.max(...[header, ...rows].map(({ cells }) => filledWidth(cells)));
  const fields = (columns ? chosenFields(columns, shape) : table.fields).slice(0, width);
  const unmatched = lacking(shape, fields);
  for (const field of unmatched) review.problem(header.row, `No column is matched to ${labels[field]}.`);
  if (table.badQuoteRow) review.problem(table.badQuoteRow, BAD_QUOTE);
  else if (data.length === 0) review.problem(header.row, "There are no rows below the header.");

  const layout = { labels, columns: new Map(fields.map((field, column) => [field, column])) };
  return {
    rows: unmatched.length > 0 ? [] : rows.map((row) => new Cells(row, layout)),
    columns: Array.from({ length: width }, (_, column) => ({
      header: shortened(header.cells[column] || `Column ${column + 1}`),
      example: shortened(rows.find(({ cells }) => cells[column])?.cells[column] ?? ""),
      field: fields[column] ?? NO_FIELD,
    })),
  };
}
