import { parseArgs } from "node:util";
import { type ImportKind, type ImportOptions, importKindSchema } from "@rollaway/contracts";
import { counted, dotted } from "../apps/mobile/lib/text";
import { startBackend } from "./harness/backend";
import { foundAcademy, type Person } from "./harness/person";
import { readInputFile, rethrowAsSetupError } from "./input-file";
import { explainSetupErrors, SetupError } from "./prerequisites";

const USAGE = `Usage: npm run import -- KIND FILE [KIND FILE ...] [--answer NAME=VALUE ...]
KIND is ${importKindSchema.options.join(", ")}. The files are imported in order into a temporary, empty academy.`;

interface InputFile {
  kind: ImportKind;
  bytes: Uint8Array<ArrayBuffer>;
}

async function readInputFiles(positionals: string[]): Promise<InputFile[]> {
  if (positionals.length === 0) throw new SetupError(USAGE);
  const files: InputFile[] = [];
  for (let index = 0; index < positionals.length; index += 2) {
    const kind = importKindSchema.safeParse(positionals[index]).data;
    const path = positionals[index + 1];
    if (!kind || !path) throw new SetupError(USAGE);
    files.push({ kind, bytes: await readInputFile(path) });
  }
  return files;
}

async function importFile(admin: Person, { kind, bytes }: InputFile, answers: ImportOptions): Promise<void> {
  const query = { newAthletes: "add", ...answers, commit: "true" } as const;
  const { item } = await admin.call("importSheet", { params: { kind }, query }, { bytes }).catch(rethrowAsSetupError);
  for (const { row, outcome, noun, title, detail } of item.lines) {
    console.log(`Row ${row}: ${outcome} ${noun} ${dotted(title, detail)}`);
  }
  console.log(item.totals.map(({ outcome, noun, count }) => `${counted(count, noun)} ${outcome}`).join(", "));
}

await explainSetupErrors(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { answer: { type: "string", multiple: true, default: [] } },
  });
  const answers = Object.fromEntries(values.answer.map((answer) => answer.split("=")));
  const files = await readInputFiles(positionals);
  const backend = await startBackend();
  try {
    const admin = await foundAcademy(backend.url);
    for (const file of files) await importFile(admin, file, answers);
  } finally {
    await backend.stop();
  }
});
