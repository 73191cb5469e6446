import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { delimiter, join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { makeClip, sendParts, whenConverted } from "../../../../dev/harness/clips";
import { foundAcademy } from "../../../../dev/harness/person";
import { temporaryPath } from "../../../../dev/harness/temporary";
import { createDeployment } from "./support/deployment";
import { waitUntil } from "./support/wait";

// The set-up waits for the real heartbeat timeout of 30 s.
const SETUP_TIMEOUT_MS = 180_000;

// Creates a marker file, then blocks until the worker's exit closes its standard input.
const BLOCKING_FFMPEG = '#!/bin/sh\ntouch "$0.started"\nexec cat\n';

let deployment = null;
let recoveredVideo = null;

/** Starts a worker process, and resolves once it is blocked in the conversion of a new clip. */
async function startBlockedConversion(coach, clipPath) {
  const binDirectory = temporaryPath();
  await mkdir(binDirectory);
  await writeFile(join(binDirectory, "ffmpeg"), BLOCKING_FFMPEG, { mode: 0o755 });
  const overrides = { PATH: binDirectory + delimiter + process.env.PATH };
  const worker = await deployment.startProcess({ part: "worker", overrides });
  const video = await sendParts(coach, clipPath, { tags: [] });
  await coach.call("completeVideo", { params: video });
  await waitUntil(() => existsSync(join(binDirectory, "ffmpeg.started")));
  return { worker, video };
}

beforeAll(async () => {
  deployment = await createDeployment();
  await deployment.startInProcess({ parts: ["api"] });
  const coach = await foundAcademy(deployment.url);
  const clipPath = await makeClip({ seconds: 0.2 });
  await startBlockedConversion(coach, clipPath);
  const { worker, video } = await startBlockedConversion(coach, clipPath);
  await worker.stop("SIGKILL");
  await deployment.startInProcess({ parts: ["worker"] });
  recoveredVideo = await whenConverted(coach, video.id);
}, SETUP_TIMEOUT_MS);
afterAll(() => deployment.stop());

test("another worker converts the clip of a worker that was killed mid-conversion", () => {
  expect(recoveredVideo.status).toBe("ready");
});

test("a running worker keeps a job that takes longer than the heartbeat timeout", async () => {
  expect(await deployment.listJobs("convert_video")).toMatchObject([{ attempts: 1, locked_by: expect.any(String) }]);
});
