import { ApiError, fieldError, type ImportColumn, MAX_IMPORT_ROWS, NO_FIELD } from "@rollaway/contracts";
import { createRowLimitError, type GridRow, getUsedWidth } from "../../lib/sheets/grid";
import type { HeaderAliases } from "../../lib/sheets/headers";
import { parseTables, type Table, UNBALANCED_QUOTE_MESSAGE } from "../../lib/sheets/table";
import type { ColumnRules } from "./importer";
import { type PreviewBuilder, quoteText, RowError, truncateText } from "./preview";
import { RowReader } from "./row-reader";

export interface SheetSchema extends ColumnRules<string> {
  labels: Record<string, string>;
}

interface Sheet {
  columns: ImportColumn[];
  rows: RowReader<string>[];
}

function getAcceptedHeaders({ labels, headerAliases }: SheetSchema): HeaderAliases {
  return Object.fromEntries(
    Object.entries(labels).map(([field, label]) => [field, [label, ...(headerAliases[field] ?? [])]]),
  );
}

function findMissingFields({ requiredFields }: SheetSchema, fields: string[]): string[] {
  return requiredFields
    .filter((alternatives) => !alternatives.some((field) => fields.includes(field)))
    .flatMap((alternatives) => alternatives.slice(0, 1));
}

function chooseTable(tables: Table[], schema: SheetSchema, preview: PreviewBuilder): Table {
  const complete = tables.filter((table) => findMissingFields(schema, table.fields).length === 0);
  const candidates = complete.length > 0 ? complete : tables;
  const [best, secondBest] = candidates.toSorted((a, b) => b.matchCount - a.matchCount);
  if (!best) throw new ApiError("bad_input", "This file is empty.");
  if (tables.length === 1) return best;
  const name = preview.askQuestion(
    "sheet",
    "This workbook has several sheets. Which one is to be imported?",
    tables.map((table) => ({ value: table.name, label: table.name })),
    best.matchCount === secondBest?.matchCount ? undefined : best.name,
  );
  return tables.find((table) => table.name === name) ?? best;
}

/** If no header is recognised, asks whether the first row is data. */
function resolveFirstRow(table: Table, preview: PreviewBuilder): Table {
  if (table.matchCount > 0) return table;
  const { header, rows } = table;
  const answer = preview.askQuestion(
    "firstRow",
    `Row ${header.row} starts with ${quoteText(header.cells.find(Boolean) ?? "")}. Does it hold the columns' names?`,
    [
      { value: "header", label: "Yes" },
      { value: "data", label: "No, import it too" },
    ],
  );
  if (answer !== "data") return table;
  return { ...table, header: { row: header.row, cells: header.cells.map(() => "") }, rows: [header, ...rows] };
}

function parseColumnsOption(columnsOption: string, { labels }: SheetSchema): string[] {
  const fields = columnsOption.split(",").map((field) => field.trim() || NO_FIELD);
  const used = fields.filter((field) => field !== NO_FIELD);
  if (new Set(used).size === used.length && used.every((field) => Object.hasOwn(labels, field))) return fields;
  const allowed = Object.keys(labels).join(", ");
  throw fieldError("bad_input", "columns", `Give each column "${NO_FIELD}" or a field of its own: ${allowed}.`);
}

/** Omits repeats of the header row, and a final totals row. */
function getDataRows({ header, rows }: Table): GridRow[] {
  const hasTotalsRow = /^(grand )?totals?[\d\s:.,]*$/i.test(rows.at(-1)?.cells.join("") ?? "");
  const isHeader = ({ cells }: GridRow): boolean => header.cells.every((cell, index) => cell === (cells[index] ?? ""));
  return (hasTotalsRow ? rows.slice(0, -1) : rows).filter((row) => !isHeader(row));
}

/** An unquoted delimiter shifts the later cells into the wrong columns, even if the last of them is empty. */
function rejectShiftedRows(header: GridRow, rows: GridRow[], preview: PreviewBuilder): Promise<GridRow[]> {
  const headerLength = header.cells.length;
  // Some programs end every data row, but not the header, with a delimiter.
  const expectedLength = Math.max(headerLength, Math.min(...rows.map(({ cells }) => cells.length)));
  return preview.mapRows(rows, (row) => {
    const isTooLong = row.cells.length > expectedLength;
    const extraText = row.cells.slice(isTooLong ? getUsedWidth(header.cells) : headerLength).find(Boolean);
    if (!extraText && !isTooLong) return row;
    const cause = extraText ? `There is an extra cell, ${quoteText(extraText)}` : "There is an extra cell";
    throw new RowError(
      `${cause}: the row has ${row.cells.length} and the header has ${headerLength}. Text with a comma or semicolon in it needs "quotation marks" around it.`,
    );
  });
}

/** Finds the table in `bytes` and matches its columns to fields. `columnsOption` overrides the matching. */
export async function parseSheet(
  bytes: Buffer,
  schema: SheetSchema,
  preview: PreviewBuilder,
  columnsOption?: string,
): Promise<Sheet> {
  const { labels } = schema;
  const tables = await parseTables(bytes, getAcceptedHeaders(schema));
  const table = resolveFirstRow(chooseTable(tables, schema, preview), preview);
  if (table.rows.length > MAX_IMPORT_ROWS) throw createRowLimitError();

  const { header, unbalancedQuoteRow } = table;
  const dataRows = getDataRows(table);
  const rows = await rejectShiftedRows(header, dataRows, preview);
  const width = Math.max(...[header, ...rows].map(({ cells }) => getUsedWidth(cells)));
  const matchedFields = schema.matchByPosition?.(header.cells, table.fields) ?? table.fields;
  const fields = (columnsOption ? parseColumnsOption(columnsOption, schema) : matchedFields).slice(0, width);
  const missingFields = findMissingFields(schema, fields);
  for (const field of missingFields) preview.addProblem(header.row, `No column is matched to ${labels[field]}.`);
  if (unbalancedQuoteRow) preview.addProblem(unbalancedQuoteRow, UNBALANCED_QUOTE_MESSAGE);
  else if (dataRows.length === 0) preview.addProblem(header.row, "There are no rows below the header.");

  const layout = { labels, columnByField: new Map(fields.map((field, column) => [field, column])) };
  return {
    rows: missingFields.length > 0 ? [] : rows.map((row) => new RowReader(row, layout)),
    columns: Array.from({ length: width }, (_, column) => ({
      header: truncateText(header.cells[column] || `Column ${column + 1}`),
      example: truncateText(rows.find(({ cells }) => cells[column])?.cells[column] ?? ""),
      field: fields[column] ?? NO_FIELD,
    })),
  };
}
