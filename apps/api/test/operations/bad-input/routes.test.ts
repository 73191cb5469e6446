import { endpoints, errorReplySchema } from "@rollaway/contracts";
import { beforeAll, describe, expect, test } from "vitest";
import { signUp } from "../../../../../dev/harness/person";
import { createWorld } from "../../../../../dev/harness/world";
import { cases } from "../../access/cases";
import { serverForFile } from "../../support/server";
import { createDatabaseReader } from "./database";
import { getFieldValue, getValidValue, replaceFieldValue } from "./fields";
import { applyRawValue, fetchOperations, sendRequest } from "./operations";
import { createValuePicker } from "./values";

// Each request is the route's valid request from the access tests, with one field of the OpenAPI document replaced.

const OPERATION_NAMES = Object.keys(endpoints);
const UPLOAD_NAMES = OPERATION_NAMES.filter((name) => endpoints[name].maxUploadBytes);

const server = serverForFile();
let operations = null;
let database = null;
let world = null;
let otherWorld = null;

beforeAll(async () => {
  operations = await fetchOperations(server.url);
  database = await createDatabaseReader(server.context);
  [world, otherWorld] = await Promise.all([createWorld(server), createWorld(server)]);
});

async function createValidInput(name, targetWorld) {
  const { allowed, input, options } = cases[name];
  // Only an account with no membership can create an academy.
  const caller = targetWorld[allowed[0]] ?? (await signUp(server.url, "New Founder"));
  const { params = {}, query = {}, body } = (await input?.(targetWorld, { server, caller })) ?? {};
  const headers = { Authorization: `Bearer ${caller.tokens.accessToken}` };
  return { params, query, headers, body, rawBody: (await options?.(targetWorld))?.bytes };
}

/** Sends the request, and checks that the response is a success or one of the API's own 4xx errors. */
async function sendAndCheckStatus(name, input, label) {
  // A 429 would hide how the route handles the input.
  await server.context.pool.query("delete from rate_limits");
  const { status, text } = await sendRequest(operations[name], input);
  expect.soft(status, label).toBeLessThan(500);
  const isAccepted = status < 400;
  if (!isAccepted) expect.soft(() => errorReplySchema.parse(JSON.parse(text)), label).not.toThrow();
  if (isAccepted && (cases[name].spoils || name === "changePassword")) world = await createWorld(server);
  return { isAccepted, text };
}

/** Sends one request for each `{ label, modifyInput }`, and checks that a rejected request wrote nothing. */
async function sendBadRequests(name, badRequests) {
  let input = null;
  let checksums = null;
  for (const { label, modifyInput } of badRequests) {
    input ??= await createValidInput(name, world);
    checksums ??= await database.readChecksums();
    const { isAccepted } = await sendAndCheckStatus(name, modifyInput(input), label);
    if (isAccepted) {
      // Some boundary values are valid. The request may have changed or deleted the rows that `input` names.
      input = null;
      checksums = null;
    } else {
      expect(await database.readChecksums(), label).toEqual(checksums);
    }
  }
}

describe("a malformed field causes no 5xx and no partial write", () => {
  test.each(OPERATION_NAMES)("%s", async (name) => {
    const pickBadValues = createValuePicker(OPERATION_NAMES.indexOf(name));
    const validInput = await createValidInput(name, world);
    const badRequests = operations[name].fields.flatMap((field) =>
      pickBadValues(field, getValidValue(validInput, field)).map((rawValue) => ({
        label: `${field.path.join(".")} = ${rawValue.slice(0, 80)}`,
        modifyInput: (input) => applyRawValue(input, field, rawValue),
      })),
    );
    await sendBadRequests(name, badRequests);

    // Control: the unmodified request succeeds, so the rejections above were caused by the replaced fields.
    const control = await sendAndCheckStatus(name, await createValidInput(name, world), "valid request");
    expect(control.isAccepted, control.text.slice(0, 200)).toBe(true);
  });
});

describe("a malformed file causes no 5xx and no partial write", () => {
  test.each(UPLOAD_NAMES)("%s", async (name) => {
    const { rawBody: validBytes } = await createValidInput(name, world);
    const files = {
      empty: Buffer.alloc(0),
      truncated: validBytes.subarray(0, validBytes.length / 2),
      "NUL bytes appended": Buffer.concat([validBytes, Buffer.alloc(8)]),
      "invalid UTF-8 appended": Buffer.concat([validBytes, Buffer.from([0xed, 0xa0, 0xbd, 0xff])]),
      "ZIP signature only": Buffer.from("PK\x03\x04"),
      "over the size limit": Buffer.alloc(endpoints[name].maxUploadBytes + 1),
    };
    const badRequests = Object.entries(files).map(([label, rawBody]) => ({
      label,
      modifyInput: (input) => ({ ...input, rawBody }),
    }));
    await sendBadRequests(name, badRequests);
  });
});

/** Resolves to the id of a row in the other academy, of the kind that `field` refers to. */
async function createForeignId(name, field) {
  const input = await createValidInput(name, otherWorld);
  const fieldName = field.path.findLast((key) => typeof key === "string");
  if (field.path[0] === "body" && fieldName === "id") {
    const id = crypto.randomUUID();
    await sendRequest(operations[name], replaceFieldValue(input, field, id));
    return id;
  }
  const validId = getFieldValue(input, field);
  if (validId) return validId;
  if (/session/i.test(fieldName)) return (await otherWorld.plan()).id;
  if (/video/i.test(fieldName)) return (await createValidInput("getVideo", otherWorld)).params.id;
  const kind = /coach|parent|discipline|level|skill/i.exec(fieldName)?.[0].toLowerCase() ?? "athlete";
  return otherWorld[kind].id;
}

describe("another academy's id causes no 5xx, and its rows are not read, changed or referenced", () => {
  test.each(OPERATION_NAMES)("%s", async (name) => {
    for (const field of operations[name].fields.filter(({ schema }) => schema.format === "uuid")) {
      const label = field.path.join(".");
      const foreignId = await createForeignId(name, field);
      const input = replaceFieldValue(await createValidInput(name, world), field, foreignId);
      const foreignRows = await database.readRowsContaining(foreignId);
      const { text } = await sendAndCheckStatus(name, input, label);
      expect.soft(await database.readRowsContaining(foreignId), label).toEqual(foreignRows);

      const { admin, coach, parent, athlete, skill } = otherWorld;
      for (const { id } of [admin, coach, parent, athlete, skill])
        if (id !== foreignId) expect.soft(text, label).not.toContain(id);
    }
  });
});

test("the generator finds nested id fields in the OpenAPI document", () => {
  const idFields = operations.createSession.fields.filter(({ schema }) => schema.format === "uuid");
  expect(idFields.map(({ path }) => path.join("."))).toContain("body.blocks.0.skillIds.0");
});
