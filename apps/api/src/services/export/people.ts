import { ROLE_LABELS } from "@rollaway/contracts";
import { messages } from "../../db/schema/messages";
import { indexById } from "../../lib/maps";
import type { ZipEntry } from "../../lib/zip";
import { getAcademy } from "../academy.service";
import { listThreads, messageFeeds } from "../message-read.service";
import { type ExportScope, readFeed } from "./scope";
import { buildCsvFile, flatMapBatches, formatFlag } from "./tables";

export async function* exportAcademy(scope: ExportScope): AsyncGenerator<ZipEntry> {
  const academy = await getAcademy(scope);
  yield buildCsvFile("academy", [[academy]], { Name: (row) => row.name, "Time zone": (row) => row.timezone });
  yield buildCsvFile("terms", [academy.terms], {
    Term: (row) => row.name,
    From: (row) => row.from,
    To: (row) => row.to,
  });
  yield buildCsvFile("members", [scope.members], {
    Name: (row) => row.displayName,
    Role: (row) => ROLE_LABELS[row.role],
    "E-mail": (row) => row.email,
    Status: (row) => row.status,
    Children: (row) => row.athleteIds.map(scope.getMemberName).join("; "),
    "Member ID": (row) => row.id,
  });
}

export function buildMessagesFile(scope: ExportScope): ZipEntry {
  const { getMemberName } = scope;
  const readBatches = async function* () {
    const threads = indexById(await listThreads(scope));
    const inOrder = readFeed(scope, messageFeeds.messages, messages.id, messages.threadId, messages.position);
    const withThreads = flatMapBatches(inOrder, (message) => {
      const thread = threads.get(message.threadId);
      return thread ? [{ ...message, thread }] : [];
    });
    for await (const rows of withThreads) yield rows.sort((a, b) => a.threadId.localeCompare(b.threadId));
  };
  return buildCsvFile("messages", readBatches(), {
    Athlete: (row) => getMemberName(row.thread.athleteId),
    Coach: (row) => getMemberName(row.thread.coachId),
    From: (row) => getMemberName(row.senderId),
    Sent: (row) => row.sentAt,
    Read: (row) => row.readAt,
    Message: (row) => row.body,
    Removed: (row) => formatFlag(row.removed),
    "Clip ID": (row) => row.videoId,
  });
}
