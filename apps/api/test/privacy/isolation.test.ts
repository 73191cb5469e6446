import { NOTICE_KINDS } from "@rollaway/contracts";
import { beforeAll, expect, test } from "vitest";
import { openSocket } from "../../../../dev/harness/socket";
import { pullAll, serverForFile } from "../support/server";
import { createMarkerAcademy, FIXTURE_TIMEOUT_MS, populateAcademy } from "./support/fixture";
import { collectExportFiles, collectReadResponses, collectWriteResponses } from "./support/responses";
import { findSources, readAllTables, waitForJobs } from "./support/snapshot";

const VIEWER_KEYS = ["parent", "athlete", "otherParent"];
const ID_TABLES = ["members", "sessions", "videos", "feedback", "threads", "messages", "competitions", "skills"];
const PERSONAL_DATA = /marker|@rollaway\.test/i;
const TOKENS = /PushToken|link=|eyJ[\w-]+\./;

const server = serverForFile();
let academy = null;
/** Everything that the server sent to each viewer, as entries of `{ source, text }`. */
const entriesByViewer = {};

async function buildRequestParameters() {
  const tables = await readAllTables(server);
  return {
    ids: ID_TABLES.flatMap((name) => tables[name].map(({ id }) => id)),
    idsByParameter: { athleteId: [academy.athlete.id, academy.otherAthlete.id], skillId: [academy.skill.id] },
    coachId: academy.coach.id,
    day: academy.session.day,
  };
}

async function collectEntries({ viewer, socket, cursor }, parameters) {
  const entries = [
    { source: "sync", text: JSON.stringify(await pullAll(viewer, cursor)) },
    ...(await collectReadResponses(server, viewer, parameters)),
    ...(await collectWriteResponses(viewer, parameters)),
  ];
  if (viewer !== academy.athlete) entries.push(...(await collectExportFiles(viewer)));
  await waitForJobs(server);
  await socket.close();
  return [
    ...entries,
    { source: "socket", text: JSON.stringify(socket.frames) },
    { source: "push", text: JSON.stringify(server.push.sent.filter(({ token }) => token === viewer.pushToken)) },
    { source: "mail", text: JSON.stringify(server.inbox.mails.filter(({ to }) => to === viewer.email)) },
  ];
}

beforeAll(async () => {
  const emptyAcademy = await createMarkerAcademy(server);
  const clients = {};
  for (const key of VIEWER_KEYS) {
    const viewer = emptyAcademy[key];
    clients[key] = { viewer, socket: await openSocket(server.url, viewer), cursor: (await pullAll(viewer)).cursor };
  }
  academy = await populateAcademy(server, emptyAcademy);
  const parameters = await buildRequestParameters();
  for (const key of VIEWER_KEYS) entriesByViewer[key] = await collectEntries(clients[key], parameters);
}, FIXTURE_TIMEOUT_MS);

function listPrivateTerms({ markers, id, threadId, lessonId, clipId, incompleteClipId, feedbackId }) {
  return [...markers, id, threadId, lessonId, clipId, incompleteClipId, feedbackId].filter(Boolean);
}

test.each([
  ["parent", ["otherAthlete", "otherParent", "importedParent", "secondParent"]],
  ["athlete", ["otherAthlete", "otherParent", "importedParent", "parent", "secondParent"]],
  ["otherParent", ["athlete", "parent", "secondParent", "importedParent"]],
])("%s receives no marker or id of %s", (viewerKey, hiddenKeys) => {
  const terms = hiddenKeys.flatMap((key) => listPrivateTerms(academy[key]));
  expect(findSources(entriesByViewer[viewerKey], terms)).toEqual([]);
});

test.each(VIEWER_KEYS)("%s receives no staff-only data", (viewerKey) => {
  const { staffNotes, draftId, admin } = academy;
  expect(findSources(entriesByViewer[viewerKey], [...staffNotes.markers, draftId, admin.email])).toEqual([]);
});

test.each([/^sync/, /^\/members/, /^createThread/, /\/report\?/, /^export/, /^socket/, /^push/, /^mail/])(
  "the search finds the parent's own family in the source %s",
  (sourcePattern) => {
    const { athlete, parent } = academy;
    const sources = findSources(entriesByViewer.parent, [athlete.name, athlete.id, parent.email]);
    expect(sources).toContainEqual(expect.stringMatching(sourcePattern));
  },
);

test("no kind of push contains a name, an e-mail address or message text", () => {
  expect(new Set(server.push.sent.map(({ notice }) => notice.kind))).toEqual(new Set(NOTICE_KINDS));
  expect(JSON.stringify(server.push.sent)).not.toMatch(PERSONAL_DATA);
});

test("the logs contain no name, e-mail address or message text", () => {
  expect(server.logs.filter((line) => PERSONAL_DATA.test(line))).toEqual([]);
});

test("the logs contain no access token, push token or signed link", () => {
  expect(server.logs.filter((line) => TOKENS.test(line))).toEqual([]);
});
