import { Readable } from "node:stream";
import { createExportLink, createExportStream, getExportFileName, requireValidLink } from "../services/export.service";
import { linkHolder } from "../services/media.service";
import { buildAttachmentHeaders } from "./attachment";
import type { Router } from "./router";

export function exportRoutes({ on }: Router): void {
  on("createExportLink", async (scope, { body }) => ({ item: { url: createExportLink(scope, body.contents) } }));
  on("downloadExport", async (context, { params, query, http }) => {
    const scope = await linkHolder(context, http.req.path, query.link);
    requireValidLink(scope, params.until);
    const headers = buildAttachmentHeaders(getExportFileName(scope), "application/zip");
    if (http.req.method === "HEAD") return http.body(null, 200, headers);
    const body = Readable.toWeb(await createExportStream(scope, params.contents), { strategy: { highWaterMark: 1 } });
    return http.body(body as ReadableStream, 200, headers);
  });
}
