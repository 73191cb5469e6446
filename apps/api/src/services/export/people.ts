import { ROLE_LABELS } from "@rollaway/contracts";
import { messages } from "../../db/schema/messages";
import { byId } from "../../lib/maps";
import type { ZipEntry } from "../../lib/zip";
import { getAcademy } from "../academy.service";
import { listThreads, messageFeeds } from "../message-read.service";
import { readFeed, type Source } from "./source";
import { expand, table, yes } from "./tables";

export async function* academyTables(source: Source): AsyncGenerator<ZipEntry> {
  const academy = await getAcademy(source);
  yield table("academy", [[academy]], { Name: (row) => row.name, "Time zone": (row) => row.timezone });
  yield table("terms", [academy.terms], { Term: (row) => row.name, From: (row) => row.from, To: (row) => row.to });
  yield table("members", [source.members], {
    Name: (row) => row.displayName,
    Role: (row) => ROLE_LABELS[row.role],
    "E-mail": (row) => row.email,
    Status: (row) => row.status,
    Children: (row) => row.athleteIds.map(source.nameOf).join("; "),
    "Member ID": (row) => row.id,
  });
}

export function messageTable(source: Source): ZipEntry {
  const { nameOf } = source;
  const batches = async function* () {
    const threads = byId(await listThreads(source));
    const inOrder = readFeed(source, messageFeeds.messages, messages.id, messages.threadId, messages.position);
    const withThreads = expand(inOrder, (message) => {
      const thread = threads.get(message.threadId);
      return thread ? [{ ...message, thread }] : [];
    });
    for await (const rows of withThreads) yield rows.sort((a, b) => a.threadId.localeCompare(b.threadId));
  };
  return table("messages", batches(), {
    Athlete: (row) => nameOf(row.thread.athleteId),
    Coach: (row) => nameOf(row.thread.coachId),
    From: (row) => nameOf(row.senderId),
    Sent: (row) => row.sentAt,
    Read: (row) => row.readAt,
    Message: (row) => row.body,
    Removed: (row) => yes(row.removed),
    "Clip ID": (row) => row.videoId,
  });
}
