import { hasType } from "./values";

// An input is `{ params, query, headers, body }`. A field is `{ path, schema }`, with a path such as ["body", "tags", 0].

/** For a nullable value or a union, the first alternative. */
function resolveSchema(schema) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  return alternatives ? resolveSchema(alternatives[0]) : schema;
}

function listChildSchemas(schema) {
  if (schema.prefixItems) return [...schema.prefixItems.entries()];
  return schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
}

/** The field at `path` and every field inside it. Each has `parent`, except the first. */
export function listFields(unresolvedSchema, path, parent?) {
  const field = { path, schema: resolveSchema(unresolvedSchema), parent };
  const children = listChildSchemas(field.schema).flatMap(([key, schema]) => listFields(schema, [...path, key], field));
  return [field, ...children];
}

function createSampleValue(unresolvedSchema) {
  const schema = resolveSchema(unresolvedSchema);
  const children = listChildSchemas(schema).map(([key, child]) => [key, createSampleValue(child)]);
  if (schema.enum) return schema.enum[0];
  if (hasType(schema, "object")) return Object.fromEntries(children);
  if (hasType(schema, "array")) return children.map(([, value]) => value);
  if (hasType(schema, "number", "integer")) return schema.minimum ?? 1;
  if (hasType(schema, "boolean")) return false;
  const samplesByFormat = { uuid: crypto.randomUUID(), date: "2027-01-04", "date-time": "2027-01-04T09:00:00Z" };
  return samplesByFormat[schema.format] ?? "Sample";
}

export function getFieldValue(input, { path }) {
  return path.reduce((value, key) => value?.[key], input);
}

/** The field's value in `input`, or a sample where `input` omits the field. */
export function getValidValue(input, field) {
  return getFieldValue(input, field) ?? createSampleValue(field.schema);
}

/** Returns a copy of `input`. Where `input` omits the field's parent, the parent is filled with a sample. */
export function replaceFieldValue(input, field, value) {
  const { path, parent } = field;
  const inputWithParent = parent ? replaceFieldValue(input, parent, getValidValue(input, parent)) : input;
  const copy = { ...inputWithParent, [path[0]]: JSON.parse(JSON.stringify(inputWithParent[path[0]] ?? {})) };
  getFieldValue(copy, { path: path.slice(0, -1) })[path.at(-1)] = value;
  return copy;
}

/** Serialises `input.body` with `rawJson` in place of the field, since JSON.stringify cannot produce every bad value. */
export function serializeBodyWith(input, field, rawJson) {
  const placeholder = crypto.randomUUID();
  return JSON.stringify(replaceFieldValue(input, field, placeholder).body).replace(`"${placeholder}"`, () => rawJson);
}
