import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,packages}/**/*.test.ts"],
    exclude: ["**/node_modules/**", "apps/mobile/test/phone/**"],
    globalSetup: ["dev/harness/check-setup.ts", "dev/harness/shared-s3.ts"],
    // Each file has a server with its own connections, and PostgreSQL allows 100 in all by default.
    maxWorkers: 4,
    // Unbundled, date-fns takes Node 24 about 3 s to import, in every test file.
    deps: { optimizer: { ssr: { enabled: true, include: ["date-fns"] } } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
