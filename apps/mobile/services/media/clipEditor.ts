import { MAX_CLIP_MS } from "@rollaway/contracts";
import {
  Conversion,
  CustomSource,
  EncodedPacketSink,
  Input,
  type InputFormat,
  type InputVideoTrack,
  MATROSKA,
  MkvOutputFormat,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WEBM,
} from "mediabunny";
import type { DeviceFile, DeviceFiles, TimeRange } from "./mediaServices";

// mediabunny is large, so load this module with `import()` when it is needed.

export interface ClipFacts {
  /** Of the upright picture. */
  width: number;
  height: number;
  durationMs: number;
  frameTimesMs: number[];
}

const INDEX_ONLY = { metadataOnly: true };
const WRITE_BYTES = 4 * 2 ** 20;

async function withPicture<Result>(
  file: DeviceFile,
  work: (track: InputVideoTrack) => Promise<Result>,
): Promise<Result> {
  const source = new CustomSource({ getSize: () => file.size, read: file.read, prefetchProfile: "fileSystem" });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error("The file has no picture.");
    return await work(track);
  } finally {
    input.dispose();
  }
}

/** Reads a clip's index, and none of its pictures. Rejects for a file that isn't a video. */
export function measureClip(file: DeviceFile): Promise<ClipFacts & { filmedAt?: Date }> {
  return withPicture(file, async (track) => {
    const frameTimesMs: number[] = [];
    let durationMs = 0;
    for await (const { timestamp, duration } of new EncodedPacketSink(track).packets(
      undefined,
      undefined,
      INDEX_ONLY,
    )) {
      // Frames before zero were cut by an edit.
      if (timestamp >= 0) frameTimesMs.push(timestamp * 1000);
      durationMs = Math.max(durationMs, Math.round((timestamp + duration) * 1000));
    }
    if (frameTimesMs.length === 0) throw new Error("The file has no frames.");
    // Phones can't decode the UTF-16 that some tags are written in, and the date is not worth losing the clip over.
    const tags = await track.input.getMetadataTags().catch(() => undefined);
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationMs,
      frameTimesMs: frameTimesMs.sort((a, b) => a - b),
      filmedAt: tags?.date ?? tags?.creationTime ?? undefined,
    };
  });
}

/** A phone's file reads and writes are synchronous, so a trim would otherwise block rendering until it ends. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Copies a range into a temporary file without re-encoding, so it starts at the keyframe before the range. */
export function trimClip(files: DeviceFiles, file: DeviceFile, { startMs, endMs }: TimeRange): Promise<string> {
  return withPicture(file, async (track) => {
    const keyframe = await new EncodedPacketSink(track).getKeyPacket(startMs / 1000, INDEX_ONLY);
    const start = keyframe?.timestamp ?? 0;
    const format = getOutputFormat(await track.input.getFormat());
    const draft = await files.draft(format);
    const stream = new WritableStream<StreamTargetChunk>({
      async write({ data, position }) {
        await draft.write(data, position);
        await yieldToEventLoop();
      },
    });
    const target = new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BYTES });
    try {
      const conversion = await Conversion.init({
        input: track.input,
        output: new Output({ format, target }),
        tracks: "primary",
        trim: { start, end: Math.min(endMs / 1000, start + MAX_CLIP_MS / 1000) },
        copy: { mode: "forced", shiftTolerance: Number.POSITIVE_INFINITY },
        // The clip's own tags hold its location.
        tags: {},
        showWarnings: false,
      });
      await conversion.execute();
    } catch (error) {
      await files.discard(await draft.close());
      throw error;
    }
    return draft.close();
  });
}

function getOutputFormat(format: InputFormat): OutputFormat {
  if (format === QTFF) return new MovOutputFormat();
  return format === MP4 ? new Mp4OutputFormat() : new MkvOutputFormat();
}
