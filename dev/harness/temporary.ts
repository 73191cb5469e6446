import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** A folder that goes when this process ends. Test workers, which are killed, inherit their runner's. */
export function temporaryFolder(): string {
  if (process.env.ROLLAWAY_TEMPORARY) return process.env.ROLLAWAY_TEMPORARY;
  const folder = mkdtempSync(join(tmpdir(), "rollaway-"));
  process.env.ROLLAWAY_TEMPORARY = folder;
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function temporaryPath(extension = ""): string {
  return join(temporaryFolder(), randomUUID() + extension);
}
