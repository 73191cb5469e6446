import { beforeAll, expect, test } from "vitest";
import { openSocket } from "../../../../dev/harness/socket";
import { pullAll, serverForFile } from "../support/server";
import { gatherPeople, liveASeason } from "./season";
import { exportOf, sweepReads, sweepWrites } from "./snoop";
import { allRows, foundIn, whenJobsDone } from "./traces";

const server = serverForFile();
const VIEWERS = ["parent", "athlete", "otherParent"];
const SWEPT_TABLES = ["members", "sessions", "videos", "feedback", "threads", "messages", "competitions", "skills"];

let cast = null;
/** For each viewer, all that reached them, as pairs of a channel and its text. */
const received = {};

beforeAll(async () => {
  const people = await gatherPeople(server);
  const sockets = await Promise.all(VIEWERS.map((who) => openSocket(server.url, people[who])));
  const firstPulls = await Promise.all(VIEWERS.map((who) => pullAll(people[who])));
  cast = await liveASeason(people);
  for (const { id: athleteId } of [cast.athlete, cast.otherAthlete]) {
    // Deletions are news too.
    const entry = { params: { id: cast.competition.id, athleteId } };
    const { items } = await cast.coach.call("listAthleteCompetitions", { params: { id: athleteId } });
    await cast.coach.call("deleteEntry", entry);
    await cast.coach.call("saveEntry", { ...entry, body: items[0] });
  }
  const rows = await allRows(server);
  const known = {
    ids: SWEPT_TABLES.flatMap((table) => rows[table].map(({ id }) => id)),
    athleteIds: [cast.athlete.id, cast.otherAthlete.id],
    skillId: cast.skill.id,
    coachId: cast.coach.id,
    day: cast.session.day,
  };
  for (const [index, who] of VIEWERS.entries()) {
    const viewer = cast[who];
    received[who] = [
      ["sync", JSON.stringify(await pullAll(viewer, firstPulls[index].cursor))],
      ...(await sweepReads(server, viewer, known)),
      ...(await sweepWrites(viewer, known)),
      ...(who === "athlete" ? [] : await exportOf(viewer)),
    ];
  }
  await whenJobsDone(server);
  for (const [index, who] of VIEWERS.entries()) {
    await sockets[index].close();
    received[who].push(
      ...sockets[index].frames.map((frame) => ["socket", JSON.stringify(frame)]),
      ...server.push.sent
        .filter(({ token }) => token === cast[who].token)
        .map((push) => ["push", JSON.stringify(push)]),
      ...server.inbox.mails.filter(({ to }) => to === cast[who].email).map((mail) => ["mail", JSON.stringify(mail)]),
    );
  }
}, 240_000);

const secretsOf = ({ words, id, threadId, lessonId, clipId, halfSentClipId, feedbackId }) =>
  [...words, id, threadId, lessonId, clipId, halfSentClipId, feedbackId].filter(Boolean);

const channelsWith = (who, words) =>
  received[who].flatMap(([channel, text]) => foundIn(text, words).map((word) => `${channel}: ${word}`));

test.each([
  ["parent", ["otherAthlete", "otherParent", "secondParent"]],
  ["athlete", ["otherAthlete", "otherParent", "parent", "secondParent"]],
  ["otherParent", ["athlete", "parent", "secondParent"]],
])("nothing that reaches %s holds a word or an id of %s", (who, strangers) => {
  expect(
    channelsWith(
      who,
      strangers.flatMap((stranger) => secretsOf(cast[stranger])),
    ),
  ).toEqual([]);
});

test.each(VIEWERS)("nothing that reaches %s holds the staff's notes, drafts or addresses", (who) => {
  const { staffOnly, draftId, admin, coach } = cast;
  expect(channelsWith(who, [...staffOnly.words, draftId, admin.email, coach.email])).toEqual([]);
});

test("the same search finds a parent's own family in every channel", () => {
  const found = channelsWith("parent", [cast.athlete.name, cast.athlete.id, cast.parent.email]).join("\n");
  for (const channel of [
    /^sync/m,
    /^\/members/m,
    /^createThread/m,
    /\/report\?/,
    /^export/m,
    /^socket/m,
    /^push/m,
    /^mail/m,
  ])
    expect(found).toMatch(channel);
});

test("pushes and logs hold nobody's name, address or words, and logs no token", () => {
  const pushes = server.push.sent.map(({ token: _, ...push }) => push);
  expect(new Set(pushes.map(({ notice }) => notice.kind)).size).toBe(5);
  expect(JSON.stringify(pushes) + server.logs.join()).not.toMatch(
    /marker|@rollaway\.test|PushToken|link=|eyJ[\w-]+\./i,
  );
});
