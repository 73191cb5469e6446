import { ROLES } from "@rollaway/contracts";
import { ensureDemo, logInToDemo } from "../dev/demo";
import { listScreenLinks } from "../dev/harness/screen-links";
import { heading } from "./support/app";
import { test as baseTest, expect } from "./support/fixtures";
import { inspect } from "./support/inspect";

// VIEWPORT=1280x800 checks another size.
const [width, height] = (process.env.VIEWPORT ?? "360x740").split("x").map(Number);

const test = baseTest.extend({
  backend: [
    async ({ backend }, use) => {
      await ensureDemo(backend.context, backend.url);
      await use(backend);
    },
    { scope: "worker", timeout: 300_000 },
  ],
});

test.describe.configure({ timeout: 600_000 });

async function inspectLoadedScreen(page, screenshotName) {
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await expect(heading(page, /Not found|took a fall|Can't connect/)).toHaveCount(0);
  await inspect(page, screenshotName);
}

for (const role of ROLES) {
  test(`every ${role} tab of the demo academy loads and is accessible`, async ({ backend, phone }) => {
    const person = await logInToDemo(backend.url, role);
    const page = await phone(person, { viewport: { width, height } });
    for (const [index, tab] of (await page.getByRole("tab").all()).entries()) {
      await tab.click();
      await inspectLoadedScreen(page, `${role}-tab${index}`);
    }
  });
}

// A coach's screens are a subset of an admin's, and an athlete's of a parent's.
for (const role of ["admin", "parent"]) {
  test(`every ${role} screen of the demo academy opens by its URL and is accessible`, async ({ backend, phone }) => {
    const person = await logInToDemo(backend.url, role);
    const page = await phone(person, { viewport: { width, height } });
    for (const { name, path } of await listScreenLinks(backend.url, person, role)) {
      await test.step(name, async () => {
        await page.goto(path);
        await inspectLoadedScreen(page, `${role}-${name}`);
        expect(new URL(page.url()).pathname).toBe(path);
      });
    }
  });
}
