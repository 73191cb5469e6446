import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";
import { EXPO_CLI, EXPO_ENV } from "./expo";

const app = join(import.meta.dirname, "..");
const output = join(app, "dist/web");

execFileSync(process.execPath, [EXPO_CLI, "export", "--platform", "web", "--output-dir", output], {
  cwd: app,
  env: EXPO_ENV,
  stdio: "inherit",
});

// The service worker is what lets the app open with no network.
await generateSW({
  globDirectory: output,
  globPatterns: ["**/*.{html,js,css,ttf,png,ico}"],
  globIgnores: [],
  swDest: join(output, "sw.js"),
  navigateFallback: "/index.html",
  navigateFallbackAllowlist: [/^\/($|app\b|invite\b)/],
  maximumFileSizeToCacheInBytes: 20_000_000,
  inlineWorkboxRuntime: true,
  cleanupOutdatedCaches: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});

for (const name of readdirSync(output, { recursive: true, encoding: "utf8" }).filter((file) =>
  /\.(js|css|ttf)$/.test(file),
)) {
  const file = join(output, name);
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}
