import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { endpoints } from "@rollaway/contracts";
import { extractZip } from "../../../../../dev/harness/sheets";

// Each exported function resolves to entries of `{ source, text }`, for `findSources`.

/** Expands the first `:parameter` of `path` with each of its values, recursively. */
function expandPath(path, getValues) {
  const [placeholder, name] = /:(\w+)/.exec(path) ?? [];
  if (!placeholder) return [path];
  return getValues(name).flatMap((value) => expandPath(path.replace(placeholder, value), getValues));
}

function buildUrls(endpoint, { ids, idsByParameter, day }) {
  const getValues = (name) => idsByParameter[name] ?? ids;
  const filterNames = Object.keys(endpoint.query?.shape ?? {}).filter((name) => name.endsWith("Id"));
  const filters = [{}, ...filterNames.flatMap((name) => getValues(name).map((id) => ({ [name]: id })))];
  return expandPath(endpoint.path, getValues).flatMap((path) =>
    filters.map((filter) => `${path}?${new URLSearchParams({ from: day, to: day, ...filter })}`),
  );
}

/** Calls every authenticated GET endpoint of the contract as `person`, with each id in each parameter. */
export async function collectReadResponses(server, person, parameters) {
  const headers = { Authorization: `Bearer ${person.tokens.accessToken}` };
  const fetchEntry = async (url) => ({ source: url, text: await (await fetch(server.url + url, { headers })).text() });
  const entries = [];
  for (const endpoint of Object.values(endpoints)) {
    if (endpoint.method !== "GET" || endpoint.access === "public") continue;
    entries.push(...(await Promise.all(buildUrls(endpoint, parameters).map(fetchEntry))));
  }
  return entries;
}

/** Calls the write endpoints that are open to families as `person`, once for each of `ids`. */
export async function collectWriteResponses(person, { ids, coachId }) {
  const entries = [];
  for (const id of ids) {
    const inputs = {
      updateMember: { params: { id }, body: {} },
      createThread: { body: { coachId, parentId: person.id, athleteId: id } },
      sendMessages: { body: { messages: [{ id: randomUUID(), threadId: id, body: "Hello" }] } },
      readThread: { params: { id }, body: {} },
      markFeedbackSeen: { params: { id } },
      raiseConcern: { body: { subject: "message", subjectId: id, reason: "other" } },
    };
    for (const [name, input] of Object.entries(inputs)) {
      const reply = await person.call(name, input).catch((error) => error.toReply());
      entries.push({ source: name, text: JSON.stringify(reply) });
    }
  }
  return entries;
}

export async function collectExportFiles(person) {
  const { url } = (await person.call("createExportLink", { body: { contents: "everything" } })).item;
  const files = await extractZip(await buffer((await fetch(url)).body));
  return Object.entries(files).map(([name, bytes]) => ({ source: `export ${name}`, text: name + bytes }));
}
