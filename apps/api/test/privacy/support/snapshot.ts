import { text as readText } from "node:stream/consumers";
import { expect, vi } from "vitest";

const JOB_TIMEOUT_MS = 50_000;

export async function runQuery(server, statement, values?) {
  return (await server.context.pool.query(statement, values)).rows;
}

/** Resolves once no job is due, running or waiting for a retry. */
export async function waitForJobs(server) {
  const statement =
    "select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or attempts > 0";
  await vi.waitFor(async () => expect(await runQuery(server, statement)).toEqual([]), JOB_TIMEOUT_MS);
}

/** The rows of every table in every schema, keyed by table name. */
export async function readAllTables(server) {
  const tables = await runQuery(
    server,
    `select format('%I.%I', schemaname, tablename)::regclass::text as name
     from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(({ name }) => `(select coalesce(json_agg(row), '[]') from ${name} as row) as "${name}"`);
  const [rowsByTable] = await runQuery(server, `select ${selects.join()}`);
  return rowsByTable;
}

/** All stored data as `entries` of `{ source, text }`. A `source` is `table.column`, "media" or "logs". */
export async function takeSnapshot(server, academyId) {
  await waitForJobs(server);
  const { media } = server.context;
  const tables = await readAllTables(server);
  const mediaKeys = (await media.list(`${academyId}/`)).sort();
  const entries = [{ source: "logs", text: server.logs.join() }];
  for (const [table, rows] of Object.entries(tables)) {
    for (const [column, value] of rows.flatMap(Object.entries))
      entries.push({ source: `${table}.${column}`, text: JSON.stringify(value) });
  }
  for (const key of mediaKeys) entries.push({ source: "media", text: key + (await readText(await media.read(key))) });
  return { tables, mediaKeys, entries };
}

/** The distinct sources of the `entries` that contain any of `terms`, ignoring case. */
export function findSources(entries, terms) {
  const lowerCaseTerms = terms.map((term) => term.toLowerCase());
  const matches = entries.filter(({ text }) => {
    const lowerCaseText = text.toLowerCase();
    return lowerCaseTerms.some((term) => lowerCaseText.includes(term));
  });
  return [...new Set(matches.map(({ source }) => source))].sort();
}

export function findMissingTerms(entries, terms) {
  return terms.filter((term) => findSources(entries, [term]).length === 0);
}
