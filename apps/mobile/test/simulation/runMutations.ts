import { spawnSync } from "node:child_process";
import { cpSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { temporaryPath } from "../../../../dev/harness/temporary";
import { mutations } from "./mutations";

// Usage: npm run soak:mutations -- [safeguard name pattern] [--cores N] [--schedules N]
// Mutation testing: removes each safeguard in a temporary copy of the source, and expects an invariant violation.

const EXCLUDED_DIRECTORIES = ["node_modules", "dist", "assets", ".expo"];

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: { cores: { type: "string", default: "1" }, schedules: { type: "string", default: "1500" } },
});
const namePattern = new RegExp(positionals.join(" "));
const copyDirectory = temporaryPath();

function copySource() {
  const filter = (path) => !EXCLUDED_DIRECTORIES.includes(basename(path));
  for (const path of ["apps", "dev", "package.json"])
    cpSync(path, join(copyDirectory, path), { recursive: true, filter });
  symlinkSync(resolve("node_modules"), join(copyDirectory, "node_modules"));
}

/** Returns the first violation that the mutation causes. A crash does not count as one. */
function findViolation({ file, original, replacement }) {
  const path = join(copyDirectory, file);
  const source = readFileSync(path, "utf8");
  if (!source.includes(original)) throw new Error(`${file} does not contain ${JSON.stringify(original)}`);
  writeFileSync(path, source.replace(original, replacement));
  const soakArguments = ["apps/mobile/test/simulation/soak.ts", options.schedules, "--bail", "--cores", options.cores];
  const { stdout } = spawnSync(process.execPath, ["--import", "tsx", ...soakArguments], {
    cwd: copyDirectory,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
  writeFileSync(path, source);
  return /^Seed \d+ violation: [^:]+/m.exec(stdout)?.[0];
}

copySource();
for (const mutation of mutations.filter(({ safeguard }) => namePattern.test(safeguard))) {
  const violation = findViolation(mutation);
  console.log(`${mutation.safeguard.padEnd(64)} ${violation ?? "NOT DETECTED"}`);
  if (!violation) process.exitCode = 1;
}
