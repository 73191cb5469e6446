import { mkdir, writeFile } from "node:fs/promises";
import { join, parse } from "node:path";
import { parseArgs } from "node:util";
import { startBackend } from "./harness/backend";
import { uploadClip } from "./harness/clips";
import { foundAcademy } from "./harness/person";
import { explainSetupErrors, requireFfmpeg } from "./prerequisites";

// Uploads clips to a throwaway server, and saves every file that it keeps of them.

const { values, positionals: paths } = parseArgs({ allowPositionals: true, options: { out: { type: "string" } } });
const { out } = values;
if (!out || paths.length === 0) {
  console.error("Usage: npx tsx dev/convert-clip.ts --out FOLDER CLIP...");
  process.exit(2);
}

await explainSetupErrors(async () => {
  requireFfmpeg();
  await mkdir(out, { recursive: true });
  const backend = await startBackend();
  try {
    const { media } = backend.context;
    const coach = await foundAcademy(backend.url);
    const academy = (await coach.call("getAcademy", {})).item;
    for (const path of paths) {
      const { id, failure, width, height, durationMs } = await uploadClip(coach, path, { tags: [] });
      const { frameTimesMs } = (await coach.call("getVideoFrames", { params: { id } })).item;
      console.log(`${path}: ${failure ?? `${width}×${height}, ${frameTimesMs.length} frames, ${durationMs} ms`}`);
      for (const key of (await media.list(`${academy.id}/`)).filter((key) => key.includes(id)))
        await writeFile(join(out, `${parse(path).name}.${parse(key).base}`), await media.read(key));
    }
  } finally {
    await backend.stop();
  }
});
