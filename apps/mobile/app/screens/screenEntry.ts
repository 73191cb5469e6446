import { ROLES, type Role } from "@rollaway/contracts";
import type { ReactNode } from "react";
import type { Routes, ScreenProps } from "../../lib/routes";

/** A visitor is signed out, a newcomer has no academy, and a waiting member's first sync hasn't ended. */
export type Audience = Role | "visitor" | "newcomer" | "waiting" | "expired";

export const SIGNED_IN = [...ROLES, "newcomer", "waiting"] as const;

export interface ScreenEntry<Name extends keyof Routes> {
  component: (props: ScreenProps<Name>) => ReactNode;
  /** Its address, in a browser and after `rollaway://`. */
  path: string;
  for: readonly Audience[];
}

export type ScreenEntries<Area> = { [Name in keyof Area & keyof Routes]: ScreenEntry<Name> };
