import { endpoints } from "@rollaway/contracts";
import { expect, test } from "vitest";
import { foundAcademy, join } from "../../../../dev/harness/person";
import { createWorld } from "../../../../dev/harness/world";
import { createHttpSync } from "../../../mobile/services/sync/httpSync";
import { serverForFile } from "../support/server";
import { ANYONE } from "./callers";
import { cases } from "./cases";

const server = serverForFile();
let standing = null;

async function setStage() {
  const world = await createWorld(server);
  const [otherAcademy, removed] = await Promise.all([
    foundAcademy(server.url, { owner: "Rival Owner", name: "Rival Academy" }),
    join(server, world.admin, { role: "admin", displayName: "Rae Removed" }),
  ]);
  await world.admin.call("removeMember", { params: removed });
  const signedOut = { call: createHttpSync(server.url).send };
  return { world, callers: { ...world, otherFamily: world.otherParent, otherAcademy, removed, signedOut } };
}

async function attempt(caller, name, input, options) {
  try {
    const reply = await caller.call(name, input, options);
    // A batch answers 200, and refuses row by row.
    if (reply.results?.every((result) => result.status === "refused")) return { status: 403, text: "" };
    return { status: 200, text: reply.text ? await reply.text() : JSON.stringify(reply) };
  } catch (error) {
    return { status: error.status, text: error.message };
  }
}

test("every route in the OpenAPI document states who may call it", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const served = Object.values(paths).flatMap((methods) => Object.values(methods).map((route) => route.operationId));
  expect(Object.keys(cases).sort()).toEqual(served.sort());
  expect(Object.keys(endpoints).sort()).toEqual(served.sort());
});

// Reads go last, when the writes have filled the academy with things to leak.
const writesFirst = Object.keys(cases).sort(
  (a, b) =>
    Number(endpoints[a].method === "GET") - Number(endpoints[b].method === "GET") ||
    Number(!cases[a].spoils) - Number(!cases[b].spoils),
);

test.each(writesFirst)("%s", async (name) => {
  const { allowed, conflicts = [], input, options, spoils } = cases[name];
  for (const who of [...ANYONE.filter((other) => !allowed.includes(other)), ...allowed]) {
    standing ??= await setStage();
    const { world, callers } = standing;
    const caller = callers[who];
    const { status, text } = await attempt(
      caller,
      name,
      (await input?.(world, { server, caller })) ?? {},
      await options?.(world),
    );

    const refusals =
      who === "signedOut" && endpoints[name].access !== "public" ? [401] : conflicts.includes(who) ? [409] : [403, 404];
    expect(allowed.includes(who) ? [200] : refusals, `as ${who}: ${text.slice(0, 200)}`).toContain(status);
    if (["otherFamily", "otherAcademy", "removed", "signedOut"].includes(who)) {
      for (const secret of ["Stone", world.athlete.id, world.parent.id, world.parent.email])
        expect(text, `as ${who}`).not.toContain(secret);
    }
    if (spoils && status === 200) standing = null;
  }
});
