import { z } from "zod";
import { type Endpoints, itemOf } from "../endpoint";
import { signedLinkQuery } from "./videos";

export const EXPORTERS = ["admin", "parent"] as const;

const contentsSchema = z.enum(["tables", "everything"]).describe("Everything adds the clips and voice notes");
export type ExportContents = z.infer<typeof contentsSchema>;

export const exportEndpoints = {
  createExportLink: {
    method: "POST",
    path: "/exports",
    summary: "Get a short-lived link to a zip of all that the caller may read",
    access: EXPORTERS,
    body: z.object({ contents: contentsSchema.default("tables") }),
    reply: itemOf(z.object({ url: z.string() })),
  },
  downloadExport: {
    method: "GET",
    path: "/media/exports/:until/:contents",
    summary: "Download an export by its signed link",
    access: "public",
    params: z.object({ until: z.string().max(20), contents: contentsSchema }),
    query: signedLinkQuery,
    reply: "application/zip",
  },
} as const satisfies Endpoints;
