import type { Readable } from "node:stream";
import { ApiError, EXPORTERS, type ExportContents } from "@rollaway/contracts";
import { dayOf } from "@rollaway/progress";
import { addMinutes } from "date-fns";
import type { Scope } from "../lib/context";
import { type ZipEntry, zipStream } from "../lib/zip";
import { reloadActor } from "./actor.service";
import { attemptFiles } from "./export/attempts";
import { clipTables, mediaFiles } from "./export/clips";
import { importableFiles } from "./export/importable";
import { academyTables, messageTable } from "./export/people";
import { loadSource, type Source } from "./export/source";
import { trainingTables } from "./export/training";
import { signedLink } from "./media.service";
import { type Limit, spend } from "./throttle.service";

// The link opens a whole academy and stays in a browser's history, so it lasts far less long than a clip's.
const LINK_MINUTES = 10;

const DOWNLOADS: Limit = { name: "export", times: 20 };

export function exportLink(scope: Scope, contents: ExportContents): string {
  return signedLink(scope, `/media/exports/${addMinutes(scope.clock(), LINK_MINUTES).getTime()}/${contents}`);
}

export function requireFreshLink({ actor, clock }: Scope, until: string): void {
  if (!EXPORTERS.some((role) => role === actor.role)) throw new ApiError("refused");
  if (clock().getTime() > Number(until))
    throw new ApiError("refused", "This link has expired. Start the download again from Rollaway.");
}

export function exportName({ actor, clock }: Scope): string {
  return `rollaway-${dayOf(clock(), actor.timezone)}.zip`;
}

async function* filesOf(source: Source, contents: ExportContents): AsyncGenerator<ZipEntry> {
  yield* academyTables(source);
  yield* importableFiles(source);
  yield* trainingTables(source);
  yield* clipTables(source);
  // The academy's copy gets passed on, so it holds no conversations, not even the admin's own.
  yield* source.actor.role === "admin" ? attemptFiles(source) : [messageTable(source)];
  if (contents === "everything") yield* mediaFiles(source);
}

/** A download can take hours. It breaks off at the next file once its member's access has changed. */
async function* whileAllowed(scope: Scope, files: AsyncIterable<ZipEntry>): AsyncGenerator<ZipEntry> {
  for await (const file of files) {
    const { role, athleteIds } = await reloadActor(scope, scope.actor);
    if (role !== scope.actor.role || scope.actor.athleteIds.some((id) => !athleteIds.includes(id)))
      throw new ApiError("refused");
    yield file;
  }
}

/** Reads a small batch at a time, as the zip is taken, and holds no connection in between. */
export async function exportZip(scope: Scope, contents: ExportContents): Promise<Readable> {
  await spend(scope, DOWNLOADS, scope.actor.id);
  const files = filesOf(await loadSource(scope), contents);
  return zipStream(whileAllowed(scope, files), (error) => {
    scope.log.warn({ err: error }, "export broke off");
    // The HTTP server prints a stream's error, and a database's may quote what it was asked.
    return new Error("The export broke off.");
  });
}
