import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createAdapters } from "../../apps/api/src/adapters";
import { readSettings } from "../../apps/api/src/config/env";
import { type Backend, launch } from "../../apps/api/src/launch";
import type { Adapters, Context } from "../../apps/api/src/lib/context";
import { createLogger } from "../../apps/api/src/lib/logger";
import { dropDatabase, ensureDatabase, scratchDatabaseUrl } from "../database";
import { type Inbox, startInbox } from "../inbox";
import { createPushStandIn, type PushStandIn } from "../push-stand-in";
import { startBalancer } from "./balancer";
import { acquireS3 } from "./s3";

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
  instanceUrls: string[];
  context: Context;
  inbox: Inbox;
  push: PushStandIn;
  logs: string[];
  /** Moves the server's clock. */
  travel(ms: number): void;
  stop(): Promise<void>;
}

const INSTANCES = Number(process.env.TEST_INSTANCES ?? 1);

async function launchInstance(environment: Record<string, string>, standIns: Partial<Adapters>): Promise<Backend> {
  const settings = readSettings(environment);
  return launch(settings, { ...(await createAdapters(settings)), ...standIns });
}

/**
 * The real API and worker in this process, on a database made for them. Several instances take requests in turn, and
 * keep their media in an S3-compatible store unless `environment` sets S3_URL to nothing.
 */
export async function startBackend(
  environment: Record<string, string> = {},
  instances = INSTANCES,
): Promise<TestBackend> {
  const surroundings = await prepareSurroundings();
  const s3 = instances > 1 && environment.S3_URL === undefined ? await acquireS3() : undefined;
  const shared = { ...surroundings.environment, S3_URL: (await s3?.createBucket()) ?? "", DATABASE_POOL_SIZE: "10" };
  const logs: string[] = [];
  let offsetMs = 0;
  const standIns = {
    push: createPushStandIn(),
    log: createLogger("debug", { write: (line) => logs.push(line) }),
    clock: () => new Date(Date.now() + offsetMs),
  };
  const backends = await Promise.all(
    Array.from({ length: instances }, (_, index) => {
      const MEDIA_DIR = s3 ? join(shared.MEDIA_DIR, String(index)) : shared.MEDIA_DIR;
      return launchInstance({ ...shared, MEDIA_DIR, ...environment }, standIns);
    }),
  );
  const ports = backends.flatMap((backend) => backend.port ?? []);
  const balancer = instances > 1 ? await startBalancer(ports) : undefined;
  const url = `http://127.0.0.1:${balancer?.port ?? ports[0]}`;
  // The port is known only now.
  for (const { context } of backends) context.settings.PUBLIC_URL = url;
  return {
    url,
    instanceUrls: ports.map((port) => `http://127.0.0.1:${port}`),
    context: (backends[0] as Backend).context,
    inbox: surroundings.inbox,
    push: standIns.push,
    logs,
    travel(ms) {
      offsetMs += ms;
    },
    async stop() {
      await Promise.all(backends.map((backend) => backend.stop())).finally(() =>
        Promise.all([balancer?.stop(), s3?.stop(), surroundings.clear()]),
      );
    },
  };
}
