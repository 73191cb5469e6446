import { expect, test, vi } from "vitest";
import { buildWorkbook } from "../../../../dev/harness/sheets";
import { parseWorkbook } from "../../src/lib/sheets/workbook";

const threadCounts = vi.hoisted(() => ({ running: 0, peak: 0 }));

vi.mock("node:worker_threads", async (importOriginal) => {
  const original = await importOriginal();
  class CountingWorker extends original.Worker {
    constructor(url, options) {
      super(url, options);
      threadCounts.running++;
      threadCounts.peak = Math.max(threadCounts.peak, threadCounts.running);
      this.once("exit", () => threadCounts.running--);
    }
  }
  return { ...original, Worker: CountingWorker };
});

test("five concurrent workbooks are parsed on at most two threads at a time", async () => {
  const bytes = await buildWorkbook({ Roster: [["Athlete"], ["Ava Stone"]] });
  const workbooks = await Promise.all(Array.from({ length: 5 }, () => parseWorkbook(bytes)));
  expect(workbooks.map(([sheet]) => sheet.name)).toEqual(Array(5).fill("Roster"));
  expect(threadCounts.peak).toBeOneOf([1, 2]);
});
