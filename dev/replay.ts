import { type Counts, groupBy, pool } from "@rollaway/progress";
import Papa from "papaparse";
import { getMatchKey } from "../apps/api/src/services/import/identity";
import { logAttempt } from "../apps/mobile/store/logging";
import { enqueue } from "../apps/mobile/store/queue";
import { rowsOf } from "../apps/mobile/store/tables";
import { type AttemptRow, parseAttemptSheet } from "./attempt-sheet";
import { startBackend } from "./harness/backend";
import { type Device, openDevice } from "./harness/device";
import { foundAcademy, type Person } from "./harness/person";
import { readInputFile, rethrowAsSetupError } from "./input-file";
import { explainSetupErrors, SetupError } from "./prerequisites";

const USAGE = "Usage: npm run replay -- FILE, a CSV or XLSX file with the columns session, athlete and landed.";

/** Queues one attempt per row through the app's store, as the logger does. */
function logAttempts({ dispatch }: Device, rows: AttemptRow[]): void {
  const disciplineId = dispatch(enqueue("createDiscipline", { body: { name: "Contest" } }));
  const levelId = dispatch(enqueue("createLevel", { body: { disciplineId, name: "Open" } }));
  const skillId = dispatch(enqueue("createSkill", { body: { levelId, name: "Best trick" } }));
  const athleteIds = new Map<string, string>();
  function findOrCreateAthlete(displayName: string): string {
    const key = getMatchKey(displayName);
    const id = athleteIds.get(key) ?? dispatch(enqueue("createMember", { body: { role: "athlete", displayName } }));
    athleteIds.set(key, id);
    return id;
  }
  for (const [key, attempts] of groupBy(rows, (row) => getMatchKey(row.session))) {
    const body = {
      title: attempts[0]?.session ?? key,
      startsAt: new Date().toISOString(),
      durationMin: 60,
      athleteIds: [],
      blocks: [{ skillIds: [skillId], targetAttempts: 4 }],
    };
    const sessionId = dispatch(enqueue("createSession", { body }));
    for (const { athlete, landed } of attempts)
      dispatch(logAttempt({ sessionId, skillId, landed, athleteId: findOrCreateAthlete(athlete) }));
    dispatch(enqueue("finishSession", { params: { id: sessionId } }));
  }
}

async function printServerTotals(admin: Person, sessionIds: string[]): Promise<void> {
  const results: (Counts & { athleteId: string })[] = [];
  for (const id of sessionIds)
    results.push(...(await admin.call("getSessionResults", { params: { id } })).item.results);
  const athletes = (await admin.call("listMembers", {})).items.filter((member) => member.role === "athlete");
  const lines = athletes.map(({ id, displayName }) => ({
    athlete: displayName,
    ...pool(results.filter((result) => result.athleteId === id)),
  }));
  const total = pool(results);
  console.log(Papa.unparse(lines, { newline: "\n", escapeFormulae: true }));
  console.error(
    `The server holds ${sessionIds.length} sessions, ${athletes.length} athletes, ${total.attempts} attempts, ${total.landings} landed.`,
  );
}

await explainSetupErrors(async () => {
  const path = process.argv[2];
  if (!path) throw new SetupError(USAGE);
  const rows = await parseAttemptSheet(await readInputFile(path)).catch(rethrowAsSetupError);
  const backend = await startBackend();
  try {
    const admin = await foundAcademy(backend.url);
    const offline = await (await openDevice(backend.url)).signIn(admin);
    offline.setOnline(false);
    logAttempts(offline, rows);
    const device = await offline.restart();
    device.setOnline(true);
    await device.sync();
    await device.stop();
    await printServerTotals(
      admin,
      rowsOf(device.tables(), "sessions").map((session) => session.id),
    );
  } finally {
    await backend.stop();
  }
});
