import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { safeguards } from "./safeguards";

// npm run soak:sabotage -- [words of a safeguard's name] [--cores N]
// Shows that the simulation can fail: breaks each safeguard in turn, in a scratch copy, and expects a finding.

const MAX_SCHEDULES = "1500";
const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { cores: { type: "string", default: "1" } },
});
const copy = mkdtempSync(join(tmpdir(), "rollaway-sabotage-"));

function findingWithout({ file, intact, broken }) {
  const source = readFileSync(file, "utf8");
  writeFileSync(join(copy, file), source.replace(intact, broken));
  const soak = ["apps/mobile/test/simulation/soak.ts", MAX_SCHEDULES, "--bail", "--cores", values.cores];
  const { stdout } = spawnSync(process.execPath, ["--import", "tsx", ...soak], {
    cwd: copy,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
  writeFileSync(join(copy, file), source);
  // A broken promise is worded in lower case. A crash of the simulation itself starts with the error's name.
  return /^Seed \d+: [a-z][^:\n]*/m.exec(stdout)?.[0];
}

try {
  const filter = (path) => !["node_modules", "dist", "assets", ".expo"].includes(basename(path));
  for (const name of ["apps", "dev", "package.json"]) cpSync(name, join(copy, name), { recursive: true, filter });
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
  for (const safeguard of safeguards.filter(({ name }) => name.includes(positionals.join(" ")))) {
    const finding = findingWithout(safeguard);
    console.log(`${safeguard.name.padEnd(60)} ${finding ?? "NOT CAUGHT"}`);
    if (!finding) process.exitCode = 1;
  }
} finally {
  rmSync(copy, { recursive: true });
}
