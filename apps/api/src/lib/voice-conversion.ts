import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { ApiError, MAX_VOICE_SECONDS } from "@rollaway/contracts";
import { ffmpeg, ffprobe, UnreadableMedia } from "./ffmpeg";

/** A recorder that is stopped at the limit runs a little over it. */
const LONGEST_SECONDS = MAX_VOICE_SECONDS + 2;

const AAC_SPEECH = [
  ["-map", "0:a:0", "-map_metadata", "-1", "-map_chapters", "-1"],
  ["-t", String(LONGEST_SECONDS + 1)],
  ["-ac", "1", "-ar", "44100", "-c:a", "aac", "-aac_coder", "fast", "-b:a", "64k"],
  ["-movflags", "+faststart"],
].flat();

async function convertedSeconds(source: string, target: string): Promise<number> {
  try {
    await ffmpeg(source, [...AAC_SPEECH, target]);
    const report = await ffprobe<{ format?: { duration?: string } }>(target, ["-show_entries", "format=duration"]);
    return Number(report.format?.duration ?? 0);
  } catch (error) {
    if (error instanceof UnreadableMedia) return 0;
    throw error;
  }
}

/** Browsers record Opus, which not every phone plays. Returns the path of an AAC copy in `folder`. */
export async function convertVoice(audio: Buffer, folder: string): Promise<string> {
  const [source, target] = [join(folder, "upload"), join(folder, "voice.m4a")];
  await writeFile(source, audio);
  const seconds = await convertedSeconds(source, target);
  if (!seconds) throw new ApiError("bad_input", "This voice note has no sound that can be played. Record it again.");
  if (seconds > LONGEST_SECONDS)
    throw new ApiError("bad_input", `This voice note is longer than ${MAX_VOICE_SECONDS} seconds. Record it again.`);
  return target;
}
