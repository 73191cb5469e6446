import { fork } from "node:child_process";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

// npm run soak -- [count] [first seed] [--cores N] [--bail]
// A count of 1 prints every step of that schedule.

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { cores: { type: "string" }, bail: { type: "boolean" }, worker: { type: "boolean" } },
});
const [count = 10_000, firstSeed = 1] = positionals.map(Number);
const cores = Math.min(count, Number(values.cores ?? availableParallelism()));
const VACUUM_EVERY = 50;
const TALLIED = [
  "taps",
  "undoes",
  "moves",
  "is killed",
  "dropped",
  "(late)",
  "captive portal",
  "storage filled",
  "backup",
];

const shortenIds = (text) => text.replace(/([0-9a-f]{4})[0-9a-f]{4}-[0-9a-f-]{27}/g, "$1");

async function work() {
  const [{ runSchedule }, { startSimulatedServer }] = await Promise.all([import("./schedule"), import("./server")]);
  const server = await startSimulatedServer();
  // The leader answers an interrupt by handing out no more seeds, which leaves time to drop the database.
  process.on("SIGINT", () => {});
  async function nextSeed(result) {
    process.send(result);
    return (await once(process, "message"))[0].seed;
  }
  try {
    for (let done = 1, seed = await nextSeed({}); seed !== undefined; done++) {
      if (done % VACUUM_EVERY === 0) await server.query("vacuum");
      seed = await nextSeed(await runSchedule(server, seed));
    }
  } finally {
    await server.stop();
    process.disconnect();
  }
}

async function lead() {
  const started = performance.now();
  const totals = Object.fromEntries(TALLIED.map((words) => [words, 0]));
  let [handedOut, done, failed, isStopping] = [0, 0, 0, false];
  process.on("SIGINT", () => {
    isStopping = true;
  });

  function record({ seed, story, finding }) {
    for (const words of TALLIED) totals[words] += story.filter((line) => line.includes(` ${words}`)).length;
    if (count === 1) console.log(shortenIds(story.join("\n")));
    if (finding) console.log(`Seed ${seed}: ${shortenIds(finding)}`);
    if (finding) failed++;
    if (++done % 500 === 0) console.log(`${done} of ${count}`);
    isStopping ||= values.bail && failed > 0;
  }

  const exits = Array.from({ length: cores }, () => {
    const child = fork(import.meta.filename, ["--worker"]);
    child.on("message", (result) => {
      if (result.story) record(result);
      child.send(isStopping || handedOut === count ? {} : { seed: firstSeed + handedOut++ });
    });
    return once(child, "exit");
  });
  const hasCrashed = (await Promise.all(exits)).some(([code]) => code !== 0);
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(`${done} schedules from seed ${firstSeed} in ${seconds} s on ${cores} cores: ${failed} failed.`, totals);
  if (failed > 0 && count > 1) console.log("Replay one with: npm run soak -- 1 <seed>");
  process.exitCode = failed > 0 || hasCrashed || done === 0 ? 1 : 0;
}

await (values.worker ? work() : lead());
