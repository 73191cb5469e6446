import type { Concern, NewMessage, Thread } from "@rollaway/contracts";
import { beforeAll, describe, expect, test } from "vitest";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { join } from "../../../../dev/harness/person";
import { createWorld, type World } from "../../../../dev/harness/world";
import { buildMessage, createThread, listMessageBodies, sendMessage, sendMessages } from "../support/chat";
import { pullAll, serverForFile } from "../support/server";

const server = serverForFile();
let world: World;

async function listConcerns(person) {
  return (await pullAll(person)).changes.concerns ?? [];
}

function raiseConcern(person, subject, { id }) {
  return person.call("raiseConcern", { body: { subject, subjectId: id, reason: "harassment", note: "Please look" } });
}

function settleConcern(admin, concern, outcome) {
  return admin.call("settleConcern", { params: concern, body: { outcome } });
}

describe("reporting a message", () => {
  let thread: Thread;
  let reportedMessage: NewMessage;
  let concern: Concern;

  async function createReportedMessage() {
    world = await createWorld(server);
    thread = await createThread(world);
    reportedMessage = buildMessage(thread, "Reported text");
    await sendMessages(world.coach, [buildMessage(thread, "Private text"), reportedMessage]);
    await raiseConcern(world.parent, "message", reportedMessage);
    [concern] = await listConcerns(world.admin);
  }

  describe("while the report is open", () => {
    beforeAll(createReportedMessage);

    test("an admin sees the message, its author and its reporter", () => {
      expect(concern).toMatchObject({ body: "Reported text", authorId: world.coach.id, reporterId: world.parent.id });
    });

    test("an admin sees no other message of the thread", async () => {
      expect(JSON.stringify(await pullAll(world.admin))).not.toContain("Private text");
    });

    test("the author doesn't see the report", async () => {
      expect(await listConcerns(world.coach)).toEqual([]);
    });

    test("an admin is mailed a link without the message or any name", async () => {
      const { text } = await server.inbox.take(world.admin.email);
      expect(text).toContain("/app/reported");
      expect(text).not.toMatch(/Reported text|Stone|Cal Coach/);
    });

    test("the same reporter adds no second report", async () => {
      await raiseConcern(world.parent, "message", reportedMessage);
      expect(await listConcerns(world.admin)).toHaveLength(1);
    });

    test("the author can't report their own message", async () => {
      await expect(raiseConcern(world.coach, "message", reportedMessage)).rejects.toThrow(
        "You can't report your own message.",
      );
    });
  });

  describe("after an admin removes it", () => {
    beforeAll(async () => {
      await createReportedMessage();
      await settleConcern(world.admin, concern, "removed");
    });

    test.each(["admin", "coach", "parent"])("the %s no longer syncs its text", async (role) => {
      expect(JSON.stringify(await pullAll(world[role]))).not.toContain("Reported text");
    });

    test("a replay doesn't restore it", async () => {
      await sendMessages(world.coach, [reportedMessage]);
      expect(await listMessageBodies(world.parent, thread)).toEqual(["Private text", ""]);
    });

    test("the opposite outcome is refused", async () => {
      await expect(settleConcern(world.admin, concern, "kept")).rejects.toThrow(
        "An admin has already removed this message.",
      );
    });
  });

  describe("after an admin keeps it", () => {
    beforeAll(async () => {
      await createReportedMessage();
      await settleConcern(world.admin, concern, "kept");
    });

    test("it stays in its thread", async () => {
      expect(await listMessageBodies(world.parent, thread)).toEqual(["Private text", "Reported text"]);
    });

    test("the admin no longer sees its text", async () => {
      expect(await listConcerns(world.admin)).toMatchObject([{ outcome: "kept", body: null }]);
    });
  });
});

describe.each(["admin", "coach"])("reporting a message that the only admin sent as %s", (role) => {
  let supportMail: { text: string };

  beforeAll(async () => {
    world = await createWorld(server);
    const { admin, parent } = world;
    const coach = await join(server, admin, { role: "coach", displayName: "Olive Owner", email: admin.email });
    const author = { admin, coach }[role];
    const thread = await createThread({ ...world, coach: author });
    await raiseConcern(parent, "message", await sendMessage(author, thread, "Reported text"));
    supportMail = await server.inbox.take("hello@rollaway.test");
  });

  test("mails the report to the support address, which defaults to MAIL_FROM", () => {
    for (const expected of ["> Reported text", "> Please look", world.parent.email, "Northside Academy"]) {
      expect(supportMail.text).toContain(expected);
    }
  });

  test("hides the report from that admin", async () => {
    expect(await listConcerns(world.admin)).toEqual([]);
  });

  test("lets only an admin who joins later settle it", async () => {
    const secondAdmin = await join(server, world.admin, { role: "admin", displayName: "Ali Admin" });
    const [concern] = await listConcerns(secondAdmin);
    await expect(settleConcern(world.admin, concern, "kept")).rejects.toMatchObject({ status: 404 });
    await expect(settleConcern(secondAdmin, concern, "removed")).resolves.toEqual({});
  });
});

describe("reporting a clip", () => {
  let clipPath: string;

  function uploadAthleteClip() {
    return uploadClip(world.coach, clipPath, { tags: [{ athleteId: world.athlete.id }] });
  }

  async function removeReportedClip(clip) {
    const concern = (await listConcerns(world.admin)).find(({ videoId }) => videoId === clip.id);
    await settleConcern(world.admin, concern, "removed");
  }

  beforeAll(async () => {
    world = await createWorld(server);
    clipPath = await makeClip({ seconds: 1 });
  });

  test("is refused for a family that can't see it", async () => {
    const clip = await uploadAthleteClip();
    await expect(raiseConcern(world.otherParent, "clip", clip)).rejects.toMatchObject({ status: 403 });
  });

  test("removal deletes the clip", async () => {
    const clip = await uploadAthleteClip();
    await raiseConcern(world.parent, "clip", clip);
    await removeReportedClip(clip);
    await expect(world.coach.call("getVideo", { params: clip })).rejects.toMatchObject({ status: 404 });
  });

  test("removal settles every report of the clip", async () => {
    const clip = await uploadAthleteClip();
    await raiseConcern(world.parent, "clip", clip);
    await raiseConcern(world.athlete, "clip", clip);
    await removeReportedClip(clip);
    expect((await listConcerns(world.admin)).filter(({ outcome }) => outcome === null)).toEqual([]);
  });
});
