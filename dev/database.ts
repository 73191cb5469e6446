import { randomBytes } from "node:crypto";
import pg from "pg";
import { SetupError } from "./prerequisites";

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/rollaway_dev";

/** Another database on the same server. */
export function databaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export function scratchDatabaseUrl(): string {
  return databaseUrl(`rollaway_scratch_${randomBytes(6).toString("hex")}`);
}

export async function queryServer(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl("postgres"), connectionTimeoutMillis: 10_000 });
  await client.connect().catch(({ message, code }: Error & { code?: string }) => {
    const { host } = new URL(DEV_DATABASE_URL);
    throw new SetupError(
      `Can't use PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL to yours.`,
    );
  });
  return client.query(text, values).finally(() => client.end());
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export async function ensureDatabase(url: string): Promise<void> {
  const { rowCount } = await queryServer("select from pg_database where datname = $1", [nameIn(url)]);
  if (rowCount === 0)
    await queryServer(`create database ${pg.escapeIdentifier(nameIn(url))} template template0 encoding 'UTF8'`);
}

export async function dropDatabase(url: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(nameIn(url))} with (force)`);
}
