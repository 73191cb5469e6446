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
const START_TIMEOUT_MS = 55_000;
const PORT_FLAGS = ["s3", "master", "volume", "filer"].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);

/** Whether SeaweedFS, a real S3-compatible server, is on the PATH. */
export const hasS3 = which.sync("weed", { nothrow: true }) !== null;

export interface S3Server {
  /** The endpoint, with its credentials. */
  url: string;
  /** Creates an empty bucket, and returns it as a value for S3_URL. */
  createBucket(): Promise<string>;
  stop(): Promise<void>;
}

async function findFreePorts(count: number): Promise<number[]> {
  const ports = new Set<number>();
  while (ports.size < count) ports.add(await freePort());
  return [...ports];
}

function createClient(serverUrl: string): Client {
  const { username, password, port } = new URL(serverUrl);
  const credentials = { accessKey: username, secretKey: decodeURIComponent(password) };
  return new Client({ ...credentials, endPoint: HOST, port: Number(port), useSSL: false, region: REGION });
}

async function createBucket(serverUrl: string): Promise<string> {
  const bucket = randomUUID();
  await createClient(serverUrl).makeBucket(bucket);
  return `${serverUrl}/${bucket}`;
}

export async function startS3(): Promise<S3Server> {
  const directory = temporaryPath();
  const credentials = { accessKey: "rollaway", secretKey: randomBytes(30).toString("base64") };
  const identities = [{ name: "rollaway", credentials: [credentials], actions: ["Admin", "Read", "Write", "List"] }];
  await mkdir(directory);
  await writeFile(join(directory, "s3.json"), JSON.stringify({ identities }));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    ["-dir=.", `-ip=${HOST}`, `-ip.bind=${HOST}`, "-master.peers=none", "-master.telemetry=false"],
    ["-master.volumeSizeLimitMB=256", "-volume.max=1000", "-filer.localSocket=filer.sock"],
    ["-s3", "-s3.config=s3.json", "-s3.localSocket=s3.sock", "-s3.port.iceberg=0"],
    PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
  ].flat();
  const env = { PATH: process.env.PATH, HOME: directory, TMPDIR: directory };
  const child = spawn("weed", ["server", ...flags], { cwd: directory, env, stdio: "ignore" });
  const closed = once(child, "close");
  const url = `http://${credentials.accessKey}:${encodeURIComponent(credentials.secretKey)}@${HOST}:${ports[0]}`;
  const client = createClient(url);

  async function stop(): Promise<void> {
    child.kill("SIGKILL");
    await closed;
    await rm(directory, { recursive: true, force: true });
  }

  // SeaweedFS accepts requests before it has a writable volume, so readiness is checked with a write.
  for (const deadline = Date.now() + START_TIMEOUT_MS; ; await sleep(100)) {
    try {
      if (!(await client.bucketExists("ready"))) await client.makeBucket("ready");
      await client.putObject("ready", "ready", "ready");
      return { url, createBucket: () => createBucket(url), stop };
    } catch (cause) {
      const { exitCode } = child;
      if (exitCode === null && Date.now() < deadline) continue;
      await stop();
      throw new Error(`SeaweedFS accepted no write within ${START_TIMEOUT_MS} ms (exitCode: ${exitCode})`, { cause });
    }
  }
}

/** The test run's shared server if there is one (see shared-s3.ts), or else a new server. */
export async function acquireS3(): Promise<S3Server> {
  const url = process.env.ROLLAWAY_SHARED_S3_URL;
  return url ? { url, createBucket: () => createBucket(url), stop: async () => {} } : startS3();
}
