import { clientFrameSchema } from "@rollaway/contracts";
import { beforeAll, expect, test } from "vitest";
import { z } from "zod";
import { connectSocket, openSocket } from "../../../../../dev/harness/socket";
import { createWorld } from "../../../../../dev/harness/world";
import { serverForFile } from "../../support/server";
import { createDatabaseReader } from "./database";
import { getFieldValue, getValidValue, listFields, serializeBodyWith } from "./fields";
import { createValuePicker } from "./values";

// OpenAPI does not describe WebSocket frames, so their fields come from the contract's JSON Schema.
const FRAMES = clientFrameSchema.options.map((schema, index) => ({
  index,
  type: schema.shape.type.value,
  fields: listFields(z.toJSONSchema(schema, { io: "input" }), ["body"]),
}));

const server = serverForFile();
let database = null;
let world = null;
let otherWorld = null;

beforeAll(async () => {
  database = await createDatabaseReader(server.context);
  [world, otherWorld] = await Promise.all([createWorld(server), createWorld(server)]);
});

/** A valid frame from the world's coach. Also stores an unread message, so that `message.read` has a row to change. */
async function createValidInput(type, { coach, parent, athlete }) {
  const participants = { coachId: coach.id, parentId: parent.id, athleteId: athlete.id };
  const threadId = (await parent.call("createThread", { body: participants })).item.id;
  const storedMessageId = crypto.randomUUID();
  await parent.call("sendMessages", { body: { messages: [{ id: storedMessageId, threadId, body: "Hello" }] } });
  const fieldsByType = {
    auth: { accessToken: coach.tokens.accessToken, memberId: coach.id },
    "message.send": { id: crypto.randomUUID(), threadId, participants, body: "Hello" },
    "message.read": { threadId },
  };
  return { body: { type, ...fieldsByType[type] }, storedMessageId };
}

/** Sends `frameText` on a new socket, and resolves to the error codes that it caused. */
async function sendFrame(type, frameText) {
  const socket = await (type === "auth" ? connectSocket(server.url) : openSocket(server.url, world.coach));
  socket.raw.send(frameText);
  // Frames are handled in order, so the validation error for this one shows that `frameText` has been handled.
  socket.send({ type: "message.read", threadId: "sentinel", upTo: "sentinel" });
  const isSentinelError = ({ issues }) =>
    issues
      ?.map((issue) => issue.path)
      .sort()
      .join() === "threadId,upTo";
  const isHandled = () => socket.frames.some(isSentinelError) || socket.raw.readyState === socket.raw.CLOSED;
  await expect.poll(isHandled, { interval: 5 }).toBe(true);
  await socket.close();
  return socket.frames.filter((frame) => frame.type === "error" && !isSentinelError(frame)).map((frame) => frame.code);
}

test.each(FRAMES)("a malformed $type frame causes no server fault and no partial write", async (frame) => {
  const pickBadValues = createValuePicker(frame.index);
  for (const field of frame.fields) {
    const input = await createValidInput(frame.type, world);
    for (const rawValue of pickBadValues(field, getValidValue(input, field))) {
      const label = `${field.path.join(".")} = ${rawValue.slice(0, 80)}`;
      const checksums = await database.readChecksums();
      const errorCodes = await sendFrame(frame.type, serializeBodyWith(input, field, rawValue));
      expect.soft(errorCodes, label).not.toContain("server_fault");
      if (errorCodes.length > 0) expect.soft(await database.readChecksums(), label).toEqual(checksums);
    }
  }
});

test.each(FRAMES)("another academy's id in a $type frame changes or references none of its rows", async (frame) => {
  const foreignInput = await createValidInput(frame.type, otherWorld);
  for (const field of frame.fields.filter(({ schema }) => schema.format === "uuid")) {
    const label = field.path.join(".");
    const input = await createValidInput(frame.type, world);
    const matchingId = label === "body.id" ? foreignInput.storedMessageId : getFieldValue(foreignInput, field);
    const foreignId = matchingId ?? otherWorld.athlete.id;
    const foreignRows = await database.readRowsContaining(foreignId);
    const errorCodes = await sendFrame(frame.type, serializeBodyWith(input, field, JSON.stringify(foreignId)));
    expect.soft(errorCodes, label).not.toContain("server_fault");
    expect.soft(await database.readRowsContaining(foreignId), label).toEqual(foreignRows);
  }
});
