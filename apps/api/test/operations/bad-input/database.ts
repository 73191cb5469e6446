import { expect } from "vitest";

// A rejected request still counts towards a rate limit, and heartbeats do not depend on requests.
const IGNORED_TABLES = ["rate_limits", "worker_heartbeats"];

/** Reads every application table, after the jobs of earlier requests have finished writing. */
export async function createDatabaseReader({ pool }) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const tableNames = rows.map((row) => row.tablename).filter((name) => !IGNORED_TABLES.includes(name));

  async function listUnfinishedJobs() {
    const text = "select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or attempts > 0";
    return (await pool.query({ name: "list_unfinished_jobs", text })).rows;
  }

  async function queryAllTables(name, buildSelect, values?) {
    await expect.poll(listUnfinishedJobs, { interval: 10 }).toEqual([]);
    return (await pool.query({ name, text: tableNames.map(buildSelect).join(" union all "), values })).rows;
  }

  return {
    /** Any committed insert, update or delete changes a table's row count or the sum of its rows' transaction ids. */
    readChecksums: () =>
      queryAllTables("read_checksums", (table) => `select '${table}', count(*), sum(xmin::text::bigint) from ${table}`),

    async readRowsContaining(id) {
      const buildSelect = (table) => `select '${table} ' || t as text from ${table} t where strpos(t::text, $1) > 0`;
      return (await queryAllTables("read_rows_containing", buildSelect, [id])).map((row) => row.text).sort();
    },
  };
}
