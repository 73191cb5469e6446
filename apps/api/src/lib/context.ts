import type { Role } from "@rollaway/contracts";
import type pg from "pg";
import type { Logger } from "pino";
import type { AccessTokens } from "../adapters/access-tokens";
import type { Mailer } from "../adapters/mail";
import type { MediaStore } from "../adapters/media-store";
import type { PushSender } from "../adapters/push";
import type { Settings } from "../config/env";
import type { Database } from "../db/client";

/** What an entry point hands to the server. */
export interface Adapters {
  log: Logger;
  clock: () => Date;
  accessTokens: AccessTokens;
  mail: Mailer;
  push: PushSender;
  media: MediaStore;
}

export interface Context extends Adapters {
  settings: Settings;
  pool: pg.Pool;
  db: Database;
}

export interface SignIn {
  signInId: string;
  userId: string;
}

/** The member on whose behalf a service runs. */
export interface Actor extends SignIn {
  id: string;
  role: Role;
  academyId: string;
  timezone: string;
  /** A parent's children, or the athlete themselves. Empty for staff, who see everyone. */
  athleteIds: string[];
  scopeEpoch: number;
  academyEpoch: string;
  academyVersion: number;
}

export interface Scope extends Context {
  actor: Actor;
}

/** A transaction that holds the academy's lock. Rows it changes must carry its `stamp` to reach devices. */
export interface AcademyWrite extends Context {
  stamp: { academyId: string; version: number };
  timezone: string;
  now: string;
}

export interface Write extends AcademyWrite, Scope {}
