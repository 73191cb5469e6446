import { timingSafeEqual } from "node:crypto";
import { ApiError } from "@rollaway/contracts";
import { millisecondsInHour } from "date-fns/constants";
import type { Database } from "../db/client";
import type { Context, Scope } from "../lib/context";
import { enqueue, type Job } from "../lib/job-queue";
import { keyedHash } from "../lib/secrets";
import { reloadActor } from "./actor.service";

const LINK_HOURS = 6;

function signed({ settings }: Context, path: string, claims: string[]): string {
  return [...claims, keyedHash(settings.AUTH_SECRET, "media link", path, claims)].join(".");
}

/** An address that opens `path` as the actor. It stays the same for an hour, so that caches can use it. */
export function signedLink(scope: Scope, path: `/media/${string}`): string {
  const { actor, clock, settings } = scope;
  const lastHour = Math.ceil(clock().getTime() / millisecondsInHour) + LINK_HOURS;
  return `${settings.PUBLIC_URL}${path}?link=${signed(scope, path, [actor.id, actor.signInId, String(lastHour)])}`;
}

/** The member that a link was made for, as they stand now. The caller still checks that they may see the thing. */
export async function linkHolder(context: Context, path: string, link: string): Promise<Scope> {
  const [id = "", signInId = "", lastHour = ""] = link.split(".");
  const [given, expected] = [Buffer.from(link), Buffer.from(signed(context, path, [id, signInId, lastHour]))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw new ApiError("refused");
  if (context.clock().getTime() > Number(lastHour) * millisecondsInHour)
    throw new ApiError("refused", "This link has expired. Open it again from Rollaway.");
  return { ...context, actor: await reloadActor(context, { id, signInId }) };
}

export const removeMediaJob: Job<{ keyOrPrefix: string }> = {
  name: "remove_media",
  run: ({ media }, { keyOrPrefix }) => media.remove(keyOrPrefix),
};

/** Removes stored files once the caller's transaction commits, and keeps trying until they are gone. */
export function removeMedia(db: Database, keysOrPrefixes: readonly string[]): Promise<void> {
  return enqueue(
    db,
    removeMediaJob,
    keysOrPrefixes.map((keyOrPrefix) => ({ keyOrPrefix })),
  );
}
