import { ApiError } from "@rollaway/contracts";
import { sql } from "drizzle-orm";
import { preparedStatement } from "../db/client";
import type { Actor, Context, SignIn } from "../lib/context";

export interface Caller extends SignIn {
  memberships: Actor[];
}

const selectMemberships = preparedStatement<{ signInId: string; now: Date }, Actor | (SignIn & { id: null })>(
  "select_memberships",
  (value) => sql`
    select sign_in.id as "signInId", sign_in.user_id as "userId", member.id, member.role,
      member.academy_id as "academyId", member.scope_epoch as "scopeEpoch", academy.timezone,
      academy.epoch as "academyEpoch", academy.version::float8 as "academyVersion",
      case member.role
        when 'athlete' then array[member.id]
        else array(select athlete_id from parent_links where parent_id = member.id)
      end::text[] as "athleteIds"
    from sign_ins as sign_in
    left join members as member on member.user_id = sign_in.user_id and member.status = 'active'
    left join academies as academy on academy.id = member.academy_id
    where sign_in.id = ${value("signInId")} and sign_in.expires_at > ${value("now")}`,
);

/** Reads a sign-in and its memberships as they stand now, so that a removal takes effect at once. */
export async function loadCaller({ db, clock }: Context, signInId: string): Promise<Caller> {
  const rows = await selectMemberships(db, { signInId, now: clock() });
  if (!rows[0]) throw new ApiError("signed_out");
  return { signInId, userId: rows[0].userId, memberships: rows.filter((row) => row.id !== null) };
}

export async function authenticate(context: Context, accessToken: string | undefined): Promise<Caller> {
  const signInId = accessToken && (await context.accessTokens.verify(accessToken, context.clock()));
  if (!signInId) throw new ApiError("signed_out");
  return loadCaller(context, signInId);
}

export function chooseActor({ memberships }: Caller, memberId: string | undefined): Actor {
  if (!memberId && memberships.length > 1) {
    throw new ApiError("bad_input", "This account has several memberships. Choose one with X-Member-Id.");
  }
  const actor = memberships.find((membership) => !memberId || membership.id === memberId.toLowerCase());
  if (!actor) throw new ApiError("not_a_member");
  return actor;
}

export async function reloadActor(context: Context, actor: Pick<Actor, "id" | "signInId">): Promise<Actor> {
  return chooseActor(await loadCaller(context, actor.signInId), actor.id);
}
