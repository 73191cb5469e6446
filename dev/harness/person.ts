import { randomUUID } from "node:crypto";
import type { CallInput, CallName, CallReply, Tokens } from "@rollaway/contracts";
import { createAuthService } from "../../apps/mobile/services/auth/authService";
import { storageVault } from "../../apps/mobile/services/auth/storageVault";
import { createHttpSync } from "../../apps/mobile/services/sync/httpSync";
import type { SendOptions } from "../../apps/mobile/services/sync/syncService";
import type { Inbox } from "../inbox";
import { createMemoryStorage } from "./stand-ins/storage";

const PASSWORD = "correct horse ollie";

export interface Server {
  url: string;
  inbox: Inbox;
}

/** Someone signed in, calling the API through the app's own client. */
export interface Person {
  /** Their member id. */
  id: string;
  accountId: string;
  email: string;
  password: string;
  tokens: Tokens;
  call<Name extends CallName>(name: Name, input: CallInput<Name>, options?: SendOptions): Promise<CallReply<Name>>;
}

export function newEmail(): string {
  return `${randomUUID().slice(0, 13)}@rollaway.test`;
}

export async function personWith(
  apiUrl: string,
  tokens: Tokens & { memberId?: string },
  password = PASSWORD,
): Promise<Person> {
  const sync = createHttpSync(apiUrl);
  const auth = createAuthService(storageVault(createMemoryStorage()), sync);
  const { item: account } = await sync.send("getAccount", {}, tokens);
  await auth.hold(account.id, tokens);
  const memberId = tokens.memberId ?? account.members[0]?.id;
  return {
    id: memberId ?? "",
    accountId: account.id,
    email: account.email,
    password,
    tokens,
    call: (name, input, options) =>
      auth.withAccessToken(account.id, (accessToken) => sync.send(name, input, { memberId, accessToken, ...options })),
  };
}

export async function signUp(apiUrl: string, displayName: string, email = newEmail()): Promise<Person> {
  return personWith(
    apiUrl,
    await createHttpSync(apiUrl).send("signup", { body: { email, password: PASSWORD, displayName } }),
  );
}

/** A further sign-in, as on another device. */
export async function logIn(
  apiUrl: string,
  { email, password, id }: Pick<Person, "email" | "password"> & { id?: string },
): Promise<Person> {
  const tokens = await createHttpSync(apiUrl).send("login", { body: { email, password } });
  return personWith(apiUrl, { ...tokens, memberId: id || undefined }, password);
}

export async function foundAcademy(
  apiUrl: string,
  { owner = "Olive Owner", name = "Northside Academy", timezone = "Europe/London" } = {},
): Promise<Person> {
  const founder = await signUp(apiUrl, owner);
  await founder.call("createAcademy", { body: { name, timezone } });
  return personWith(apiUrl, founder.tokens);
}

export async function inviteToken({ inbox }: Server, email: string): Promise<string> {
  return /\/invite\/(\w+)/.exec((await inbox.take(email)).text)?.[1] ?? "";
}

/** Invites a member, reads their mail and joins as them. */
export async function join(server: Server, admin: Person, member: CallInput<"createMember">["body"]): Promise<Person> {
  const email = member.email ?? newEmail();
  await admin.call("createMember", { body: { ...member, email } });
  const body = { token: await inviteToken(server, email), password: PASSWORD };
  return personWith(server.url, await createHttpSync(server.url).send("acceptInvite", { body }));
}
