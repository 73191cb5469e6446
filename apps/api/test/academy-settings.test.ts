import { expect, test } from "vitest";
import { foundAcademy } from "../../../dev/harness/person";
import { serverForFile } from "./support/server";

const server = serverForFile();
const SPRING = { name: "Spring", from: "2024-01-08", to: "2024-03-28" };

async function updateSettings(body) {
  const admin = await foundAcademy(server.url);
  return (await admin.call("updateAcademy", { body })).item;
}

test("a term can start the day after the previous one ends", async () => {
  const terms = [SPRING, { name: "Summer", from: "2024-03-29", to: "2024-07-19" }];
  expect(await updateSettings({ terms })).toMatchObject({ terms });
});

test.each([
  [
    "terms that share a day",
    "terms.1.from",
    { terms: [SPRING, { name: "Summer", from: SPRING.to, to: "2024-07-19" }] },
  ],
  ["a term that ends before it starts", "terms.0.to", { terms: [{ ...SPRING, to: "2024-01-07" }] }],
  ["an unknown time zone", "timezone", { timezone: "Europe/Atlantis" }],
])("settings with %s are rejected on %s", async (_description, path, body) => {
  await expect(updateSettings(body)).rejects.toMatchObject({ status: 400, issues: [{ path }] });
});
