import { eq } from "drizzle-orm";
import { academies } from "../db/schema/academies";
import { members } from "../db/schema/members";
import type { Scope } from "../lib/context";
import { enqueue, type Job } from "../lib/job-queue";
import { confirmPassword } from "./account.service";
import { DETACHED_MEMBER_COLUMNS } from "./erase-adult.service";
import { writeAcademy } from "./write.service";

export const purgeAcademyJob: Job<{ academyId: string }> = {
  name: "purge_academy",
  slow: true,
  async run({ db, media }, { academyId }) {
    await db.delete(academies).where(eq(academies.id, academyId));
    await media.remove(`${academyId}/`);
  },
};

/** Revokes every membership in the request. `purgeAcademyJob` deletes the rows, which can exceed a request's timeout. */
export async function deleteAcademy(scope: Scope, address: string, password: string): Promise<void> {
  const { userId, academyId } = scope.actor;
  await confirmPassword(scope, address, { userId, password, field: "password" });
  await writeAcademy(scope, academyId, async ({ db }) => {
    await db.update(members).set(DETACHED_MEMBER_COLUMNS).where(eq(members.academyId, academyId));
    await db.update(academies).set({ ownerId: null }).where(eq(academies.id, academyId));
    await enqueue(db, purgeAcademyJob, [{ academyId }]);
  });
}
