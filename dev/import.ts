import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { ApiError, type ImportKind, type ImportOptions, importKindSchema } from "@rollaway/contracts";
import { counted, dotted } from "../apps/mobile/lib/text";
import { startBackend } from "./harness/backend";
import { foundAcademy, type Person } from "./harness/person";
import { explainSetupErrors, SetupError } from "./prerequisites";

const USAGE = `Usage: npm run import -- KIND FILE [KIND FILE ...] [--answer NAME=VALUE ...]
KIND is ${importKindSchema.options.join(", ")}. The files go, in order, into an empty academy that is dropped afterwards.`;

interface Sheet {
  kind: ImportKind;
  bytes: Uint8Array<ArrayBuffer>;
}

async function readSheets(words: string[]): Promise<Sheet[]> {
  const [name, file, ...rest] = words;
  const kind = importKindSchema.safeParse(name).data;
  if (!kind || !file) throw new SetupError(USAGE);
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? "", file)).catch(({ message }: Error) => {
    throw new SetupError(message);
  });
  return [{ kind, bytes: new Uint8Array(bytes) }, ...(rest.length > 0 ? await readSheets(rest) : [])];
}

async function importAndPrint(admin: Person, { kind, bytes }: Sheet, answers: ImportOptions): Promise<void> {
  const query = { newAthletes: "add", ...answers, commit: "true" } as const;
  const { item } = await admin.call("importSheet", { params: { kind }, query }, { bytes });
  for (const { row, outcome, noun, title, detail } of item.lines)
    console.log(`Row ${row}: ${outcome} ${noun} ${dotted(title, detail)}`);
  console.log(item.totals.map(({ outcome, noun, count }) => `${counted(count, noun)} ${outcome}`).join(", "));
}

await explainSetupErrors(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: "string", multiple: true, default: [] } },
  });
  const answers = Object.fromEntries(values.answer.map((answer) => answer.split("=")));
  const sheets = await readSheets(positionals);
  const backend = await startBackend();
  try {
    const admin = await foundAcademy(backend.url);
    for (const sheet of sheets) await importAndPrint(admin, sheet, answers);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const issues = (error.issues ?? []).map(({ path, message, choices }) =>
      Array.isArray(choices) ? `${message} --answer ${path}=${choices.map(({ value }) => value).join("|")}` : message,
    );
    throw new SetupError(issues.length > 0 ? ["Nothing was saved.", ...issues].join("\n") : error.message);
  } finally {
    await backend.stop();
  }
});
