import type { NewDrawing, NewVoiceNote } from "@rollaway/contracts";
import { runFfmpeg } from "../harness/clips";
import { giveFeedback, makeSpeech } from "../harness/feedback";
import { temporaryPath } from "../harness/temporary";
import type { Demo } from ".";

const [POP_MS, PEAK_MS, LANDING_MS] = [1810, 2210, 2610];

/** Holds on the pop, runs slowly to the top of the air, holds, and rides it out. */
const WALK_THROUGH: NewVoiceNote = {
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

const REMARKS = [
  "Lovely snap right on the lip. Now watch your knees come up. Stay over the middle and roll away.",
  "Good speed coming in. Pull up a little sooner. Then look ahead and not down as you land.",
];

/** Spoken by ffmpeg's own synthesiser. Builds without it get a tone. */
function speak(words: string): Promise<string> {
  const { lengthS } = WALK_THROUGH;
  const path = temporaryPath(".wav");
  return runFfmpeg(["-f", "lavfi", "-i", `flite=voice=slt:text=${words},apad`, "-t", String(lengthS), path]).then(
    () => path,
    () => makeSpeech(lengthS, ".wav"),
  );
}

/** Each of the demo family's clips gets feedback and a sync point. They have watched all but the latest. */
export async function seedFeedback({ coach, parent }: Demo): Promise<void> {
  const { items: clips } = await parent.call("listVideos", { query: {} });
  for (const [index, clip] of clips.toReversed().entries()) {
    await coach.call("updateVideo", { params: clip, body: { syncPointMs: POP_MS } });
    const voiceNotes = [{ ...WALK_THROUGH, audio: await speak(REMARKS[(index + 1) % REMARKS.length] ?? "") }];
    const athleteIds = clip.tags.map((tag) => tag.athleteId);
    const id = await giveFeedback(coach, clip.id, athleteIds, { drawings: DRAWINGS, voiceNotes });
    if (clip !== clips[0]) await parent.call("markFeedbackSeen", { params: { id } });
  }
}
