import { Readable } from "node:stream";
import { exportLink, exportName, exportZip, requireFreshLink } from "../services/export.service";
import { linkHolder } from "../services/media.service";
import { attachment } from "./attachment";
import type { Router } from "./router";

export function exportRoutes({ on }: Router): void {
  on("createExportLink", async (scope, { body }) => ({ item: { url: exportLink(scope, body.contents) } }));
  on("downloadExport", async (context, { params, query, http }) => {
    const scope = await linkHolder(context, http.req.path, query.link);
    requireFreshLink(scope, params.until);
    const headers = attachment(exportName(scope), "application/zip");
    if (http.req.method === "HEAD") return http.body(null, 200, headers);
    const body = Readable.toWeb(await exportZip(scope, params.contents), { strategy: { highWaterMark: 1 } });
    return http.body(body as ReadableStream, 200, headers);
  });
}
