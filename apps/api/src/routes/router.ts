import type { OpenAPIHono } from "@hono/zod-openapi";
import {
  ApiError,
  type CallName,
  type CallReply,
  type Endpoint,
  endpoints,
  type ParsedInput,
  type SentReply,
} from "@rollaway/contracts";
import type { Context, Scope, Write } from "../lib/context";
import { keyedHash } from "../lib/secrets";
import { authenticate, type Caller, chooseActor } from "../services/actor.service";
import { once, type WriteResult, writeAcademy } from "../services/write.service";
import { sendJson } from "./json-reply";
import { describeEndpoint } from "./openapi";
import { bearerToken, clientAddress, type Http, type HttpEnv, readInput } from "./request";

type AccessOf<Name extends CallName> = (typeof endpoints)[Name]["access"];
type MemberCall = { [Name in CallName]: AccessOf<Name> extends string ? never : Name }[CallName];

/** What a handler acts with, by who may make the call. */
type Standing<Name extends CallName> =
  AccessOf<Name> extends "public" ? Context : AccessOf<Name> extends "account" ? Context & { caller: Caller } : Scope;

type Call<Name extends CallName> = ParsedInput<(typeof endpoints)[Name]> & {
  http: Http;
  address: string;
  /** The request's idempotency key, bound to its sender and its content. An upload passes its body as `bytes`. */
  keyHash(senderId: string, bytes?: Buffer): string | undefined;
};

/** Binds handlers to the endpoints of `@rollaway/contracts`, which state each path, schema, status and role. */
export interface Router {
  on<Name extends CallName>(
    name: Name,
    handle: (standing: Standing<Name>, call: Call<Name>) => Promise<SentReply<Name> | CallReply<Name>>,
  ): void;

  /**
   * A write to the actor's academy, made once for each idempotency key.
   * `item` reads the reply after the commit, so a repeat is answered without any content having been stored.
   */
  write<Name extends MemberCall, Result extends WriteResult>(
    name: Name,
    run: (write: Write, call: Call<Name>) => Promise<Result>,
    ...item: CallReply<Name> extends { item: infer Item }
      ? [(scope: Scope, call: Call<Name> & { id: Result }) => Promise<Item>]
      : []
  ): void;
}

async function admit(context: Context, http: Http, { access }: Endpoint): Promise<object> {
  if (access === "public") return context;
  const caller = await authenticate(context, bearerToken(http));
  if (access === "account") return { ...context, caller };
  const actor = chooseActor(caller, http.req.header("X-Member-Id"));
  if (!access.includes(actor.role)) throw new ApiError("refused");
  return { ...context, actor };
}

export function createRouter(app: OpenAPIHono<HttpEnv>, context: Context): Router {
  const { AUTH_SECRET, TRUSTED_PROXIES } = context.settings;

  const on: Router["on"] = (name, handle) => {
    const endpoint: Endpoint = endpoints[name];
    app.openAPIRegistry.registerPath(describeEndpoint(name, endpoint));
    app.on(endpoint.method, endpoint.path, async (http) => {
      const standing = await admit(context, http, endpoint);
      const input = await readInput(http, endpoint);
      const key = http.req.header("Idempotency-Key");
      const keyHash = (senderId: string, bytes?: Buffer) =>
        key && keyedHash(AUTH_SECRET, senderId, key, name, input, bytes?.toString("base64"));
      const call = { ...input, http, address: clientAddress(http, TRUSTED_PROXIES), keyHash };
      const reply = await handle(standing as Standing<typeof name>, call as Call<typeof name>);
      return typeof endpoint.reply === "string" ? (reply as Response) : sendJson(http, reply, endpoint);
    });
  };

  const write: Router["write"] = (name, run, ...[item]) =>
    on(name, async (standing, call) => {
      const scope = standing as Scope;
      const { result: id, repeated } = await writeAcademy(scope, scope.actor.academyId, (locked) =>
        once(locked, call.keyHash(scope.actor.id), () => run(locked, call)),
      );
      const read = item?.(scope, { ...call, id }).catch((error: unknown) => {
        // The first try succeeded, so its repeat does too, even if the thing has gone since.
        if (repeated && error instanceof ApiError) return { id };
        throw error;
      });
      return { item: await read } as SentReply<typeof name>;
    });

  return { on, write };
}
