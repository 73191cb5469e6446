import { createRandom } from "../../../../mobile/test/simulation/random";

// BAD_INPUT_SEED picks other values. BAD_INPUT_SEED=all sends every value to every field.
const SEED = process.env.BAD_INPUT_SEED ?? "1";

const NESTING_DEPTH = 10_000;

const NUMBERS = ["-1", "0", "-0", "0.5", "1e-320", "32768", "2147483648", "9007199254740991", "1e21", "1e999"];

const DATES = ["0000-01-01", "1969-12-31", "1970-01-01", "2027-02-30", "2199-12-31", "9999-12-31", "+275760-09-14"];

const TIMESTAMPS = [
  "0000-01-01T00:00:00Z",
  "1970-01-01T00:00:00+23:59",
  "2027-02-30T12:00:00Z",
  "2027-01-01T23:59:60Z",
  `2027-01-01T12:00:00.${"9".repeat(200)}Z`,
  "2199-12-31T23:59:59-23:59",
  "9999-12-31T23:59:59Z",
];

const NIL_UUID = "00000000-0000-0000-0000-000000000000";

const CURSORS = [
  ...["null", "-1", "1e21", "{}", '"\\u0000"', "[]"],
  ...TIMESTAMPS.map((timestamp) => JSON.stringify([timestamp, NIL_UUID])),
  ...TIMESTAMPS.map((timestamp) => JSON.stringify([timestamp.slice(0, 10), timestamp, NIL_UUID])),
].map((json) => Buffer.from(json).toString("base64url"));

const JSON_BY_TYPE = { null: "null", boolean: "true", number: "7", string: '"text"', array: "[[]]", object: "{}" };

export function hasType(schema, ...types) {
  return [schema.type].flat().some((type) => types.includes(type));
}

const toJson = (value) => JSON.stringify(value);

/** Categories of bad values for a field of a JSON document, as JSON text. */
function listJsonCategories(schema, validValue) {
  const wrongTypes = Object.keys(JSON_BY_TYPE).filter((type) => !hasType(schema, type));
  const deepArray = "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH);
  const deepObject = `${'{"a":'.repeat(NESTING_DEPTH)}1${"}".repeat(NESTING_DEPTH)}`;
  const categories = [wrongTypes.map((type) => JSON_BY_TYPE[type]), [deepArray, deepObject]];
  if (hasType(schema, "string")) {
    categories.push(["", " ", "x".repeat(20_000), "😀".repeat(schema.maxLength ?? 100)].map(toJson));
    categories.push(["\0", `${validValue}\0`].map(toJson));
    // U+0958 and U+0130 become two code points when normalised or lower-cased.
    const expandingTexts = ["\u0958", "\u0130"].map((character) => character.repeat(schema.maxLength ?? 100));
    categories.push(["\ud83d", `${validValue}\udc00`, ...expandingTexts].map(toJson));
  }
  if (hasType(schema, "number", "integer")) categories.push(NUMBERS);
  if (schema.format === "date") categories.push(DATES.map(toJson));
  if (schema.format === "date-time") categories.push(TIMESTAMPS.map(toJson));
  if (hasType(schema, "array")) {
    const itemCounts = [0, 2, (schema.maxItems ?? 1000) + 1];
    categories.push(itemCounts.map((itemCount) => toJson(Array(itemCount).fill(validValue[0]))));
  }
  if (hasType(schema, "object")) categories.push(["{", '{"__proto__":{"id":1}}', toJson({ a: "x".repeat(2 ** 20) })]);
  return categories;
}

/** Categories of bad values for a path or query parameter, percent-encoded. */
function listUrlCategories(schema, name) {
  const categories = [
    ["text", "%20", "%5B%5D", "__proto__", "x".repeat(5000)],
    ["%00", "a%00b"],
    ["%ED%A0%BD", "%E0%A4%A", "%FF"],
  ];
  if (hasType(schema, "number", "integer")) categories.push(NUMBERS);
  if (schema.format === "date") categories.push(DATES.map(encodeURIComponent));
  if (schema.format === "date-time") categories.push(TIMESTAMPS.map(encodeURIComponent));
  if (name === "cursor" || name === "since") categories.push(CURSORS);
  return categories;
}

const HEADER_CATEGORIES = [["text", "x".repeat(5000), "\xff\xfe"]];

/** Returns a function that picks one bad value of each category that applies to a field. */
export function createValuePicker(testIndex) {
  const random = createRandom((Number(SEED) || 0) * 1000 + testIndex);
  const pickValues = (categories) => (SEED === "all" ? categories.flat() : categories.map(random.pickItem));
  return ({ path, schema }, validValue) => {
    if (path[0] === "body") return pickValues(listJsonCategories(schema, validValue));
    return pickValues(path[0] === "headers" ? HEADER_CATEGORIES : listUrlCategories(schema, path[1]));
  };
}
