import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { File, Paths } from "expo-file-system";
import { createPhoneFiles } from "../../services/media/phoneFiles";

// jest-expo installs Expo's TextDecoder and stream polyfills, as on a phone. These Node APIs may be absent from Hermes.
for (const name of ["FinalizationRegistry", "crypto", "SharedArrayBuffer", "WebAssembly"]) delete globalThis[name];
for (const name of ["toSorted", "toReversed", "toSpliced"]) delete Array.prototype[name];
const { measureClip, trimClip } = require("../../services/media/clipEditor");

let fileCount = 0;
const files = createPhoneFiles(() => `trimmed-${fileCount++}`);

/** 10 s at 10 frames a second, with a keyframe every second, AAC audio and a location tag. */
function createCachedClip(fileName, codecArgs) {
  const directory = mkdtempSync(join(tmpdir(), "rollaway-"));
  const inputs = "-v error -f lavfi -i testsrc2=s=96x64:r=10:d=10 -f lavfi -i sine=r=8000:d=10";
  const options = `-g 10 -preset ultrafast -metadata comment=+11.1111 ${codecArgs}`;
  execFileSync("ffmpeg", [...inputs.split(" "), ...options.split(" "), join(directory, fileName)]);
  const file = new File(Paths.cache, fileName);
  file.write(Uint8Array.from(readFileSync(join(directory, fileName))));
  rmSync(directory, { recursive: true });
  return file.uri;
}

describe.each([
  ["h264.mp4", "-c:v libx264"],
  ["hevc.mov", "-c:v libx265 -x265-params log-level=none:open-gop=0"],
])("trimming %s", (fileName, codecArgs) => {
  let trimmedUri = "";
  beforeAll(async () => {
    const source = await files.open(createCachedClip(fileName, codecArgs));
    trimmedUri = await trimClip(files, source, { startMs: 2000, endMs: 5000 });
  });

  test("keeps the frames of the range", async () => {
    const { frameTimesMs } = await measureClip(await files.open(trimmedUri));
    expect(frameTimesMs).toHaveLength(30);
  });

  test("removes the location", async () => {
    expect(Buffer.from(await new File(trimmedUri).bytes()).includes("11.1111")).toBe(false);
  });
});

test("a trim that runs out of storage leaves no partial file", async () => {
  const source = await files.open(createCachedClip("source.mp4", "-c:v libx264"));
  const expectedFileCount = Paths.cache.list().length;
  const draft = async (kind) => ({ ...(await files.draft(kind)), write: () => Promise.reject(new Error("ENOSPC")) });
  await expect(trimClip({ ...files, draft }, source, { startMs: 0, endMs: 5000 })).rejects.toBeDefined();
  expect(Paths.cache.list()).toHaveLength(expectedFileCount);
});
