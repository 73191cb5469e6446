import { once } from "node:events";
import { createAdapters } from "./adapters";
import { readSettings, SettingsError } from "./config/env";
import { driverError, isDatabaseAway } from "./db/errors";
import { launch, PARTS, type Part } from "./launch";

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

try {
  const stopRequested = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  const settings = readSettings(process.env);
  const backend = await launch(settings, await createAdapters(settings), chosenParts(process.argv[2]));
  await stopRequested;
  await backend.stop();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
