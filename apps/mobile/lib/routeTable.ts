import { ADMINS, EXPORTERS, MESSAGING_ROLES, ROLES, type Role, STAFF } from "@rollaway/contracts";

/** A member's role once their first sync has finished; otherwise the state of the account. */
export type Audience = Role | "signedOut" | "noAcademy" | "firstSync" | "expired";

interface RouteEntry {
  /** The URL path, in a browser and after `rollaway://`. */
  path: string;
  audiences: readonly Audience[];
}

const SIGNED_IN = [...ROLES, "noAcademy", "firstSync"] as const;

/** Order matters: an audience's initial screen is the first entry that lists it. */
export const ROUTE_TABLE = {
  Tabs: { path: "app", audiences: ROLES },
  FirstSync: { path: "app/opening", audiences: ["firstSync"] },
  CreateAcademy: { path: "app/new-academy", audiences: ["noAcademy"] },
  SignIn: { path: "app/sign-in", audiences: ["signedOut", "expired"] },
  SignUp: { path: "app/sign-up", audiences: ["signedOut"] },
  ForgotPassword: { path: "app/forgot-password", audiences: ["signedOut", "expired"] },
  AcceptInvite: { path: "invite/:token?", audiences: ["signedOut", ...SIGNED_IN] },
  SyncStatus: { path: "app/sync", audiences: SIGNED_IN },
  Curriculum: { path: "app/curriculum", audiences: ROLES },
  SkillForm: { path: "app/curriculum/skill/:skillId?", audiences: ADMINS },
  Members: { path: "app/members", audiences: ADMINS },
  AddMember: { path: "app/add-member", audiences: ADMINS },
  Member: { path: "app/members/:memberId", audiences: ADMINS },
  AthleteForm: { path: "app/athletes/:athleteId/edit", audiences: ROLES },
  Session: { path: "app/sessions/:sessionId", audiences: ROLES },
  Planner: { path: "app/plan/:sessionId?", audiences: STAFF },
  Logger: { path: "app/sessions/:sessionId/log", audiences: STAFF },
  Finish: { path: "app/sessions/:sessionId/finish", audiences: STAFF },

  Athlete: { path: "app/athletes/:athleteId", audiences: ROLES },
  AthleteSessions: { path: "app/athletes/:athleteId/sessions", audiences: ROLES },
  SkillProgress: { path: "app/athletes/:athleteId/skills/:skillId", audiences: ROLES },

  Record: { path: "app/record", audiences: STAFF },
  VideoLibrary: { path: "app/clips", audiences: ROLES },

  Review: { path: "app/clips/:videoId/review", audiences: STAFF },
  Watch: { path: "app/clips/:videoId/watch", audiences: ROLES },
  Compare: { path: "app/athletes/:athleteId/skills/:skillId/compare", audiences: ROLES },

  Competitions: { path: "app/competitions", audiences: ROLES },
  Competition: { path: "app/competitions/:competitionId", audiences: ROLES },
  CompetitionForm: { path: "app/edit-competition/:competitionId?", audiences: STAFF },
  EntryForm: { path: "app/competitions/:competitionId/entries/:athleteId", audiences: STAFF },
  Dashboard: { path: "app/dashboard", audiences: ADMINS },
  TermReport: { path: "app/term-report/:athleteId?", audiences: ROLES },
  AcademySettings: { path: "app/academy-settings", audiences: ADMINS },

  Thread: { path: "app/messages/:athleteId/:withId", audiences: MESSAGING_ROLES },
  NewThread: { path: "app/new-message/:athleteId?", audiences: MESSAGING_ROLES },
  Inbox: { path: "app/inbox", audiences: ROLES },
  NotificationSettings: { path: "app/notifications", audiences: ROLES },
  ReportedContent: { path: "app/reported", audiences: ADMINS },

  Import: { path: "app/import/:kind?", audiences: ADMINS },
  Export: { path: "app/export", audiences: EXPORTERS },
  StarterCurricula: { path: "app/curriculum/starters", audiences: ADMINS },

  Settings: { path: "app/settings", audiences: SIGNED_IN },
  Profile: { path: "app/settings/profile", audiences: ROLES },
  ChangePassword: { path: "app/settings/password", audiences: SIGNED_IN },
  Privacy: { path: "app/privacy", audiences: ["signedOut", ...SIGNED_IN] },
  DeleteAccount: { path: "app/settings/delete-account", audiences: SIGNED_IN },
  DeleteAcademy: { path: "app/settings/delete-academy", audiences: ADMINS },
} satisfies Record<string, RouteEntry>;

export type RouteName = keyof typeof ROUTE_TABLE;

export const ROUTE_NAMES = Object.keys(ROUTE_TABLE) as RouteName[];

export function canOpenRoute(audience: Audience, name: RouteName): boolean {
  const entry: RouteEntry = ROUTE_TABLE[name];
  return entry.audiences.includes(audience);
}
