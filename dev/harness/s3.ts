import { spawn } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "minio";
import which from "which";
import { freePort } from "./server-process";
import { temporaryPath } from "./temporary";

const HOST = "127.0.0.1";
const REGION = "us-east-1";
const START_WAIT_MS = 55_000;
const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);

/** Whether SeaweedFS, a real S3-compatible server, is on the PATH. */
export const hasS3 = which.sync("weed", { nothrow: true }) !== null;

export interface S3Server {
  /** An empty bucket, as a value for S3_URL. */
  newBucket(): Promise<string>;
  stop(): Promise<void>;
}

async function distinctPorts(count: number): Promise<number[]> {
  const ports = new Set<number>();
  while (ports.size < count) ports.add(await freePort());
  return [...ports];
}

export async function startS3(): Promise<S3Server> {
  const folder = temporaryPath();
  const credentials = { accessKey: "rollaway", secretKey: randomBytes(30).toString("base64") };
  const identities = [{ name: "rollaway", credentials: [credentials], actions: ["Admin", "Read", "Write", "List"] }];
  await mkdir(folder);
  await writeFile(join(folder, "s3.json"), JSON.stringify({ identities }));
  const ports = await distinctPorts(PORT_FLAGS.length);
  const flags = [
    ["-dir=.", `-ip=${HOST}`, `-ip.bind=${HOST}`, "-master.peers=none", "-master.telemetry=false"],
    ["-master.volumeSizeLimitMB=256", "-volume.max=1000", "-filer.localSocket=filer.sock"],
    ["-s3", "-s3.config=s3.json", "-s3.localSocket=s3.sock", "-s3.port.iceberg=0"],
    PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ].flat();
  const env = { PATH: process.env.PATH, HOME: folder, TMPDIR: folder };
  const child = spawn("weed", ["server", ...flags], { cwd: folder, env, stdio: "ignore" });
  const closed = once(child, "close");
  const client = new Client({ ...credentials, endPoint: HOST, port: ports[0], useSSL: false, region: REGION });

  const server: S3Server = {
    async newBucket() {
      const bucket = randomUUID();
      await client.makeBucket(bucket);
      const login = `${credentials.accessKey}:${encodeURIComponent(credentials.secretKey)}`;
      return `http://${login}@${HOST}:${ports[0]}/${bucket}`;
    },
    async stop() {
      child.kill("SIGKILL");
      await closed;
      await rm(folder, { recursive: true, force: true });
    },
  };

  // It answers before it has anywhere to put a file, so only a write shows that it is up.
  for (const deadline = Date.now() + START_WAIT_MS; ; await sleep(100)) {
    try {
      if (!(await client.bucketExists("ready"))) await client.makeBucket("ready");
      await client.putObject("ready", "ready", "ready");
      return server;
    } catch (cause) {
      if (child.exitCode === null && Date.now() < deadline) continue;
      await server.stop();
      throw new Error("SeaweedFS didn't start.", { cause });
    }
  }
}
