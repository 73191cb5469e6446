import type { Readable } from "node:stream";
import { ApiError, EXPORTERS, type ExportContents } from "@rollaway/contracts";
import { dayOf } from "@rollaway/progress";
import { addMinutes } from "date-fns";
import type { Scope } from "../lib/context";
import { createZipStream, type ZipEntry } from "../lib/zip";
import { reloadActor } from "./actor.service";
import { exportAttempts } from "./export/attempts";
import { exportClipTables, exportMedia } from "./export/clips";
import { exportImportableTables } from "./export/importable";
import { buildMessagesFile, exportAcademy } from "./export/people";
import { type ExportScope, loadExportScope } from "./export/scope";
import { exportTraining } from "./export/training";
import { signedLink } from "./media.service";
import { type Limit, spend } from "./throttle.service";

// The link gives access to a whole academy and stays in the browser's history, so it expires sooner than a clip's.
const LINK_LIFETIME_MINUTES = 10;

const DOWNLOAD_LIMIT: Limit = { name: "export", times: 20 };

export function createExportLink(scope: Scope, contents: ExportContents): string {
  return signedLink(scope, `/media/exports/${addMinutes(scope.clock(), LINK_LIFETIME_MINUTES).getTime()}/${contents}`);
}

export function requireValidLink({ actor, clock }: Scope, until: string): void {
  if (!EXPORTERS.some((role) => role === actor.role)) throw new ApiError("refused");
  if (clock().getTime() > Number(until))
    throw new ApiError("refused", "This link has expired. Start the download again from Rollaway.");
}

export function getExportFileName({ actor, clock }: Scope): string {
  return `rollaway-${dayOf(clock(), actor.timezone)}.zip`;
}

async function* generateEntries(scope: ExportScope, contents: ExportContents): AsyncGenerator<ZipEntry> {
  yield* exportAcademy(scope);
  yield* exportImportableTables(scope);
  yield* exportTraining(scope);
  yield* exportClipTables(scope);
  // An academy export is shared with others, so it excludes all messages, including the admin's own.
  yield* scope.actor.role === "admin" ? exportAttempts(scope) : [buildMessagesFile(scope)];
  if (contents === "everything") yield* exportMedia(scope);
}

/** A download can take hours. It is aborted at the next entry if the member loses their role or an athlete. */
async function* recheckAccessPerEntry(scope: Scope, files: AsyncIterable<ZipEntry>): AsyncGenerator<ZipEntry> {
  for await (const file of files) {
    const { role, athleteIds } = await reloadActor(scope, scope.actor);
    if (role !== scope.actor.role || scope.actor.athleteIds.some((id) => !athleteIds.includes(id)))
      throw new ApiError("refused");
    yield file;
  }
}

/** Queries in small batches as the stream is consumed, and holds no database connection between them. */
export async function createExportStream(scope: Scope, contents: ExportContents): Promise<Readable> {
  await spend(scope, DOWNLOAD_LIMIT, scope.actor.id);
  const files = generateEntries(await loadExportScope(scope), contents);
  return createZipStream(recheckAccessPerEntry(scope, files), (error) => {
    scope.log.warn({ err: error }, "export aborted");
    // The HTTP server prints a stream's error, and a database error may contain query parameters.
    return new Error("Export stream aborted");
  });
}
