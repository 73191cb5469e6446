import { ApiError, isStaff, type Participants, threadClosure, withPresence } from "@rollaway/contracts";
import { and, eq, sql } from "drizzle-orm";
import { preparedStatement } from "../db/client";
import { threads } from "../db/schema/messages";
import type { AcademyWrite, Write } from "../lib/context";
import { found } from "../lib/found";
import type { MemberRow } from "./member-read.service";
import { findThread, requireParticipant, requireThread, type ThreadRow } from "./message-read.service";
import { signal } from "./signal.service";

const selectPair = preparedStatement<
  Participants & { academyId: string },
  Pick<MemberRow, "id" | "role" | "status"> & { athleteIds: string[] }
>(
  "select_thread_pair",
  (value) => sql`
    select id, role, status, array(select athlete_id::text from parent_links where parent_id = id) as "athleteIds"
    from members where academy_id = ${value("academyId")} and id in (${value("coachId")}, ${value("parentId")})`,
);

/** Refuses unless these people may write to each other now. */
export async function requireOpen({ db, stamp }: Write, people: Participants, blockedBy: string[] = []): Promise<void> {
  const pair = await selectPair(db, { ...people, academyId: stamp.academyId });
  const coach = pair.find(({ id, role }) => id === people.coachId && isStaff(role)) ?? found([], "coach");
  const parent = pair.find(({ id, role }) => id === people.parentId && role === "parent") ?? found([], "parent");
  const closure = threadClosure({ coach, parent, athleteId: people.athleteId, blockedBy });
  if (closure) throw new ApiError("refused", closure);
}

/** The thread of these three people, which takes `id` only if it is new. */
export async function ensureThread(
  write: Write,
  { id, ...people }: Participants & { id?: string },
): Promise<ThreadRow> {
  requireParticipant(write.actor, people);
  const { coachId, parentId, athleteId } = people;
  const existing = await findThread(
    write,
    and(eq(threads.coachId, coachId), eq(threads.parentId, parentId), eq(threads.athleteId, athleteId)),
  );
  if (existing) return existing;
  await requireOpen(write, people);
  const [started] = await write.db
    .insert(threads)
    .values({ ...write.stamp, id, ...people })
    .onConflictDoNothing()
    .returning();
  if (!started) throw new ApiError("conflict", "That id belongs to another conversation.");
  return started;
}

/** Also sends the thread to devices again, with its latest message and unread count. */
export async function saveThread({ db, stamp }: AcademyWrite, id: string, fields?: Partial<ThreadRow>): Promise<void> {
  await db
    .update(threads)
    .set({ ...fields, ...stamp })
    .where(eq(threads.id, id));
}

export async function blockThread(write: Write, id: string, blocked: boolean): Promise<void> {
  const { blockedBy, coachId, parentId } = await requireThread(write, id);
  await saveThread(write, id, { blockedBy: withPresence(blockedBy, write.actor.id, blocked) });
  await signal(write.db, [coachId, parentId], { type: "sync" });
}
