import fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";
import { packedRowsOf, packRows } from "./packing";
import { collections } from "./sync";

test("rows come back from their packed JSON as they went in", () => {
  const schema = packedRowsOf(
    z.object({ id: z.string(), day: z.string().nullable(), landed: z.boolean(), tags: z.array(z.number()) }),
  );
  const row = fc.record({
    id: fc.uuid(),
    day: fc.constantFrom(null, "", "2027-01-07"),
    landed: fc.boolean(),
    tags: fc.array(fc.nat()),
  });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), (rows) => {
      expect(schema.parse(JSON.parse(JSON.stringify(packRows(rows))))).toEqual(rows);
    }),
    { seed: 1 },
  );
});

test("no synced row has an optional field, which a column couldn't carry", () => {
  const optional = Object.entries(collections).flatMap(([name, { schema }]) =>
    Object.entries(schema.shape).flatMap(([field, cell]) => (cell instanceof z.ZodOptional ? `${name}.${field}` : [])),
  );
  expect(optional).toEqual([]);
});
