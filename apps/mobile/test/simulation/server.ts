import { Readable } from "node:stream";
import pg from "pg";
import { prepareSurroundings } from "../../../../dev/harness/backend";
import { createAdapters } from "../../../api/src/adapters";
import { createApp } from "../../../api/src/app";
import { readSettings } from "../../../api/src/config/env";
import { databaseOn } from "../../../api/src/db/client";
import { migrateDatabase } from "../../../api/src/db/migrate";

const SESSION_OPTIONS = "-c TimeZone=UTC -c jit=off -c synchronous_commit=off -c plan_cache_mode=force_generic_plan";

/** Prepares each parameterised query once. On tables of a few rows, planning takes longer than execution. */
class StatementCachingClient extends pg.Client {
  statementNames = new Map<string, string>();

  query(config, values, callback) {
    if (!config.text || config.name || !values?.length) return super.query(config, values, callback);
    const name = this.statementNames.get(config.text) ?? `statement_${this.statementNames.size}`;
    this.statementNames.set(config.text, name);
    return super.query({ ...config, name }, values, callback);
  }
}

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

/** Expire like the real tokens, without the signature check that would cost each request a thread pool call. */
const unsignedAccessTokens = {
  issue: async (signInId, now) => `${signInId}.${now.getTime() + ACCESS_TOKEN_LIFETIME_MS}`,
  async verify(token, now) {
    const [signInId, expiresAt] = token.split(".");
    return now.getTime() < Number(expiresAt) ? signInId : null;
  },
};

/** The real API on its own database, called in process. Its clock reads `now`, which only the schedule advances. */
export async function startSimulatedServer() {
  const surroundings = await prepareSurroundings();
  const settings = readSettings({ ...surroundings.environment, LOG_LEVEL: "error" });
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    options: SESSION_OPTIONS,
    Client: StatementCachingClient,
  });
  // `pool.end` resolves before the connections close, so dropping the database can still terminate one.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  const adapters = {
    ...(await createAdapters(settings)),
    accessTokens: unsignedAccessTokens,
    clock: () => new Date(server.now),
  };
  const context = { ...adapters, settings, pool, db: databaseOn(pool) };
  await migrateDatabase(pool, adapters.log);
  const app = createApp(context);

  const server = {
    now: 0,
    url: settings.PUBLIC_URL,
    context,
    queryRows: async (query, values?) => (await pool.query(query, values)).rows,
    async handleRequest({ url, method, headers, body = "" }) {
      const incoming = Object.assign(Readable.from([Buffer.from(body)]), { socket: {} });
      const response = await app.fetch(new Request(url, { method, headers }), { incoming });
      return { status: response.status, text: await response.text() };
    },
    stop: () => pool.end().finally(surroundings.clear),
  };
  return server;
}

/** The part of a fetch `Response` that the app's HTTP client reads. */
export function toFetchResponse({ status, text }) {
  return { ok: status < 300, status, json: async () => JSON.parse(text) };
}
