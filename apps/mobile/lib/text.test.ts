import { describe, expect, test } from "vitest";
import { getShortName } from "./text";

describe("getShortName", () => {
  test("returns the first name when no peer shares it", () => {
    expect(getShortName("Ava Stone", ["Ava Stone", "Ben Stone"])).toBe("Ava");
  });

  test("returns the full name when a peer has the same first word", () => {
    expect(getShortName("Chen Wei", ["Chen Wei", "Chen Jing"])).toBe("Chen Wei");
  });
});
