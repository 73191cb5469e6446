import { randomUUID } from "node:crypto";

export const peopleOf = ({ coach, parent, athlete }) => ({
  coachId: coach.id,
  parentId: parent.id,
  athleteId: athlete.id,
});

export async function startThread(world) {
  return (await world.parent.call("createThread", { body: peopleOf(world) })).item;
}

export const messageFor = (thread, body = "Hello", fields = {}) => ({
  id: randomUUID(),
  threadId: thread.id,
  body,
  ...fields,
});

export async function sendAll(person, messages) {
  return (await person.call("sendMessages", { body: { messages } })).results;
}

/** Resolves to the message's result. */
export async function say(person, thread, body?, fields?) {
  return (await sendAll(person, [messageFor(thread, body, fields)]))[0];
}

/** The newest page, oldest first. */
export async function bodiesIn(person, thread) {
  const { items } = await person.call("listMessages", { params: thread, query: {} });
  return items.map((message) => message.body).reverse();
}
