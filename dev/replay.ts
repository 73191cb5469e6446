import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { type Counts, pool } from "@rollaway/progress";
import Papa from "papaparse";
import { z } from "zod";
import { groupBy, unique } from "../apps/mobile/lib/lists";
import { logAttempt } from "../apps/mobile/store/logging";
import { enqueue } from "../apps/mobile/store/queue";
import { rowsOf } from "../apps/mobile/store/tables";
import { startBackend } from "./harness/backend";
import { type Device, openDevice } from "./harness/device";
import { foundAcademy, type Person } from "./harness/person";
import { explainSetupErrors, SetupError } from "./prerequisites";

const rowsSchema = z.array(
  z.object({
    session: z.string().trim().min(1),
    athlete: z.string().trim().min(1),
    landed: z.string().trim().pipe(z.stringbool()),
  }),
);
type Rows = z.infer<typeof rowsSchema>;

async function readRows(file: string | undefined): Promise<Rows> {
  if (!file) throw new SetupError("Usage: npm run replay -- FILE, a CSV with the columns session, athlete and landed.");
  const text = await readFile(resolve(process.env.INIT_CWD ?? "", file), "utf8");
  const { data } = Papa.parse(text, {
    header: true,
    skipEmptyLines: "greedy",
    transformHeader: (name) => name.trim().toLowerCase(),
  });
  const rows = rowsSchema.safeParse(data);
  if (rows.success) return rows.data;
  const [row, column] = rows.error.issues[0]?.path ?? [];
  throw new SetupError(
    `Attempt ${Number(row) + 1} has no usable "${String(column)}". The columns are session, athlete and landed (yes or no).`,
  );
}

/** Taps every row into the app with no connection, as a coach would. */
function tapIn({ dispatch }: Device, rows: Rows): void {
  const disciplineId = dispatch(enqueue("createDiscipline", { body: { name: "Contest" } }));
  const levelId = dispatch(enqueue("createLevel", { body: { disciplineId, name: "Open" } }));
  const skillId = dispatch(enqueue("createSkill", { body: { levelId, name: "Best trick" } }));
  const athleteIds = new Map(
    unique(rows.map((row) => row.athlete)).map((displayName) => [
      displayName,
      dispatch(enqueue("createMember", { body: { role: "athlete", displayName } })),
    ]),
  );
  for (const [title, attempts] of groupBy(rows, (row) => row.session)) {
    const body = {
      title,
      startsAt: new Date().toISOString(),
      durationMin: 60,
      athleteIds: [],
      blocks: [{ skillIds: [skillId], targetAttempts: 4 }],
    };
    const sessionId = dispatch(enqueue("createSession", { body }));
    for (const { athlete, landed } of attempts)
      dispatch(logAttempt({ sessionId, skillId, landed, athleteId: athleteIds.get(athlete) ?? "" }));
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
  const rows = await readRows(process.argv[2]);
  const backend = await startBackend();
  try {
    const admin = await foundAcademy(backend.url);
    const offline = await (await openDevice(backend.url)).signIn(admin);
    offline.setOnline(false);
    tapIn(offline, rows);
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
