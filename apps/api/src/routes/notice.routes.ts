import { readNotices } from "../services/notice.service";
import { registerPush, setPushPreference } from "../services/push.service";
import type { Router } from "./router";

export function noticeRoutes({ on, write }: Router): void {
  write("readNotices", (tx, { body }) => readNotices(tx, body.ids));
  write("setPushPreference", (tx, { params, body }) => setPushPreference(tx, params.kind, body.enabled));
  on("registerPush", async (context, { body }) => {
    await registerPush(context, context.caller.signInId, body.token);
    return {};
  });
}
