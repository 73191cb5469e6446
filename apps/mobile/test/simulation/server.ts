import { Readable } from "node:stream";
import { prepareSurroundings } from "../../../../dev/harness/backend";
import { createAdapters } from "../../../api/src/adapters";
import { createApp } from "../../../api/src/app";
import { readSettings } from "../../../api/src/config/env";
import { launch } from "../../../api/src/launch";

/** The real API on a database of its own. Requests are handed to it directly, and its clock moves only when told to. */
export async function startSimulatedServer() {
  const surroundings = await prepareSurroundings();
  const settings = readSettings({ ...surroundings.environment, DATABASE_POOL_SIZE: "5", LOG_LEVEL: "error" });
  const backend = await launch(
    settings,
    { ...(await createAdapters(settings)), clock: () => new Date(server.now) },
    [],
  );
  const app = createApp(backend.context);
  const server = {
    now: 0,
    url: settings.PUBLIC_URL,
    context: backend.context,
    query: async (text, values?) => (await backend.context.pool.query(text, values)).rows,
    async answer({ url, method, headers, body = "" }) {
      const incoming = Object.assign(Readable.from([Buffer.from(body)]), { socket: {} });
      const response = await app.fetch(new Request(url, { method, headers }), { incoming });
      return { status: response.status, text: await response.text() };
    },
    stop: () => backend.stop().finally(surroundings.clear),
  };
  return server;
}

export const asResponse = ({ status, text }) => ({ ok: status < 300, status, json: async () => JSON.parse(text) });
