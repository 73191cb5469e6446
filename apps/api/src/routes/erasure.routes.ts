import { deleteAcademy } from "../services/academy-deletion.service";
import { wasErased } from "../services/erased-id.service";
import { deleteAccount, eraseMember } from "../services/erasure.service";
import type { Router } from "./router";

export function erasureRoutes({ on, write }: Router): void {
  on("deleteAccount", async (context, { address, body }) => {
    await deleteAccount(context, address, context.caller.userId, body.password);
    return {};
  });
  on("getAccountDeletion", async ({ db }, { params }) => ({ item: { deleted: await wasErased(db, params.id) } }));
  write("eraseMember", (tx, { params }) => eraseMember(tx, params.id));
  on("deleteAcademy", async (scope, { address, body }) => {
    await deleteAcademy(scope, address, body.password);
    return {};
  });
}
