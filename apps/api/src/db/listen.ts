import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";

const RETRY_MS = 500;
const PROBE_MS = 10_000;

interface Subscription {
  channels: Record<string, (payload: string) => void>;
  /** Runs each time that listening resumes. Whatever was notified in the gap is lost. */
  onResume(): void;
}

/** LISTENs on a connection of its own, which it replaces when lost. Resolves to a function that stops it. */
export async function listen(
  connectionString: string,
  log: Logger,
  { channels, onResume }: Subscription,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString,
      application_name: "rollaway-listen",
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    client.on("error", (error) => log.warn({ err: error }, "database notifications lost"));
    client.on("notification", ({ channel, payload = "" }) => channels[channel]?.(payload));
    try {
      await client.connect();
      for (const channel of Object.keys(channels)) await client.query(`listen ${client.escapeIdentifier(channel)}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  // A server that vanishes, as in a failover, closes nothing: only a question that goes unanswered shows it.
  async function hold(client: pg.Client): Promise<void> {
    const probe = setInterval(() => client.query("select").catch(() => client.end()), PROBE_MS);
    await once(client, "end", { signal }).catch(() => {});
    clearInterval(probe);
    await client.end();
  }

  async function keepListening(first: pg.Client): Promise<void> {
    await hold(first);
    while (!signal.aborted) {
      const client = await sleep(RETRY_MS, null, { signal })
        .then(connect)
        .catch(() => null);
      if (!client) continue;
      onResume();
      await hold(client);
    }
  }

  const listening = keepListening(await connect());
  return () => {
    stopping.abort();
    return listening;
  };
}
