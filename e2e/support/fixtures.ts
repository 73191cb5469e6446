import { test as base, expect } from "@playwright/test";
import { startBackend } from "../../dev/harness/backend";
import { PHONE } from "../../dev/harness/chromium";
import { createWorld } from "../../dev/harness/world";
import { signIn } from "./app";

// The browser itself reports every refused or failed request, which tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

export const test = base.extend({
  backend: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],

  world: async ({ backend }, use) => use(await createWorld(backend)),

  /** Opens the built app on a phone of its own, signed in as `person` if one is given. Its console must stay clean. */
  phone: async ({ backend, browser }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (person?, options = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: backend.url, ...options });
      contexts.push(context);
      context.on("weberror", (error) => complaints.push(String(error.error().stack)));
      context.on("console", (message) => {
        if (["error", "warning"].includes(message.type()) && !NETWORK_NOISE.test(message.text()))
          complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto("/");
      if (person) await signIn(page, person);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    backend.travel(Date.now() - backend.context.clock().getTime());
    expect(complaints).toEqual([]);
  },
});

export { expect };
