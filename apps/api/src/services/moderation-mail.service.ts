import { CONCERN_REASON_LABELS, type Concern } from "@rollaway/contracts";
import { and, eq, isNull } from "drizzle-orm";
import { type Mail, supportAddress } from "../adapters/mail";
import { academies } from "../db/schema/academies";
import { users } from "../db/schema/accounts";
import { concerns } from "../db/schema/concerns";
import { members } from "../db/schema/members";
import type { Context } from "../lib/context";
import { found } from "../lib/found";
import type { Job } from "../lib/job-queue";
import { loadConcerns, reviewsConcern } from "./moderation-read.service";

// Admins read the report in the app, so their mail holds nothing of it.
function reviewerMail({ settings }: Context, { subject }: Concern, to: string): Mail {
  const link = `${settings.APP_URL ?? settings.PUBLIC_URL}/app/reported`;
  return {
    to,
    subject: `A ${subject} was reported at your academy`,
    text: `A member of your academy has reported a ${subject}. Review it in Rollaway, under the bell, or here:\n\n${link}\n`,
  };
}

async function describeMember({ db }: Context, id: string): Promise<string> {
  const rows = await db
    .select({ name: members.displayName, email: members.email, role: members.role, academy: academies.name })
    .from(members)
    .innerJoin(academies, eq(academies.id, members.academyId))
    .where(eq(members.id, id));
  const { name, email, role, academy } = found(rows, "member");
  return `${name} <${email ?? "no address"}>, ${role} at ${academy}`;
}

async function operatorMail(context: Context, concern: Concern): Promise<Mail> {
  const lines = [
    `A ${concern.subject} was reported at an academy that has no admin but the person reported.\n`,
    `Report: ${concern.id}`,
    `Reason: ${CONCERN_REASON_LABELS[concern.reason]}`,
    `Reported by: ${await describeMember(context, concern.reporterId)}`,
    `Posted by: ${await describeMember(context, concern.authorId)}`,
    concern.videoId && `Clip: ${concern.videoId}`,
    concern.body && `\nThe message:\n${quoted(concern.body)}`,
    concern.note && `\nThe reporter's note:\n${quoted(concern.note)}`,
  ];
  return {
    to: supportAddress(context.settings),
    subject: `A reported ${concern.subject} needs review`,
    text: lines.filter(Boolean).join("\n"),
  };
}

function quoted(text: string): string {
  return text.replace(/^/gm, "> ");
}

export const concernMailJob: Job<{ concernId: string }> = {
  name: "mail_concern",
  async run(context, { concernId }) {
    const isOpen = and(eq(concerns.id, concernId), isNull(concerns.outcome));
    const [concern] = await loadConcerns(context, isOpen);
    if (!concern) return;
    const reviewers = await context.db
      .select({ email: users.email })
      .from(concerns)
      .innerJoin(members, reviewsConcern)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(concerns.id, concernId));
    for (const { email } of reviewers) await context.mail.send(reviewerMail(context, concern, email));
    if (reviewers.length === 0) await context.mail.send(await operatorMail(context, concern));
  },
};
