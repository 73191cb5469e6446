import { beforeAll, describe, expect, test } from "vitest";
import { signUp } from "../../../dev/harness/person";
import { createWorld } from "../../../dev/harness/world";
import { readSettings } from "../src/config/env";
import { serverForFile } from "./support/server";

const server = serverForFile();
let world = null;
beforeAll(async () => {
  world = await createWorld(server);
});

describe("idempotency keys", () => {
  const addAthlete = (displayName, idempotencyKey) =>
    world.admin.call("createMember", { body: { role: "athlete", displayName } }, { idempotencyKey });

  test("repeats, even at once, make one thing and get the same reply", async () => {
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => addAthlete("Only Once", "key-1")));
    expect(repeats).toEqual([first, first]);
    expect((await addAthlete("Someone Else", "key-1")).item.id).not.toBe(first.item.id);
  });

  test("a late repeat doesn't undo a later edit, and one member's key isn't another's", async () => {
    const params = await world.plan();
    const rename = (person, title, idempotencyKey) =>
      person.call("updateSession", { params, body: { title } }, { idempotencyKey });
    await rename(world.coach, "First", "key-2");
    await rename(world.coach, "Second", "key-3");
    expect((await rename(world.coach, "First", "key-2")).item.title).toBe("Second");
    await expect(rename(world.parent, "First", "key-2")).rejects.toMatchObject({ status: 403 });
    expect((await rename(world.admin, "First", "key-2")).item.title).toBe("First");
  });

  function importStance(name, stance, idempotencyKey) {
    const input = { params: { kind: "roster" }, query: { commit: "true" } };
    return world.admin.call("importSheet", input, {
      bytes: Buffer.from(`Athlete,Stance\n${name},${stance}`),
      idempotencyKey,
    });
  }

  async function getStance(athleteId) {
    return (await world.admin.call("listMembers", {})).items.find(({ id }) => id === athleteId).stance;
  }

  test("a late repeat of an import doesn't undo a later edit", async () => {
    await importStance("Ava Stone", "goofy", "import-key-1");
    await world.admin.call("updateMember", { params: { id: world.athlete.id }, body: { stance: "regular" } });
    await importStance("Ava Stone", "goofy", "import-key-1");
    expect(await getStance(world.athlete.id)).toBe("regular");
  });

  test("a different file with the same key is imported", async () => {
    await importStance("Ben Rivers", "goofy", "import-key-2");
    await importStance("Ben Rivers", "regular", "import-key-2");
    expect(await getStance(world.otherAthleteId)).toBe("regular");
  });

  test("creating an academy can be repeated too", async () => {
    const founder = await signUp(server.url, "Founder");
    const create = () =>
      founder.call("createAcademy", { body: { name: "Mine", timezone: "UTC" } }, { idempotencyKey: "key-4" });
    expect(await create()).toEqual(await create());
  });
});

describe("errors", () => {
  test.each([
    [{}, "A value for “attempts” is required."],
    [{ attempts: "many" }, "The value for “attempts” isn't valid."],
    [[], "Something in that isn't right."],
  ])("the body %j, whose schema defines no message, gets a readable one", async (body, message) => {
    await expect(world.coach.call("logAttempts", { body })).rejects.toMatchObject({ status: 400, message });
  });

  test.each([
    ["an unknown route", "/nowhere", "{}", 404],
    ["broken JSON", "/skills", "{", 400],
    ["a missing body", "/skills", undefined, 400],
    ["a NUL", "/disciplines", '{"name":"a\\u0000b"}', 400],
    ["half a surrogate pair", "/disciplines", '{"name":"a\\ud83d"}', 400],
  ])("%s gets JSON with a code and words for a person", async (_what, path, body, status) => {
    const response = await fetch(server.url + path, {
      method: "POST",
      body,
      headers: { Authorization: `Bearer ${world.admin.tokens.accessToken}` },
    });
    expect(response.status).toBe(status);
    expect(await response.json()).toMatchObject({
      code: expect.any(String),
      error: expect.stringMatching(/^[A-Z].*\.$/),
    });
  });
});

test("each request logs one line with its id and route, and nothing personal", async () => {
  const response = await fetch(`${server.url}/sessions/${world.athlete.id}?who=Ava`);
  const lines = server.logs.filter((line) => line.includes(response.headers.get("X-Request-Id")));
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ method: "GET", route: "/sessions/:id", status: 401 }]);
  expect(server.logs.join()).not.toMatch(/Ava|Stone|@rollaway\.test/);
});

test("the OpenAPI document describes the WebSocket's frames", async () => {
  const { components } = await (await fetch(`${server.url}/openapi.json`)).json();
  const listTypes = (name) => components.schemas[name].oneOf.map((frame) => frame.properties.type.const);
  expect(listTypes("ClientFrame")).toContain("message.send");
  expect(listTypes("ServerFrame")).toEqual(expect.arrayContaining(["message.new", "message.read"]));
});

test("a missing or weak setting is named", () => {
  expect(() => readSettings({ AUTH_SECRET: "a".repeat(64) })).toThrow(
    /DATABASE_URL is not set.*AUTH_SECRET is too weak/s,
  );
});
