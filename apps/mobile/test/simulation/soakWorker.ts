import { once } from "node:events";
import { runSchedule } from "./schedule";
import { startSimulatedServer } from "./server";

// A child process of soak.ts. It runs the seeds that its parent sends, on its own database.

const SCHEDULES_PER_VACUUM = 50;

/** Resolves to undefined when the parent has no more seeds. */
async function requestSeed(previousResult?) {
  process.send({ result: previousResult });
  const [{ seed }] = await once(process, "message");
  return seed;
}

// On SIGINT the parent stops sending seeds, so this process still drops its database before it exits.
process.on("SIGINT", () => {});
const server = await startSimulatedServer();
try {
  let seed = await requestSeed();
  for (let scheduleCount = 1; seed !== undefined; scheduleCount++) {
    if (scheduleCount % SCHEDULES_PER_VACUUM === 0) await server.queryRows("vacuum");
    seed = await requestSeed(await runSchedule(server, seed));
  }
} finally {
  await server.stop();
  process.disconnect();
}
