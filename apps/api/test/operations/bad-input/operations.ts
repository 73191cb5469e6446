import { Agent, request } from "node:http";
import { text } from "node:stream/consumers";
import { listFields, replaceFieldValue, serializeBodyWith } from "./fields";

const INPUT_KEYS = { path: "params", query: "query", header: "headers" };
const MAX_KEEP_ALIVE_BODY_LENGTH = 10_000;

function listOperationFields({ parameters = [], requestBody }) {
  const bodySchema = requestBody?.content["application/json"]?.schema;
  return [
    ...parameters.flatMap((parameter) => listFields(parameter.schema, [INPUT_KEYS[parameter.in], parameter.name])),
    ...(bodySchema ? listFields(bodySchema, ["body"]) : []),
  ];
}

/** The operations of the server's OpenAPI document, by operation id. */
export async function fetchOperations(serverUrl) {
  const { paths } = await (await fetch(`${serverUrl}/openapi.json`)).json();
  const operations = {};
  for (const [pathTemplate, pathItem] of Object.entries(paths))
    for (const [method, operation] of Object.entries(pathItem))
      operations[operation.operationId] = { serverUrl, method, pathTemplate, fields: listOperationFields(operation) };
  return operations;
}

/** Returns `input` with one field replaced by `rawValue`, which is sent without any encoding. */
export function applyRawValue(input, field, rawValue) {
  if (field.path[0] === "body") return { ...input, rawBody: serializeBodyWith(input, field, rawValue) };
  return replaceFieldValue(input, field, rawValue);
}

/** Uses node:http, because fetch would normalise a malformed path. */
export function sendRequest({ serverUrl, method, pathTemplate }, { params, query, headers, body, rawBody }) {
  const pathname = pathTemplate.replace(/{(\w+)}/g, (_match, name) => params[name]);
  const search = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const payload = Buffer.from(rawBody ?? JSON.stringify(body) ?? "");
  const options = {
    method,
    path: `${pathname}?${search.join("&")}`,
    headers: { ...headers, "Content-Length": payload.length },
    // The server may close a connection whose body it rejected unread, so a large body gets its own connection.
    agent: payload.length > MAX_KEEP_ALIVE_BODY_LENGTH ? new Agent({ keepAlive: true }) : undefined,
  };
  return new Promise((resolve, reject) => {
    const readResponse = async (response) => ({ status: response.statusCode, text: await text(response) });
    request(serverUrl, options, (response) => resolve(readResponse(response)))
      .on("error", reject)
      .end(payload);
  }).finally(() => options.agent?.destroy());
}
