import { afterEach, beforeEach, expect, test } from "vitest";
import { foundAcademy, newEmail } from "../../../../dev/harness/person";
import { createDeployment } from "./support/deployment";
import { startTcpProxy } from "./support/tcp-proxy";

let deployment = null;
let smtpProxy = null;
let admin = null;

beforeEach(async () => {
  deployment = await createDeployment();
  smtpProxy = await startTcpProxy(deployment.environment.SMTP_URL);
  smtpProxy.stop();
  await deployment.startInProcess({ overrides: { SMTP_URL: smtpProxy.url } });
  admin = await foundAcademy(deployment.url);
});

afterEach(async () => {
  await deployment.stop();
  smtpProxy.stop();
});

/** Resolves to the invited address once the first attempt to mail it has failed. */
async function inviteDuringOutage() {
  const email = newEmail();
  await admin.call("createMember", { body: { role: "coach", displayName: "Cal Coach", email } });
  await expect.poll(() => deployment.listJobs("invite_mail")).toMatchObject([{ last_error: expect.any(String) }]);
  return email;
}

test("an invite that is made while SMTP is down is mailed once SMTP is back", async () => {
  const email = await inviteDuringOutage();
  await smtpProxy.restart();
  expect((await deployment.inbox.take(email)).text).toContain("/invite/");
});

test("a job that reaches max_attempts during an outage is replaced by one that is due within 2 minutes", async () => {
  await inviteDuringOutage();
  const [job] = await deployment.listJobs("invite_mail");
  // reschedule_jobs skips a job that is running, so it is repeated until the job has been replaced.
  async function skipToLastAttempt() {
    await deployment.queryRows(
      "select graphile_worker.reschedule_jobs(array[$1::bigint], run_at => now(), attempts => $2)",
      [job.id, job.max_attempts - 1],
    );
    return deployment.listJobs("invite_mail");
  }
  await expect.poll(skipToLastAttempt, { interval: 500 }).toMatchObject([{ attempts: 0 }]);

  const [replacement] = await deployment.listJobs("invite_mail");
  expect(replacement.run_at - replacement.created_at).toBeLessThan(120_000);
});
