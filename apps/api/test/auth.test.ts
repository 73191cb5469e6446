import { describe, expect, test } from "vitest";
import { logIn, newEmail, signUp } from "../../../dev/harness/person";
import { createHttpSync } from "../../mobile/services/sync/httpSync";
import { DAY, serverForFile } from "./support/server";

const server = serverForFile({ TRUSTED_PROXIES: "1" });
const MINUTE = 60_000;
const post = (name, body, options?) => createHttpSync(server.url).send(name, { body }, options);
const me = ({ accessToken }) => createHttpSync(server.url).send("getAccount", {}, { accessToken });

async function mailedCode(email) {
  await post("forgotPassword", { email });
  return /\d{8}/.exec((await server.inbox.take(email)).text)[0];
}

describe("accounts", () => {
  test("an address matches whatever its letter case or surrounding spaces", async () => {
    const email = newEmail();
    const { password } = await signUp(server.url, "Casey", ` ${email.toUpperCase()}`);
    expect((await me(await post("login", { email: `${email} `, password }))).item.email).toBe(email);
    await expect(signUp(server.url, "Casey", email)).rejects.toMatchObject({
      status: 409,
      issues: [{ path: "email" }],
    });
  });

  test("an unknown address and a wrong password get the same answer", async () => {
    const { email } = await signUp(server.url, "Casey");
    const refusals = await Promise.all(
      [email, newEmail()].map((address) =>
        post("login", { email: address, password: "wrong" }).catch((error) => error.toReply()),
      ),
    );
    expect(refusals[0]).toMatchObject({ code: "wrong_password" });
    expect(refusals[1]).toEqual(refusals[0]);
  });

  test("passwords, refresh tokens and reset codes are stored hashed", async () => {
    const { email, password, tokens } = await signUp(server.url, "Casey");
    const code = await mailedCode(email);
    const { rows } = await server.context.pool.query(
      `select users.*, refresh_tokens.*, password_resets.code_hash from users join sign_ins on user_id = users.id
       join refresh_tokens on sign_in_id = sign_ins.id join password_resets on password_resets.user_id = users.id where email = $1`,
      [email],
    );
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
    for (const secret of [password, tokens.refreshToken, code]) expect(JSON.stringify(rows)).not.toContain(secret);
  });
});

describe("tokens", () => {
  test("an access token lasts 15 minutes, and a sign-in 90 idle days", async () => {
    const { tokens } = await signUp(server.url, "Casey");
    server.travel(16 * MINUTE);
    await expect(me(tokens)).rejects.toMatchObject({ status: 401 });
    const fresh = await post("refresh", tokens);
    await me(fresh);
    server.travel(91 * DAY);
    await expect(post("refresh", fresh)).rejects.toMatchObject({ status: 401 });
  });

  test("a refresh token works until its successor is used; reuse after that ends the family", async () => {
    const { tokens: first } = await signUp(server.url, "Casey");
    const second = await post("refresh", first);
    expect((await post("refresh", first)).refreshToken).toBe(second.refreshToken);
    const third = await post("refresh", second);
    await expect(post("refresh", first)).rejects.toMatchObject({ status: 401 });
    await expect(post("refresh", third)).rejects.toMatchObject({ status: 401 });
    await expect(me(third)).rejects.toMatchObject({ status: 401 });
  });

  test("signing out ends that sign-in at once, and no other", async () => {
    const phone = await signUp(server.url, "Casey");
    const laptop = await logIn(server.url, phone);
    await phone.call("logout", {});
    await expect(phone.call("getAccount", {})).rejects.toMatchObject({ code: "signed_out" });
    expect((await me(laptop.tokens)).item.id).toBe(phone.accountId);
  });
});

describe("passwords", () => {
  test("a reset code works once, and ends every other sign-in", async () => {
    const squatter = await signUp(server.url, "Not the owner");
    const reset = { email: squatter.email, code: await mailedCode(squatter.email), password: "the owner's password" };
    await me(await post("resetPassword", { ...reset, code: `${reset.code.slice(0, 4)} ${reset.code.slice(4)}` }));
    await expect(squatter.call("getAccount", {})).rejects.toMatchObject({ code: "signed_out" });
    await expect(logIn(server.url, squatter)).rejects.toMatchObject({ code: "wrong_password" });
    await expect(post("resetPassword", reset)).rejects.toMatchObject({ issues: [{ path: "code" }] });
  });

  test("a new code ends the old one, and each expires after 30 minutes", async () => {
    const { email } = await signUp(server.url, "Casey");
    const resetWith = (code) => post("resetPassword", { email, code, password: "a newer password" });
    const old = await mailedCode(email);
    const latest = await mailedCode(email);
    await expect(resetWith(old)).rejects.toMatchObject({ status: 400 });
    server.travel(31 * MINUTE);
    await expect(resetWith(latest)).rejects.toMatchObject({ status: 400 });
  });

  test("a change needs the current password, and keeps only the sign-in that made it", async () => {
    const phone = await signUp(server.url, "Casey");
    const laptop = await logIn(server.url, phone);
    const change = (currentPassword) =>
      phone.call("changePassword", { body: { currentPassword, password: "a newer password" } });
    await expect(change("a guess")).rejects.toMatchObject({ issues: [{ path: "currentPassword" }] });
    await change(phone.password);
    await me(phone.tokens);
    await expect(laptop.call("getAccount", {})).rejects.toMatchObject({ code: "signed_out" });
  });
});

describe("guessing", () => {
  test("an account takes ten wrong guesses, even all at once, and a reset lets its owner back in", async () => {
    const { email } = await signUp(server.url, "Casey");
    const statuses = await Promise.all(
      Array.from({ length: 14 }, () => post("login", { email, password: "guess" }).catch((error) => error.status)),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    const password = "a newer password";
    await post("resetPassword", { email, code: await mailedCode(email), password });
    await logIn(server.url, { email, password });
  });

  test("one address has room for a club, then is slowed without slowing others", async () => {
    const from = (address) =>
      post("forgotPassword", { email: newEmail() }, { headers: { "X-Forwarded-For": `${newEmail()}, ${address}` } });
    for (let round = 0; round < 30; round++) await Promise.all(Array.from({ length: 10 }, () => from("127.0.0.2")));
    await expect(from("127.0.0.2")).rejects.toMatchObject({ status: 429 });
    await from("127.0.0.3");
  });
});
