import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

// Usage: npm run soak -- [schedule count] [first seed] [--cores N] [--bail]
// A schedule count of 1 prints that schedule's trace.

const { positionals, values: options } = parseArgs({
  allowPositionals: true,
  options: { cores: { type: "string" }, bail: { type: "boolean" } },
});
const [scheduleCount = 10_000, firstSeed = 1] = positionals.map(Number);
const workerCount = Math.min(scheduleCount, Number(options.cores ?? availableParallelism()));
const PROGRESS_INTERVAL = 500;
// A larger young generation reduces garbage collection, since nearly all objects live for one request.
const WORKER_NODE_OPTIONS = [...process.execArgv, "--max-semi-space-size=64"];

const pendingSeeds = Array.from({ length: scheduleCount }, (_, index) => firstSeed + index);
const eventCounts = {};
let completedCount = 0;
let failedCount = 0;

const shortenIds = (text) => text.replace(/([0-9a-f]{4})[0-9a-f]{4}-[0-9a-f-]{27}/g, "$1");

function cancelPendingSeeds() {
  pendingSeeds.length = 0;
}

function recordResult({ seed, trace, violation, crash }) {
  completedCount++;
  for (const line of trace) {
    const [, event] = line.split(" ");
    eventCounts[event] = (eventCounts[event] ?? 0) + 1;
  }
  if (scheduleCount === 1) console.log(shortenIds(trace.join("\n")));
  if (completedCount % PROGRESS_INTERVAL === 0) console.log(`${completedCount} of ${scheduleCount}`);
  if (!violation && !crash) return;
  console.log(violation ? `Seed ${seed} violation: ${shortenIds(violation)}` : `Seed ${seed} crash: ${crash}`);
  failedCount++;
  if (options.bail) cancelPendingSeeds();
}

/** Resolves to the worker's exit code. */
async function runWorker() {
  const worker = fork(join(import.meta.dirname, "soakWorker.ts"), { execArgv: WORKER_NODE_OPTIONS });
  worker.on("message", ({ result }) => {
    if (result) recordResult(result);
    worker.send({ seed: pendingSeeds.shift() });
  });
  const [exitCode] = await once(worker, "exit");
  return exitCode;
}

process.on("SIGINT", cancelPendingSeeds);
const exitCodes = await Promise.all(Array.from({ length: workerCount }, runWorker));
const seconds = Math.round(process.uptime());
console.log("Events:", eventCounts);
console.log(
  `${completedCount} schedules from seed ${firstSeed} in ${seconds} s on ${workerCount} cores: ${failedCount} failed.`,
);
if (failedCount > 0 && scheduleCount > 1) console.log("Print a trace with: npm run soak -- 1 <seed>");
const hasPassed = completedCount > 0 && failedCount === 0 && exitCodes.every((exitCode) => exitCode === 0);
process.exitCode = hasPassed ? 0 : 1;
