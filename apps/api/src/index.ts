import { once } from "node:events";
import { createAdapters } from "./adapters";
import { readSettings, SettingsError } from "./config/env";
import { driverError, isDatabaseAway } from "./db/errors";
import { type Backend, launch, PARTS, type Part } from "./launch";
import { markRestored } from "./services/restore.service";

function chosenParts(argument: string | undefined): Part[] {
  const parts = PARTS.filter((part) => argument === undefined || part === argument);
  if (parts.length === 0) throw new SettingsError(`Start "api", "worker", or name neither to start both.`);
  return parts;
}

function explain(error: unknown): string {
  if (error instanceof SettingsError) return error.message;
  if (isDatabaseAway(error)) return "The database at DATABASE_URL doesn't answer, or doesn't exist.";
  return `Rollaway couldn't start: ${driverError(error)}`;
}

async function start(parts: Part[]): Promise<Backend> {
  const settings = readSettings(process.env);
  return launch(settings, await createAdapters(settings), parts);
}

async function serve(parts: Part[]): Promise<void> {
  const stopRequested = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  const backend = await start(parts);
  await stopRequested;
  await backend.stop();
}

async function finishRestore(): Promise<void> {
  const backend = await start([]);
  const academies = await markRestored(backend.context);
  await backend.stop();
  console.log(`Academies marked as restored: ${academies}. Everyone must sign in again. You can start Rollaway now.`);
}

try {
  const command = process.argv[2];
  await (command === "after-restore" ? finishRestore() : serve(chosenParts(command)));
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
