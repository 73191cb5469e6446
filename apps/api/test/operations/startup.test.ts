import { afterEach, beforeEach, expect, test } from "vitest";
import { foundAcademy, newEmail } from "../../../../dev/harness/person";
import journal from "../../drizzle/meta/_journal.json";
import { createDeployment } from "./support/deployment";

let deployment = null;
beforeEach(async () => {
  deployment = await createDeployment();
});
afterEach(() => deployment.stop());

test("a job that an API-only process queues waits for a separately started worker", async () => {
  await deployment.startProcess({ part: "api" });
  const admin = await foundAcademy(deployment.url);
  const email = newEmail();
  await admin.call("createMember", { body: { role: "coach", displayName: "Cal Coach", email } });
  expect(await deployment.listJobs("invite_mail")).toMatchObject([{ attempts: 0 }]);

  // The worker has the same PORT as the API, so this also fails if the worker listens.
  await deployment.startProcess({ part: "worker" });
  expect((await deployment.inbox.take(email)).text).toContain("/invite/");
});

test("instances that start simultaneously on an empty database apply each migration once", async () => {
  await Promise.all(Array.from({ length: 4 }, () => deployment.startInProcess({ parts: ["worker"] })));
  const appliedMigrations = await deployment.queryRows("select from drizzle.__drizzle_migrations");
  expect(appliedMigrations).toHaveLength(journal.entries.length);
});

test("a failed migration ends the process", async () => {
  await deployment.queryRows("create table sessions (id int)");
  await expect(deployment.runCommand("api")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Rollaway couldn't start"),
  });
});

test("a missing setting ends the process with a line that names it", async () => {
  await expect(deployment.runCommand("api", { SMTP_URL: "" })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("SMTP_URL is not set.\n"),
  });
});
