import { setImmediate as letOthersRun } from "node:timers/promises";
import { IMPORT_FIELDS, type ImportKind, type ImportOptions, type ImportPreview } from "@rollaway/contracts";
import type { Scope } from "../lib/context";
import { BYTE_ORDER_MARK, csvLines } from "../lib/sheets/csv";
import { curriculumImporter } from "./import/curriculum";
import type { Importer, SheetShape } from "./import/importer";
import { resultsImporter } from "./import/results";
import { Review } from "./import/review";
import { rosterImporter } from "./import/roster";
import { openSheet } from "./import/sheet";
import { statesImporter } from "./import/states";
import { writeAcademy } from "./write.service";

const IMPORTERS: { [Kind in ImportKind]: Importer<Kind> } = {
  roster: rosterImporter,
  curriculum: curriculumImporter,
  states: statesImporter,
  results: resultsImporter,
};

/** A repeat needs no idempotency key: the second time, every row is found as it is. */
export async function importSheet(
  scope: Scope,
  kind: ImportKind,
  bytes: Buffer,
  { commit, columns, ...answers }: ImportOptions & { commit: boolean },
): Promise<ImportPreview> {
  const importer = IMPORTERS[kind];
  const review = new Review(answers);
  const sheet = await openSheet(bytes, { ...importer, labels: IMPORT_FIELDS[kind] }, columns, review);
  await letOthersRun();
  const plan = importer.read(sheet.rows, review);
  if (commit) {
    await writeAcademy(scope, scope.actor.academyId, async (write) => {
      const save = await plan(write);
      review.requireWhole();
      await save(write);
    });
  } else {
    await plan(scope);
  }
  return { saved: commit, columns: sheet.columns, ...review.findings() };
}

export function importTemplate(kind: ImportKind): string {
  const labels: Record<string, string> = IMPORT_FIELDS[kind];
  const { examples }: SheetShape<string> = IMPORTERS[kind];
  const fields = Object.keys(examples[0] ?? {});
  return BYTE_ORDER_MARK + csvLines([labels, ...examples].map((row) => fields.map((field) => row[field])));
}
