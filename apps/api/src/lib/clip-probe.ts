import { ffprobe } from "./ffmpeg";

/** Three minutes at 240 frames a second, with a phone's sound and data tracks, stay well under this. */
const MAX_PACKETS = 200_000;

const ENTRIES = [
  "stream=index,codec_type,codec_name,width,height,sample_aspect_ratio,time_base,color_transfer",
  "stream_side_data=rotation",
  "stream_disposition=attached_pic",
  "packet=stream_index,pts_time,duration_time,flags",
].join(":");

interface Stream {
  index: number;
  codec_type?: string;
  codec_name?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  time_base: string;
  color_transfer?: string;
  side_data_list?: { rotation?: number }[];
  disposition?: { attached_pic?: number };
}

interface Packet {
  stream_index: number;
  pts_time?: string;
  duration_time?: string;
  flags: string;
}

export interface Size {
  width: number;
  height: number;
}

/** Its size is the upright picture's, in square pixels. */
export interface Picture extends Size {
  streamIndex: number;
  codec: string;
  timeBase: string;
  isHdr: boolean;
  frameTimesMs: number[];
  /** From the frames themselves, since a header may say anything or nothing. Infinite where there are too many. */
  lengthMs: number;
}

export interface ClipProbe {
  picture?: Picture;
  soundCodec?: string;
  complaints: string;
}

function toMs(seconds = "0"): number {
  return Math.round(Number(seconds) * 1e6) / 1000;
}

function uprightSize({ width = 0, height = 0, sample_aspect_ratio = "", side_data_list = [] }: Stream): Size {
  const [across, down] = sample_aspect_ratio.split(":").map(Number);
  const shownWidth = across && down ? (width * across) / down : width;
  const isOnItsSide = side_data_list.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isOnItsSide ? { width: height, height: shownWidth } : { width: shownWidth, height };
}

function getLengthMs(frames: { startMs: number; durationMs: number }[]): number {
  const [first, previous, last] = [frames[0], frames.at(-2), frames.at(-1)];
  if (!first || !last) return 0;
  // ffprobe 5.1 reports no packet durations for some streams with B-frames.
  const lastDurationMs = last.durationMs || last.startMs - (previous ?? last).startMs;
  return last.startMs + lastDurationMs - first.startMs;
}

function buildPicture(stream: Stream, packets: Packet[]): Picture {
  const frames = packets
    // D marks a frame that an edit has cut, which is kept only to decode its neighbours.
    .filter((packet) => packet.stream_index === stream.index && packet.pts_time && !packet.flags.includes("D"))
    .map((packet) => ({ startMs: toMs(packet.pts_time), durationMs: toMs(packet.duration_time) }))
    .sort((a, b) => a.startMs - b.startMs);
  return {
    ...uprightSize(stream),
    streamIndex: stream.index,
    codec: stream.codec_name ?? "",
    timeBase: stream.time_base,
    isHdr: stream.color_transfer === "arib-std-b67" || stream.color_transfer === "smpte2084",
    frameTimesMs: frames.map((frame) => frame.startMs),
    lengthMs: packets.length < MAX_PACKETS ? getLengthMs(frames) : Number.POSITIVE_INFINITY,
  };
}

/** Reads through a clip without decoding it. */
export async function probeClip(path: string): Promise<ClipProbe> {
  const args = ["-read_intervals", `%+#${MAX_PACKETS}`, "-show_entries", ENTRIES];
  const report = await ffprobe<{ streams?: Stream[]; packets?: Packet[] }>(path, args);
  const { streams = [], packets = [], complaints } = report;
  const video = streams.find((stream) => stream.codec_type === "video" && !stream.disposition?.attached_pic);
  return {
    picture: video && buildPicture(video, packets),
    soundCodec: streams.find((stream) => stream.codec_type === "audio")?.codec_name,
    complaints,
  };
}
