import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { EXPO_CLI, EXPO_ENV } from "../apps/mobile/scripts/expo";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./logins";

// Exports the production bundles, and proves that nothing from dev/ or a test folder is in them.

const PLATFORMS = ["ios", "android", "web"];
const SECRETS = [DEMO_PASSWORD, ...Object.values(DEMO_LOGINS).flatMap(({ email, token }) => [email, token])];
const app = join(import.meta.dirname, "../apps/mobile");
const output = join(app, "dist/checked");

execFileSync(
  process.execPath,
  [EXPO_CLI, "export", ...PLATFORMS.flatMap((platform) => ["-p", platform]), "--source-maps", "--output-dir", output],
  {
    cwd: app,
    env: { ...EXPO_ENV, API_URL: "https://rollaway.example.com" },
    stdio: "inherit",
  },
);

for (const platform of PLATFORMS) {
  const folder = join(output, "_expo/static/js", platform);
  const files = readdirSync(folder).map((name) => ({ name, bytes: readFileSync(join(folder, name)) }));
  const ownSources = files
    .filter(({ name }) => name.endsWith(".map"))
    .flatMap(({ bytes }): string[] => JSON.parse(bytes.toString()).sources)
    .filter((source) => !source.includes("node_modules"));
  const faults = [
    ...(ownSources.some((source) => source.endsWith("createRoot.tsx")) ? [] : ["no source map that lists the app"]),
    ...ownSources.filter((source) => /(^|\/)(dev|test|e2e)\/|\.test\./.test(source)),
    ...SECRETS.filter((secret) => files.some(({ bytes }) => bytes.includes(secret))),
  ];
  if (faults.length > 0) throw new Error(`The ${platform} bundle holds: ${faults.join(", ")}`);
  console.log(`${platform}: ${ownSources.length} of our files, no stand-in and no login`);
}
