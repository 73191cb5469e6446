import { randomUUID } from "node:crypto";
import { makeClip, sendParts, uploadClip } from "../../../../dev/harness/clips";
import { draftFeedback, giveFeedback } from "../../../../dev/harness/feedback";
import { join } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";

const marker = (what) => `${what} Marker${randomUUID().slice(0, 8)}`;

let clipFile = null;
export async function film(coach, athleteIds, upload = uploadClip) {
  clipFile ??= makeClip({ seconds: 0.3, width: 64, height: 64, sound: false });
  return (await upload(coach, await clipFile, { tags: athleteIds.map((athleteId) => ({ athleteId })) })).id;
}

/**
 * An academy in which everyone has a name that occurs nowhere else. Each person's `words` gathers their name, address and
 * push token, with what they write or, for an athlete, what is written about them.
 */
export async function gatherPeople(server) {
  const world = await createWorld(server);
  const { admin, coach, athlete, parent, otherParent } = world;
  const [otherAdmin, secondParent] = await Promise.all([
    join(server, admin, { role: "admin", displayName: "Other admin" }),
    join(server, admin, { role: "parent", displayName: "Second parent", athleteIds: [athlete.id] }),
  ]);
  const otherAthlete = { id: world.otherAthleteId };
  const people = { admin, otherAdmin, coach, athlete, parent, secondParent, otherAthlete, otherParent };
  for (const [who, person] of Object.entries(people)) {
    person.name = marker(`${who} (Jr.)`);
    person.words = [person.name];
    await (person.call ?? admin.call)("updateMember", { params: person, body: { displayName: person.name } });
    if (!person.call) continue;
    const token = `ExponentPushToken[${randomUUID()}]`;
    await person.call("registerPush", { body: { token } });
    Object.assign(person, { token, words: [person.name, person.email, token] });
    // As from a phone's queue, so that every write leaves an idempotency key.
    const { call } = person;
    person.call = (name, input, options) => call(name, input, { idempotencyKey: randomUUID(), ...options });
  }
  return { ...world, ...people, staffOnly: { words: [] } };
}

export function wordsOf(owner, what) {
  owner.words.push(marker(what));
  return owner.words.at(-1);
}

async function train(cast, staff) {
  const { athlete, otherAthlete, skill, staffOnly } = cast;
  const blocks = (notes) => [{ skillIds: [skill.id], targetAttempts: 10, notes }];
  const staffNote = () => `${wordsOf(staffOnly, "Plan")}: ${athlete.name.toUpperCase()} follows ${otherAthlete.name}.`;
  const plan = (fields) => cast.plan({ coachId: staff.id, ...fields });
  const session = await plan({ title: `Clinic with ${staff.name}`, note: staffNote(), blocks: blocks(staffNote()) });
  for (const child of [athlete, otherAthlete]) {
    const athleteId = child.id;
    const lesson = {
      title: `${child.name} alone`,
      note: wordsOf(child, "Lesson"),
      blocks: blocks(wordsOf(child, "Drill")),
    };
    child.lessonId = (await plan({ ...lesson, athleteIds: [athleteId] })).id;
    await staff.call("cancelSession", { params: { id: child.lessonId } });
    await staff.call("logAttempts", {
      body: { attempts: cast.attempts("1101", { sessionId: session.id, athleteId }) },
    });
    await staff.call("updateRosterEntry", {
      params: { id: session.id, athleteId },
      body: { coachNote: wordsOf(child, "Note") },
    });
    await staff.call("setSkillState", {
      params: { id: athleteId, skillId: skill.id },
      body: { from: "not_started", to: "mastered", sessionId: session.id },
    });
    await staff.call("updateMember", { params: child, body: { groups: [wordsOf(child, "Group")] } });
  }
  await staff.call("finishSession", { params: session });
  return session;
}

async function compete({ athlete, otherAthlete, discipline }, staff, date) {
  const { item } = await staff.call("createCompetition", { body: { name: "Jam", date, disciplineId: discipline.id } });
  for (const child of [athlete, otherAthlete]) {
    const body = { placing: 2, notes: wordsOf(child, "Run") };
    await staff.call("saveEntry", { params: { id: item.id, athleteId: child.id }, body });
  }
  return item;
}

async function review({ athlete, otherAthlete, parent, secondParent, otherParent }, staff) {
  const bothIds = [athlete.id, otherAthlete.id];
  const groupClipId = await film(staff, bothIds);
  for (const child of [athlete, otherAthlete]) {
    child.clipId = await film(staff, [child.id]);
    child.halfSentClipId = await film(staff, [child.id], sendParts);
    child.feedbackId = await giveFeedback(staff, groupClipId, [child.id]);
  }
  const groupFeedbackId = await giveFeedback(staff, groupClipId, bothIds);
  for (const viewer of [athlete, parent, secondParent, otherParent])
    await viewer.call("markFeedbackSeen", { params: { id: groupFeedbackId } });
  return { groupClipId, groupFeedbackId, draftId: await draftFeedback(staff, athlete.clipId) };
}

async function converse(staff, parent, child, groupClipId) {
  const people = { coachId: staff.id, parentId: parent.id, athleteId: child.id };
  parent.threadId = (await parent.call("createThread", { body: people })).item.id;
  for (const [from, to] of [
    [staff, parent],
    [parent, staff],
  ]) {
    const body = `Dear ${to.name} (${to.email}), about ${child.name}: ${wordsOf(from, "Message")}`;
    const message = { id: randomUUID(), threadId: parent.threadId, body, videoId: child.clipId };
    await from.call("sendMessages", { body: { messages: [message] } });
    const note = `${from.name} was rude. ${wordsOf(to, "Report")}`;
    await to.call("raiseConcern", { body: { subject: "message", subjectId: message.id, reason: "other", note } });
  }
  for (const subjectId of [child.clipId, groupClipId]) {
    const note = `${staff.name} filmed ${child.name}. ${wordsOf(parent, "Report")}`;
    await parent.call("raiseConcern", { body: { subject: "clip", subjectId, reason: "privacy", note } });
  }
}

/** Has `staff` and both families use every part of the app. */
export async function liveASeason(cast, staff = cast.coach) {
  const { athlete, parent, secondParent, otherAthlete, otherParent } = cast;
  const session = await train(cast, staff);
  const competition = await compete(cast, staff, session.day);
  const reviewed = await review(cast, staff);
  await converse(staff, parent, athlete, reviewed.groupClipId);
  await converse(staff, secondParent, athlete, reviewed.groupClipId);
  await converse(staff, otherParent, otherAthlete, reviewed.groupClipId);
  for (const person of [staff, parent, athlete]) {
    await person.call("setPushPreference", { params: { kind: "cancellation" }, body: { enabled: false } });
    await person.call("forgotPassword", { body: { email: person.email } });
  }
  // Leaves a tombstone.
  await staff.call("deleteVideo", { params: { id: await film(staff, [], sendParts) } });
  return { ...cast, ...reviewed, session, competition };
}
