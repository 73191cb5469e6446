import type { ServerFrame } from "@rollaway/contracts";
import { sql } from "drizzle-orm";
import { type Database, preparedStatement } from "../db/client";
import type { Actor, Context, Scope } from "../lib/context";
import { maySeeAthlete } from "./access.service";
import { type MessageRange, messagesIn } from "./message-read.service";

/** Carries `[memberId, Signal]` to every API instance when a write commits. */
export const SIGNAL_CHANNEL = "member_signal";

/** News for one member's sockets. It holds ids only: each socket reads the rest as its member, at delivery. */
export type Signal =
  | { type: "sync" }
  | ({ type: "message.new" } & MessageRange)
  | (Extract<ServerFrame, { type: "message.read" }> & { athleteId: string });

const notifyMembers = preparedStatement<{ memberIds: readonly string[]; news: string }>(
  "signal_members",
  (value) => sql`
    select pg_notify(${SIGNAL_CHANNEL}, json_build_array(id, ${value("news")}::json)::text)
    from unnest(${value("memberIds")}::uuid[]) as id`,
);

export async function signal(db: Database, memberIds: readonly string[], news: Signal): Promise<void> {
  await notifyMembers(db, { memberIds, news: JSON.stringify(news) });
}

export async function chatFrames(scope: Scope, news: Exclude<Signal, { type: "sync" }>): Promise<ServerFrame[]> {
  if (news.type === "message.new")
    return (await messagesIn(scope, news)).map((message) => ({ type: news.type, message }));
  const { athleteId, ...frame } = news;
  return maySeeAthlete(scope.actor, athleteId) ? [frame] : [];
}

interface ChangedStanding {
  index: number;
  signedIn: boolean;
  /** Null once the membership has ended. */
  scopeEpoch: number | null;
}

const selectChangedStandings = preparedStatement<
  Record<"id" | "signInId" | "scopeEpoch", string> & { now: Date },
  ChangedStanding
>(
  "select_changed_standings",
  (value) => sql`
    select held.number::int - 1 as index, sign_in.id is not null as "signedIn", member.scope_epoch as "scopeEpoch"
    from unnest(${value("id")}::uuid[], ${value("signInId")}::uuid[], ${value("scopeEpoch")}::int[])
      with ordinality as held (member_id, sign_in_id, scope_epoch, number)
    left join members as member on member.id = held.member_id and member.status = 'active'
    left join sign_ins as sign_in on sign_in.id = held.sign_in_id and sign_in.expires_at > ${value("now")}
    where sign_in.id is null or member.scope_epoch is distinct from held.scope_epoch`,
);

/** Which of these actors have since been signed out, removed, or given a different view of the academy. */
export function changedStandings({ db, clock }: Context, actors: readonly Actor[]): Promise<ChangedStanding[]> {
  const all = (field: keyof Actor): string => `{${actors.map((actor) => actor[field]).join()}}`;
  return selectChangedStandings(db, {
    id: all("id"),
    signInId: all("signInId"),
    scopeEpoch: all("scopeEpoch"),
    now: clock(),
  });
}
