import { randomUUID } from "node:crypto";

export function getParticipants({ coach, parent, athlete }) {
  return { coachId: coach.id, parentId: parent.id, athleteId: athlete.id };
}

export async function createThread(world) {
  return (await world.parent.call("createThread", { body: getParticipants(world) })).item;
}

export async function listThreads(person) {
  return (await person.call("listThreads", {})).items;
}

export function buildMessage(thread, body = "Hello", fields = {}) {
  return { id: randomUUID(), threadId: thread.id, body, ...fields };
}

/** Messages with the bodies "Message 1." to "Message <count>.". */
export function buildNumberedMessages(thread, count) {
  return Array.from({ length: count }, (_, index) => buildMessage(thread, `Message ${index + 1}.`));
}

export async function sendMessages(person, messages) {
  return (await person.call("sendMessages", { body: { messages } })).results;
}

/** Resolves to the message's batch result. */
export async function sendMessage(person, thread, body?, fields?) {
  const [result] = await sendMessages(person, [buildMessage(thread, body, fields)]);
  return result;
}

/** The newest page, oldest first. */
export async function listMessageBodies(person, thread) {
  const { items } = await person.call("listMessages", { params: thread, query: {} });
  return items.map((message) => message.body).reverse();
}
