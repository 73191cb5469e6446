import { IMPORT_FIELDS, type ImportKind, type ImportOptions, type ImportPreview } from "@rollaway/contracts";
import type { Scope } from "../lib/context";
import { formatCsvHeader, formatCsvRows } from "../lib/sheets/csv";
import { curriculumImporter } from "./import/curriculum";
import type { Importer } from "./import/importer";
import { PreviewBuilder } from "./import/preview";
import { resultsImporter } from "./import/results";
import { rosterImporter } from "./import/roster";
import { parseSheet } from "./import/sheet";
import { statesImporter } from "./import/states";
import { once, writeAcademy } from "./write.service";

const IMPORTERS: { [Kind in ImportKind]: Importer<Kind> } = {
  roster: rosterImporter,
  curriculum: curriculumImporter,
  states: statesImporter,
  results: resultsImporter,
};

/** Rows are matched to saved records, so a repeat adds nothing. With `keyHash`, it also keeps edits made in between. */
export async function importSheet(
  scope: Scope,
  kind: ImportKind,
  bytes: Buffer,
  { commit, columns, ...answers }: ImportOptions & { commit: boolean },
  keyHash?: string,
): Promise<ImportPreview> {
  const importer = IMPORTERS[kind];
  const preview = new PreviewBuilder(answers);
  const sheet = await parseSheet(bytes, { ...importer, labels: IMPORT_FIELDS[kind] }, preview, columns);
  const planChanges = await importer.parseRows(sheet.rows, preview);
  if (commit) {
    await writeAcademy(scope, scope.actor.academyId, async (write) => {
      const saveChanges = await planChanges(write);
      await once(write, keyHash, async () => {
        preview.requireCommittable();
        await saveChanges(write);
      });
    });
  } else {
    await planChanges(scope);
  }
  return { saved: commit, columns: sheet.columns, ...preview.buildSummary() };
}

export function buildImportTemplate(kind: ImportKind): string {
  const labels: Record<string, string> = IMPORT_FIELDS[kind];
  const rows: Record<string, string>[] = IMPORTERS[kind].templateRows;
  const fields = Object.keys(rows[0] ?? {});
  const header = formatCsvHeader(fields.map((field) => labels[field]));
  return header + formatCsvRows(rows.map((row) => fields.map((field) => row[field])));
}
