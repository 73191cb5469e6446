import { ANY_ADMIN } from "./callers";

const EXPORTERS = [...ANY_ADMIN, "parent", "otherFamily"];
const body = { contents: "tables" };

export default {
  createExportLink: { allowed: EXPORTERS, input: () => ({ body }) },
  downloadExport: {
    allowed: EXPORTERS,
    // A caller who cannot create a link sends the admin's path with no signature.
    async input({ admin }, { caller }) {
      const ownReply = await caller.call("createExportLink", { body }).catch(() => null);
      const url = new URL((ownReply ?? (await admin.call("createExportLink", { body }))).item.url);
      const [until, contents] = url.pathname.split("/").slice(-2);
      return { params: { until, contents }, query: { link: ownReply ? url.searchParams.get("link") : "" } };
    },
  },
};
