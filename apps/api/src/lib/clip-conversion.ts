import { join } from "node:path";
import { MAX_MEASURED_CLIP_MS } from "@rollaway/contracts";
import { millisecondsInMinute } from "date-fns/constants";
import { type ClipProbe, type Picture, probeClip, type Size } from "./clip-probe";
import { CONTAINERS, clipRecipe, fullQualityFile, PLAYBACK_FILE } from "./clip-recipe";
import { ffmpeg, UnreadableMedia } from "./ffmpeg";

const TIME_LIMIT_MS = 30 * millisecondsInMinute;
/** A clip that was cut without re-encoding may start with a few frames that can't be decoded. */
const LEAST_DECODED_SHARE = 0.9;
const CUT_OFF = /partial file|ended prematurely|moov atom not found|error reading header/i;

const REASONS = {
  notVideo: "This file isn't a video that Rollaway can read. Choose an MP4, MOV or WebM clip.",
  damaged: "This video is cut off or damaged. Choose it again from your library, or film it again.",
  tooLong: "This clip is longer than 3 minutes. Trim it, then upload it again.",
  tooSlow: "This clip took too long to convert. Try a shorter clip or a lower resolution.",
};

/** Its message tells the coach what is wrong with the file. */
export class RejectedClip extends Error {
  constructor(reason: keyof typeof REASONS) {
    super(REASONS[reason]);
  }
}

interface ConvertedClip extends Size, Pick<Picture, "frameTimesMs"> {
  durationMs: number;
  fullQualityFile: string;
}

function usablePicture({ picture, complaints }: ClipProbe): Picture {
  if (CUT_OFF.test(complaints)) throw new RejectedClip("damaged");
  if (!picture || !CONTAINERS[picture.codec]) throw new RejectedClip("notVideo");
  if (!picture.width || !picture.height || picture.frameTimesMs.length === 0) throw new RejectedClip("damaged");
  return picture;
}

async function convert(source: string, folder: string): Promise<ConvertedClip> {
  const probe = await probeClip(source);
  const picture = usablePicture(probe);
  if (picture.lengthMs > MAX_MEASURED_CLIP_MS) throw new RejectedClip("tooLong");
  await ffmpeg(source, clipRecipe(picture, probe.soundCodec, folder), TIME_LIMIT_MS);
  // Stepping needs the times of the copy that plays, to the microsecond.
  const { width, height, frameTimesMs, lengthMs } = usablePicture(await probeClip(join(folder, PLAYBACK_FILE)));
  if (frameTimesMs.length < LEAST_DECODED_SHARE * picture.frameTimesMs.length) throw new RejectedClip("damaged");
  const durationMs = Math.round((frameTimesMs[0] ?? 0) + lengthMs);
  return { width, height, frameTimesMs, durationMs, fullQualityFile: fullQualityFile(picture) };
}

/** Writes a clip's three files into `folder`. Any error but `RejectedClip` is the machine's, and worth another try. */
export function convertClip(source: string, folder: string): Promise<ConvertedClip> {
  return convert(source, folder).catch((error: unknown) => {
    if (!(error instanceof UnreadableMedia)) throw error;
    if (error.timedOut) throw new RejectedClip("tooSlow");
    throw new RejectedClip(CUT_OFF.test(error.message) ? "damaged" : "notVideo");
  });
}
