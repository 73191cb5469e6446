import type { NewDrawing, NewVoiceNote } from "@rollaway/contracts";
import { runFfmpeg } from "../harness/clips";
import { giveFeedback, makeSpeech } from "../harness/feedback";
import { temporaryPath } from "../harness/temporary";
import type { Demo } from ".";

// Timestamps in the generated clips.
const POP_MS = 1810;
const PEAK_MS = 2210;
const LANDING_MS = 2610;

/** Pauses at `POP_MS`, plays at quarter speed to `PEAK_MS`, pauses, then plays at quarter speed to `LANDING_MS`. */
const VOICE_NOTE: NewVoiceNote = {
  tMs: POP_MS,
  lengthS: 8,
  track: [
    { atMs: 2500, tMs: POP_MS, rate: 0.25 },
    { atMs: 4100, tMs: PEAK_MS, rate: 0 },
    { atMs: 6400, tMs: PEAK_MS, rate: 0.25 },
  ],
};

const DRAWINGS: NewDrawing[] = [
  {
    tMs: POP_MS,
    shape: "arrow",
    colour: "yellow",
    points: [
      { x: 0.3, y: 0.42 },
      { x: 0.42, y: 0.6 },
    ],
  },
  {
    tMs: PEAK_MS,
    shape: "circle",
    colour: "red",
    points: [
      { x: 0.55, y: 0.4 },
      { x: 0.64, y: 0.4 },
    ],
  },
  {
    tMs: LANDING_MS,
    shape: "line",
    colour: "blue",
    points: [
      { x: 0.65, y: 0.45 },
      { x: 0.65, y: 0.82 },
    ],
  },
];

const FIRST_CLIP_SCRIPT = "Good speed coming in. Pull up a little sooner. Then look ahead and not down as you land.";
const LATER_CLIP_SCRIPT =
  "Lovely snap right on the lip. Now watch your knees come up. Stay over the middle and roll away.";

/** Returns the path of `script` as synthesised speech, or of a tone where ffmpeg was built without libflite. */
async function synthesiseSpeech(script: string): Promise<string> {
  const { lengthS } = VOICE_NOTE;
  const path = temporaryPath(".wav");
  try {
    await runFfmpeg(["-f", "lavfi", "-i", `flite=voice=slt:text=${script},apad`, "-t", String(lengthS), path]);
    return path;
  } catch {
    return makeSpeech(lengthS, ".wav");
  }
}

/** Adds feedback and a sync point to each of the demo family's clips. All but the latest is marked as seen. */
export async function seedFeedback({ coach, parent }: Demo): Promise<void> {
  const oldestFirst = (await parent.call("listVideos", { query: {} })).items.toReversed();
  for (const [index, { id: videoId, tags }] of oldestFirst.entries()) {
    await coach.call("updateVideo", { params: { id: videoId }, body: { syncPointMs: POP_MS } });
    const audio = await synthesiseSpeech(index === 0 ? FIRST_CLIP_SCRIPT : LATER_CLIP_SCRIPT);
    const comments = { drawings: DRAWINGS, voiceNotes: [{ ...VOICE_NOTE, audio }] };
    const athleteIds = tags.map((tag) => tag.athleteId);
    const id = await giveFeedback(coach, videoId, athleteIds, comments);
    if (index < oldestFirst.length - 1) await parent.call("markFeedbackSeen", { params: { id } });
  }
}
