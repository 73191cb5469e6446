import { endpoints } from "@rollaway/contracts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { fitPicture, isShownAt, thinned, toPicture, toScreen } from "../../lib/playback/drawings";
import { createTimeline } from "./fixtures";

test("one shows from its frame for 2 s of the clip's time", () => {
  const shown = [4999, 5000, 7009, 7010].map((ms) => isShownAt({ tMs: 5010 }, createTimeline(50, 10), ms));
  expect(shown).toEqual([false, true, true, false]);
});

test("a point stays on its spot of the picture in any box", () => {
  const anySize = fc.record({
    width: fc.integer({ min: 200, max: 4000 }),
    height: fc.integer({ min: 200, max: 4000 }),
  });
  const anyShare = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(anySize, anySize, fc.record({ x: anyShare, y: anyShare }), (picture, box, spot) => {
      const size = fitPicture(picture, box);
      expect(size.width / size.height).toBeCloseTo(picture.width / picture.height);
      expect(Math.max(size.width / box.width, size.height / box.height)).toBeCloseTo(1);
      expect(toPicture(toScreen(spot, size), size)).toEqual(spot);
    }),
    { seed: 1 },
  );
});

test.each([2, 299, 300, 598, 599, 5000])("a stroke of %i points that leaves the picture fits the API", (length) => {
  const stroke = Array.from({ length }, (_, x) => toPicture({ x, y: -5 }, { width: 400, height: 300 }));
  const { points } = endpoints.addDrawing.body.parse({
    tMs: 0,
    shape: "free",
    colour: "red",
    points: thinned(stroke),
  });
  expect([points[0], points.at(-1)]).toEqual([stroke[0], stroke.at(-1)]);
});
