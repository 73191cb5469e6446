import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { makeClip, sendParts, uploadClip } from "../../../../../dev/harness/clips";
import { draftFeedback, giveFeedback } from "../../../../../dev/harness/feedback";
import { join, logIn, newEmail } from "../../../../../dev/harness/person";
import { createWorld } from "../../../../../dev/harness/world";

export const FIXTURE_TIMEOUT_MS = 240_000;

let clipPathPromise = null;

/** Resolves to the id of a clip that tags `athleteIds`. With `sendParts` as `upload`, the upload stays incomplete. */
export async function createClip(coach, athleteIds, upload = uploadClip) {
  clipPathPromise ??= makeClip({ seconds: 0.6, width: 64, height: 64, sound: false });
  const tags = athleteIds.map((athleteId) => ({ athleteId }));
  return (await upload(coach, await clipPathPromise, { tags })).id;
}

/** Returns a unique string, and records it in `owner.markers`. */
function createMarker(owner, label) {
  const marker = `${label} Marker${randomUUID().slice(0, 8)}`;
  owner.markers.push(marker);
  return marker;
}

async function registerDevice(person) {
  const { call } = person;
  person.call = (name, input, options) => call(name, input, { idempotencyKey: randomUUID(), ...options });
  person.pushToken = `ExponentPushToken[${randomUUID()}]`;
  person.markers.push(person.email, person.pushToken);
  await person.call("registerPush", { body: { token: person.pushToken } });
}

async function importParent(admin, child) {
  const email = newEmail();
  const parent = { email, markers: [email] };
  const name = createMarker(parent, "Imported");
  const bytes = Buffer.from(`Athlete,Athlete ID,Parent,Parent e-mail\n${child.name},${child.id},${name},${email}\n`);
  await admin.call("importSheet", { params: { kind: "roster" }, query: { commit: "true" } }, { bytes });
  const { items } = await admin.call("listMembers", {});
  return { ...parent, name, id: items.find((member) => member.email === email).id };
}

/**
 * An academy of two families. Each person's `markers` lists unique strings: their name, e-mail address and push token, and
 * the text that they write or, for an athlete, that is written about them.
 */
export async function createMarkerAcademy(server) {
  const world = await createWorld(server);
  const { admin, coach, athlete, parent, otherParent } = world;
  const [otherAdmin, secondParent] = await Promise.all([
    join(server, admin, { role: "admin", displayName: "Other admin" }),
    join(server, admin, { role: "parent", displayName: "Second parent", athleteIds: [athlete.id] }),
  ]);
  const otherAthlete = { id: world.otherAthleteId };
  const people = { admin, otherAdmin, coach, athlete, parent, secondParent, otherAthlete, otherParent };
  for (const [label, person] of Object.entries(people)) {
    person.markers = [];
    // The punctuation checks that names are escaped in regular expressions.
    person.name = createMarker(person, `${label} (Jr.)`);
    const editor = person.accountId ? person : admin;
    await editor.call("updateMember", { params: { id: person.id }, body: { displayName: person.name } });
    if (person.accountId) await registerDevice(person);
  }
  const importedParent = await importParent(admin, otherAthlete);
  const academyId = (await admin.call("getAcademy", {})).item.id;
  return { ...world, ...people, importedParent, academyId, staffNotes: { markers: [] } };
}

async function addGroupSession(academy, staff) {
  const { athlete, otherAthlete, parent, importedParent, skill, staffNotes } = academy;
  const mentions = [athlete, otherAthlete, parent, importedParent].map(({ name }) => name.toUpperCase()).join(", ");
  const session = await academy.plan({
    coachId: staff.id,
    title: `Clinic with ${staff.name}`,
    note: `${createMarker(staffNotes, "Plan")}: ${mentions}`,
    blocks: [{ skillIds: [skill.id], targetAttempts: 10, notes: `${createMarker(staffNotes, "Block")}: ${mentions}` }],
  });
  for (const child of [athlete, otherAthlete]) {
    const attempts = academy.attempts("1101", { sessionId: session.id, athleteId: child.id });
    await staff.call("logAttempts", { body: { attempts } });
    await staff.call("updateRosterEntry", {
      params: { id: session.id, athleteId: child.id },
      body: { coachNote: `${createMarker(child, "Note")}, from ${staff.name}` },
    });
    await staff.call("setSkillState", {
      params: { id: child.id, skillId: skill.id },
      body: { from: "not_started", to: "mastered", sessionId: session.id },
    });
    await staff.call("updateMember", { params: { id: child.id }, body: { groups: [createMarker(child, "Group")] } });
  }
  await staff.call("finishSession", { params: session });
  return session;
}

async function addCancelledLesson({ plan, skill }, staff, child) {
  const lesson = await plan({
    coachId: staff.id,
    athleteIds: [child.id],
    title: `${child.name} alone`,
    note: createMarker(child, "Lesson"),
    blocks: [{ skillIds: [skill.id], targetAttempts: 10, notes: createMarker(child, "Drill") }],
  });
  await staff.call("cancelSession", { params: lesson });
  child.lessonId = lesson.id;
}

async function addCompetition({ athlete, otherAthlete, discipline }, staff, date) {
  const { item } = await staff.call("createCompetition", { body: { name: "Jam", date, disciplineId: discipline.id } });
  for (const child of [athlete, otherAthlete]) {
    const params = { id: item.id, athleteId: child.id };
    const body = { placing: 2, notes: `${createMarker(child, "Run")}, coached by ${staff.name}` };
    await staff.call("saveEntry", { params, body });
    // The deletion creates a tombstone that references the athlete.
    await staff.call("deleteEntry", { params });
    await staff.call("saveEntry", { params, body });
  }
}

async function addClipsAndFeedback({ athlete, otherAthlete, parent, secondParent, otherParent }, staff) {
  const athleteIds = [athlete.id, otherAthlete.id];
  const groupClipId = await createClip(staff, athleteIds);
  for (const child of [athlete, otherAthlete]) {
    child.clipId = await createClip(staff, [child.id]);
    child.incompleteClipId = await createClip(staff, [child.id], sendParts);
    child.feedbackId = await giveFeedback(staff, groupClipId, [child.id]);
  }
  const groupFeedbackId = await giveFeedback(staff, groupClipId, athleteIds);
  for (const viewer of [athlete, parent, secondParent, otherParent])
    await viewer.call("markFeedbackSeen", { params: { id: groupFeedbackId } });
  return { groupClipId, groupFeedbackId, draftId: await draftFeedback(staff, athlete.clipId) };
}

async function addReportedMessage({ sender, recipient, child, threadId }) {
  const body = `Dear ${recipient.name} (${recipient.email}), about ${child.name}: ${createMarker(sender, "Message")}`;
  const message = { id: randomUUID(), threadId, body, videoId: child.clipId };
  await sender.call("sendMessages", { body: { messages: [message] } });
  const note = `${sender.name} was rude. ${createMarker(recipient, "Report")}`;
  await recipient.call("raiseConcern", { body: { subject: "message", subjectId: message.id, reason: "other", note } });
}

async function addThreadAndReports({ staff, parent, child, groupClipId }) {
  const participants = { coachId: staff.id, parentId: parent.id, athleteId: child.id };
  const threadId = (await parent.call("createThread", { body: participants })).item.id;
  parent.threadId = threadId;
  await addReportedMessage({ sender: staff, recipient: parent, child, threadId });
  await addReportedMessage({ sender: parent, recipient: staff, child, threadId });
  for (const subjectId of [child.clipId, groupClipId]) {
    const note = `${staff.name} filmed ${child.name}. ${createMarker(parent, "Report")}`;
    await parent.call("raiseConcern", { body: { subject: "clip", subjectId, reason: "privacy", note } });
  }
}

/** Adds a push preference, a password reset and throttle counters. */
async function addAccountActivity(server, person) {
  await person.call("setPushPreference", { params: { kind: "cancellation" }, body: { enabled: false } });
  await person.call("forgotPassword", { body: { email: person.email } });
  await expect(logIn(server.url, { email: person.email, password: "wrong password" })).rejects.toThrow();
}

/** Writes to every table through the API, with `staff` as the coach of both families. */
export async function populateAcademy(server, academy, staff = academy.coach) {
  const { athlete, parent, secondParent, otherAthlete, otherParent } = academy;
  const session = await addGroupSession(academy, staff);
  await addCancelledLesson(academy, staff, athlete);
  await addCancelledLesson(academy, staff, otherAthlete);
  await addCompetition(academy, staff, session.day);
  const { groupClipId, groupFeedbackId, draftId } = await addClipsAndFeedback(academy, staff);
  await addThreadAndReports({ staff, groupClipId, parent, child: athlete });
  await addThreadAndReports({ staff, groupClipId, parent: secondParent, child: athlete });
  await addThreadAndReports({ staff, groupClipId, parent: otherParent, child: otherAthlete });
  for (const person of [staff, parent, athlete]) await addAccountActivity(server, person);
  return { ...academy, session, groupClipId, groupFeedbackId, draftId };
}

export function deleteAccount({ call, password }) {
  return call("deleteAccount", { body: { password } });
}

export function deleteAcademy({ call, password }) {
  return call("deleteAcademy", { body: { password } });
}
