import { randomUUID } from "node:crypto";
import { endpoints } from "@rollaway/contracts";
import { unzip } from "../support/zip";

/** Every address of a read, with each id in turn wherever it takes one. */
function addressesOf({ path, query }, { ids, athleteIds, skillId, day }) {
  const choices = (name) => ({ athleteId: athleteIds, skillId: [skillId] })[name] ?? ids;
  const paths = [...path.matchAll(/:(\w+)/g)].reduce(
    (partial, [part, name]) => partial.flatMap((each) => choices(name).map((id) => each.replace(part, id))),
    [path],
  );
  const filters = Object.keys(query?.shape ?? {})
    .filter((name) => name.endsWith("Id"))
    .flatMap((name) => choices(name).map((id) => ({ [name]: id })));
  return paths.flatMap((each) =>
    [{}, ...filters].map((filter) => `${each}?${new URLSearchParams({ from: day, to: day, ...filter })}`),
  );
}

/** The text of every reply that `person` can get from a read. A route that is added later is swept too. */
export async function sweepReads(server, person, known) {
  const headers = { Authorization: `Bearer ${person.tokens.accessToken}` };
  const reads = Object.values(endpoints).filter(({ method, access }) => method === "GET" && access !== "public");
  const replies = [];
  for (const endpoint of reads) {
    const read = async (address) => [address, await (await fetch(server.url + address, { headers })).text()];
    replies.push(...(await Promise.all(addressesOf(endpoint, known).map(read))));
  }
  return replies;
}

/** The replies to the writes that a family may make, aimed at each id. */
export async function sweepWrites({ call, id: parentId }, { ids, coachId }) {
  const writes = (id) =>
    Object.entries({
      updateMember: { params: { id }, body: {} },
      createThread: { body: { coachId, parentId, athleteId: id } },
      sendMessages: { body: { messages: [{ id: randomUUID(), threadId: id, body: "Hello" }] } },
      readThread: { params: { id }, body: {} },
      markFeedbackSeen: { params: { id } },
      raiseConcern: { body: { subject: "message", subjectId: id, reason: "other" } },
    }).map(async ([name, input]) => [name, JSON.stringify(await call(name, input).catch((error) => error.toReply()))]);
  const replies = [];
  for (const id of ids) replies.push(...(await Promise.all(writes(id))));
  return replies;
}

export async function exportOf({ call }) {
  const { url } = (await call("createExportLink", { body: { contents: "everything" } })).item;
  const files = await unzip(await fetch(url));
  return Object.entries(files).map(([name, bytes]) => [`export ${name}`, name + bytes]);
}
