import { dayOf, instantAt, timeOf } from "@rollaway/progress";
import { like } from "drizzle-orm";
import { academies } from "../../apps/api/src/db/schema/academies";
import { users } from "../../apps/api/src/db/schema/accounts";
import type { Context } from "../../apps/api/src/lib/context";
import { generateAcademy } from "../generator";
import { logIn, type Person } from "../harness/person";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../logins";
import { demoBlueprint } from "./blueprint";
import { seedClips } from "./clips";
import { seedCompetitions } from "./competitions";
import { seedFeedback } from "./feedback";
import { seedMessages } from "./messages";

export interface Demo extends Record<"admin" | "coach" | "parent", Person> {
  context: Context;
}

export function logInToDemo(apiUrl: string, role: keyof typeof DEMO_LOGINS): Promise<Person> {
  return logIn(apiUrl, { email: DEMO_LOGINS[role].email, password: DEMO_PASSWORD });
}

/** However long ago the demo was seeded, its coach has something to log. */
async function ensureSessionToday(coach: Person): Promise<void> {
  const { timezone } = (await coach.call("getAcademy", {})).item;
  const today = dayOf(Date.now(), timezone);
  const own = (await coach.call("listSessions", { query: {} })).items.filter((session) => session.coachId === coach.id);
  const [latest] = own;
  if (!latest || own.some((session) => session.day === today)) return;
  const startsAt = instantAt(today, timeOf(latest.startsAt, timezone), timezone);
  await coach.call("createSession", {
    body: { ...latest, id: undefined, startsAt, athleteIds: latest.roster.map((entry) => entry.athleteId) },
  });
}

export async function ensureDemo(context: Context, apiUrl: string): Promise<void> {
  if ((await context.db.$count(academies)) > 0) {
    // The demo's coach may have been removed or deleted while trying the app.
    return logInToDemo(apiUrl, "coach")
      .then(ensureSessionToday)
      .catch(() => {});
  }
  console.log("Seeding the demo academy…");
  await context.db.delete(users).where(like(users.email, "%@demo.rollaway.test"));
  await generateAcademy(context, demoBlueprint);
  const demo = {
    context,
    admin: await logInToDemo(apiUrl, "admin"),
    coach: await logInToDemo(apiUrl, "coach"),
    parent: await logInToDemo(apiUrl, "parent"),
  };
  for (const seed of [seedCompetitions, seedClips, seedFeedback, seedMessages]) await seed(demo);
}
