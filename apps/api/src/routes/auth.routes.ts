import { getAccount, logIn, signUp } from "../services/account.service";
import { acceptInvite, previewInvite } from "../services/invite.service";
import { changePassword, requestReset, resetPassword } from "../services/password.service";
import { endSignIn, refreshSignIn } from "../services/sign-in.service";
import type { Router } from "./router";

export function authRoutes({ on }: Router): void {
  on("signup", (context, { address, body }) => signUp(context, address, body));
  on("login", (context, { address, body }) => logIn(context, address, body));
  on("refresh", (context, { body }) => refreshSignIn(context, body.refreshToken));
  on("logout", async ({ db, caller }) => {
    await endSignIn(db, caller.signInId);
    return {};
  });
  on("previewInvite", async (context, { body }) => ({ item: await previewInvite(context, body.token) }));
  on("acceptInvite", (context, { address, body }) => acceptInvite(context, address, body));
  on("forgotPassword", async (context, { address, body }) => {
    await requestReset(context, address, body.email);
    return {};
  });
  on("resetPassword", (context, { address, body }) => resetPassword(context, address, body));
  on("changePassword", async (context, { address, body }) => {
    await changePassword(context, address, context.caller, body);
    return {};
  });
  on("getAccount", async (context) => ({ item: await getAccount(context, context.caller.userId) }));
}
