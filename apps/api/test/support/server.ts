import { afterAll, afterEach, beforeAll } from "vitest";
import { startBackend, type TestBackend } from "../../../../dev/harness/backend";

/** A real server for the tests of one file. Its fields are there once they run. */
export function serverForFile(environment?) {
  const server = {} as TestBackend;
  beforeAll(async () => {
    Object.assign(server, await startBackend(environment));
  });
  afterEach(() => server.travel(Date.now() - server.context.clock().getTime()));
  afterAll(() => server.stop());
  return server;
}

export const DAY = 86_400_000;

/** Every page of a pull, merged. */
export async function pullAll(person, since?) {
  const merged = { changes: {}, removals: [], reset: false, cursor: since, pages: 0 };
  for (let more = true; more; merged.pages++) {
    const page = await person.call("pull", { query: { since: merged.cursor } });
    for (const [name, rows] of Object.entries(page.changes))
      merged.changes[name] = [...(merged.changes[name] ?? []), ...rows];
    merged.removals.push(...page.removals);
    merged.reset ||= page.reset;
    merged.cursor = page.cursor;
    more = page.more;
  }
  return merged;
}
