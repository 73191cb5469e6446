import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createAdapters } from "../../apps/api/src/adapters";
import { readSettings } from "../../apps/api/src/config/env";
import { launch } from "../../apps/api/src/launch";
import type { Context } from "../../apps/api/src/lib/context";
import { createLogger } from "../../apps/api/src/lib/logger";
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from "../database";
import { type Inbox, startInbox } from "../inbox";
import { createPushStandIn, type PushStandIn } from "../push-stand-in";

/** What a server needs around it: a database, an SMTP server and a media folder, all its own. */
export interface Surroundings {
  environment: Record<string, string> & { DATABASE_URL: string; MEDIA_DIR: string };
  inbox: Inbox;
  clear(): Promise<void>;
}

/** A database that is named here is kept afterwards. */
export async function prepareSurroundings(keptDatabaseUrl?: string): Promise<Surroundings> {
  const DATABASE_URL = keptDatabaseUrl ?? scratchDatabaseUrl();
  await ensureDatabase(DATABASE_URL);
  const inbox = await startInbox();
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), "rollaway-media-"));
  return {
    inbox,
    environment: {
      DATABASE_URL,
      MEDIA_DIR,
      HOST: "127.0.0.1",
      PORT: "0",
      PUBLIC_URL: "http://127.0.0.1",
      AUTH_SECRET: randomBytes(32).toString("hex"),
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: "Rollaway <hello@rollaway.test>",
    },
    async clear() {
      await Promise.all([
        inbox.stop(),
        rm(MEDIA_DIR, { recursive: true, force: true }),
        keptDatabaseUrl ?? dropDatabase(DATABASE_URL),
      ]);
    },
  };
}

export interface TestBackend {
  url: string;
  context: Context;
  inbox: Inbox;
  push: PushStandIn;
  logs: string[];
  /** Moves the server's clock. */
  travel(ms: number): void;
  stop(): Promise<void>;
}

/** The real API and worker in this process, on a database made for them. */
export async function startBackend(environment: Record<string, string> = {}): Promise<TestBackend> {
  const surroundings = await prepareSurroundings();
  const settings = readSettings({ ...surroundings.environment, DATABASE_POOL_SIZE: "10", ...environment });
  const logs: string[] = [];
  const push = createPushStandIn();
  let offsetMs = 0;
  const backend = await launch(settings, {
    ...(await createAdapters(settings)),
    push,
    log: createLogger("debug", { write: (line) => logs.push(line) }),
    clock: () => new Date(Date.now() + offsetMs),
  });
  // The port is known only now.
  settings.PUBLIC_URL = `http://127.0.0.1:${backend.port}`;
  return {
    url: settings.PUBLIC_URL,
    context: backend.context,
    inbox: surroundings.inbox,
    push,
    logs,
    travel(ms) {
      offsetMs += ms;
    },
    stop: () => backend.stop().finally(surroundings.clear),
  };
}
