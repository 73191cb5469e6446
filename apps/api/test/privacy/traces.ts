import { readdir, readFile } from "node:fs/promises";
import { join, relative, sep } from "node:path";
import { expect } from "vitest";

export const query = async (server, text, values?) => (await server.context.pool.query(text, values)).rows;

export async function whenJobsDone(server) {
  const due = () =>
    query(server, "select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or attempts > 0");
  await expect.poll(due, { timeout: 50_000 }).toEqual([]);
}

/** Every row of every table, the job queue's too, by table. */
export async function allRows(server) {
  const tables = await query(
    server,
    "select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const selects = tables.map(({ name }) => `(select coalesce(json_agg(row), '[]') from ${name} as row) as "${name}"`);
  return (await query(server, `select ${selects.join()}`))[0];
}

export async function storedFiles({ context: { settings } }) {
  const entries = await readdir(settings.MEDIA_DIR, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(settings.MEDIA_DIR, join(entry.parentPath, entry.name)).replaceAll(sep, "/"));
}

/** Reads all that the server keeps. The result says where any of some words are: a `table.column`, "media" or "logs". */
export async function searchServer(server) {
  await whenJobsDone(server);
  const places = [["logs", server.logs.join()]];
  for (const [table, rows] of Object.entries(await allRows(server)))
    for (const [column, value] of rows.flatMap(Object.entries))
      places.push([`${table}.${column}`, JSON.stringify(value)]);
  for (const file of await storedFiles(server))
    places.push(["media", file + (await readFile(join(server.context.settings.MEDIA_DIR, file), "utf8"))]);
  return (...words) =>
    [...new Set(places.filter(([, text]) => foundIn(text, words).length > 0).map(([place]) => place))].sort();
}

export function foundIn(text, words) {
  const haystack = text.toLowerCase();
  return words.filter((word) => haystack.includes(word.toLowerCase()));
}
