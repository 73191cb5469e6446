import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { join } from "node:path";
import { createInterface } from "node:readline";
import type { Part } from "../../apps/api/src/launch";

const ROOT = join(import.meta.dirname, "../..");

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** The production entry in a process of its own, as `npm start` runs it. Rejects with what it printed if it won't start. */
export async function startServerProcess(
  environment: Record<string, string>,
  { part, port, wrapper = [] }: { part?: Part; port?: number; wrapper?: string[] } = {},
): Promise<ServerProcess> {
  const PORT = String(port ?? (await freePort()));
  const url = `http://127.0.0.1:${PORT}`;
  const [program = "", ...args] = [...wrapper, process.execPath, "--import", "tsx", "apps/api/src/index.ts"];
  const child = spawn(program, part ? [...args, part] : args, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...environment, PORT, PUBLIC_URL: url },
  });
  let complaints = "";
  child.stderr.on("data", (text) => {
    complaints += text;
  });
  const closed = once(child, "close");
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => line.includes('"msg":"started"') && resolve());
    void closed.then(() => reject(new Error(complaints.trim())));
  });
  return {
    url,
    child,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
