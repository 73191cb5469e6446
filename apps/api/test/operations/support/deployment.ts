import { execFile } from "node:child_process";
import { promisify } from "node:util";
import pg from "pg";
import { prepareSurroundings } from "../../../../../dev/harness/backend";
import { openDevice } from "../../../../../dev/harness/device";
import { freePort, startServerProcess } from "../../../../../dev/harness/server-process";
import { systemClock } from "../../../../mobile/services/device/clock";
import { createAdapters } from "../../../src/adapters";
import { readSettings } from "../../../src/config/env";
import { launch } from "../../../src/launch";
import { createLogger } from "../../../src/lib/logger";
import { waitUntil } from "./wait";

const PHONE_TIMER_SPEEDUP = 20;

export const runProgram = promisify(execFile);

/** An empty database, an SMTP server and a media directory, on which a test starts and kills servers at one address. */
export async function createDeployment() {
  const surroundings = await prepareSurroundings();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // Small pools keep four test files within PostgreSQL's default max_connections of 100.
  const environment = { ...surroundings.environment, PORT: String(port), PUBLIC_URL: url, DATABASE_POOL_SIZE: "5" };
  const cleanups = [surroundings.clear];

  async function connectToDatabase() {
    const client = new pg.Client({ connectionString: environment.DATABASE_URL, application_name: "rollaway-test" });
    // Dropping the database terminates a connection that a failed test left open.
    client.on("error", () => {});
    await client.connect();
    return client;
  }

  async function queryRows(text, values?) {
    const client = await connectToDatabase();
    const { rows } = await client.query(text, values).finally(() => client.end());
    return rows;
  }

  return {
    url,
    environment,
    inbox: surroundings.inbox,
    queryRows,
    listJobs: (name) => queryRows("select * from graphile_worker.jobs where task_identifier = $1 order by id", [name]),

    /** Runs the production entry in a child process. `part` is "api" or "worker", or undefined for both. */
    async startProcess({ part, overrides, wrapper } = {}) {
      const server = await startServerProcess({ ...environment, ...overrides }, { part, port, wrapper });
      cleanups.push(() => server.stop("SIGKILL"));
      return server;
    },

    /** Starts faster than `startProcess`, for a server that the test does not kill. */
    async startInProcess({ parts, overrides } = {}) {
      const settings = readSettings({ ...environment, ...overrides });
      const adapters = { ...(await createAdapters(settings)), log: createLogger("silent") };
      const backend = await launch(settings, adapters, parts);
      cleanups.push(() => backend.context.pool.ended || backend.stop());
      return backend;
    },

    /** Runs the production entry until it exits. Rejects if the exit code is not 0. */
    runCommand: (command, overrides?) =>
      runProgram(process.execPath, ["--import", "tsx", "apps/api/src/index.ts", command], {
        env: { PATH: process.env.PATH, ...environment, ...overrides },
      }),

    /** The app's real store and sync loop, signed in as `person`, with shorter timers. */
    async openPhone(person) {
      const after = (delayMs, callback) => systemClock.after(delayMs / PHONE_TIMER_SPEEDUP, callback);
      const phone = await openDevice(url, { clock: { ...systemClock, after } });
      cleanups.push(phone.stop);
      return phone.signIn(person);
    },

    /** Blocks every write to `tableNames`. Resolves to a function that releases the lock. */
    async lockTables(...tableNames) {
      const client = await connectToDatabase();
      await client.query(`begin; lock table ${tableNames.join()} in exclusive mode`);
      return () => client.end();
    },

    async waitForBlockedQueries(queryCount) {
      const text = "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'";
      await waitUntil(async () => (await queryRows(text)).length === queryCount);
    },

    async stop() {
      for (const cleanup of cleanups.reverse()) await cleanup();
    },
  };
}
