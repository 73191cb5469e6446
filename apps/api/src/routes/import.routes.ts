import { MAX_IMPORT_BYTES } from "@rollaway/contracts";
import { buildImportTemplate, importSheet } from "../services/import.service";
import { addStarterCurriculum, listStarterCurricula } from "../services/starter.service";
import { buildAttachmentHeaders } from "./attachment";
import { readBytes } from "./request";
import type { Router } from "./router";

export function importRoutes({ on, write }: Router): void {
  on("importSheet", async (scope, { params, query, http, keyHash }) => {
    const bytes = await readBytes(http, MAX_IMPORT_BYTES);
    return { item: await importSheet(scope, params.kind, bytes, query, keyHash(scope.actor.id, bytes)) };
  });
  on("getImportTemplate", async (_context, { params: { kind }, http }) =>
    http.body(
      buildImportTemplate(kind),
      200,
      buildAttachmentHeaders(`rollaway-${kind}.csv`, "text/csv; charset=utf-8"),
    ),
  );
  on("listStarterCurricula", async () => ({ items: listStarterCurricula() }));
  write("addStarterCurriculum", (tx, { params }) => addStarterCurriculum(tx, params.sport));
}
