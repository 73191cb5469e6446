import { readFile, writeFile } from "node:fs/promises";
import { MAX_VOICE_NOTES } from "@rollaway/contracts";
import { beforeAll, describe, expect, test } from "vitest";
import { makeClip, sendParts, uploadClip, whenConverted } from "../../../dev/harness/clips";
import { ARROW, draftFeedback, giveFeedback, makeSpeech, NOTE } from "../../../dev/harness/feedback";
import { temporaryPath } from "../../../dev/harness/temporary";
import { createWorld } from "../../../dev/harness/world";
import { ffprobe } from "../src/lib/ffmpeg";
import { pullAll, serverForFile } from "./support/server";

const server = serverForFile();
const SILENT = { voiceNotes: [] };
let [admin, coach, athlete, parent, otherParent, ava, ben, file] = [];

beforeAll(async () => {
  ({ admin, coach, athlete, parent, otherParent, otherAthleteId: ben } = await createWorld(server));
  ava = athlete.id;
  file = await makeClip({ sound: false, fps: 10 });
});

const tagging = (...athleteIds) => ({ tags: athleteIds.map((athleteId) => ({ athleteId })) });
const clipOf = async (...athleteIds) => (await uploadClip(coach, file, tagging(...athleteIds))).id;
const read = async (person, id) => (await person.call("getFeedback", { params: { id } })).item;
const send = (id, body) => coach.call("sendFeedback", { params: { id }, body });
const addNote = async (id) => (await coach.call("addVoiceNote", { params: { id }, body: NOTE })).item.id;
const upload = (id, noteId, bytes) => coach.call("uploadVoiceAudio", { params: { id, noteId } }, { bytes });

/** What a device holds of one feedback, brought up to date at each call. */
function deviceOf(person, id) {
  const held = { feedback: new Map(), notices: new Map(), cursor: undefined };
  return async () => {
    const { changes, removals, reset, cursor } = await pullAll(person, held.cursor);
    held.cursor = cursor;
    for (const name of ["feedback", "notices"]) {
      if (reset) held[name].clear();
      for (const { key } of removals) held[name].delete(key);
      for (const row of changes[name] ?? []) held[name].set(row.id, row);
    }
    const notices = [...held.notices.values()].filter((notice) => notice.subjectId === id).length;
    return { state: held.feedback.get(id)?.state, notices };
  };
}
const NOTHING = { state: undefined, notices: 0 };
const TOLD = { state: "sent", notices: 1 };

async function audioFiles(videoId) {
  const { id } = (await admin.call("getAcademy", {})).item;
  return (await server.context.media.list(`${id}/`)).filter((key) => key.includes(videoId) && key.endsWith(".m4a"));
}

describe("drafts", () => {
  test("a draft and its audio are hidden from everyone but its coach, admins too", async () => {
    const videoId = await clipOf(ava);
    const id = await draftFeedback(coach, videoId);
    const { drawings, voiceNotes } = await read(coach, id);
    expect({ drawings, voiceNotes }).toMatchObject({ drawings: [ARROW], voiceNotes: [{ ...NOTE, hasAudio: true }] });
    expect((await fetch(voiceNotes[0].audioUrl)).status).toBe(200);
    for (const person of [admin, parent, athlete]) {
      await expect(read(person, id)).rejects.toMatchObject({ status: 404 });
      expect((await person.call("listFeedback", { params: { id: videoId } })).items).toEqual([]);
      expect(await deviceOf(person, id)()).toEqual(NOTHING);
    }
  });

  test("bad drawings, voice notes and sends are refused with a reason, and the draft stays as it was", async () => {
    const id = await draftFeedback(coach, await clipOf(ava), { drawings: [], voiceNotes: [] });
    const cue = (atMs) => ({ atMs, tMs: 0, rate: 0 });
    for (const [name, body, reason] of [
      ["addDrawing", { ...ARROW, points: [ARROW.points[0], { x: 1.2, y: 0 }] }, "from 0 to 1"],
      ["addDrawing", { ...ARROW, points: [...ARROW.points, ...ARROW.points] }, "two points"],
      ["addDrawing", { ...ARROW, colour: "url(#x)" }, "yellow, red or blue"],
      ["addDrawing", { ...ARROW, tMs: -1 }, "time in the clip"],
      ["addVoiceNote", { ...NOTE, lengthS: 120.5 }, "up to 120 seconds"],
      ["addVoiceNote", { ...NOTE, track: [cue(500), cue(100)] }, "in order"],
      ["sendFeedback", { athleteIds: [] }, "at least one athlete"],
      ["sendFeedback", { athleteIds: [ben] }, "tagged in the clip"],
      ["sendFeedback", { athleteIds: [ava] }, "Add a drawing or a voice note"],
      ["sendFeedback", { athleteIds: [ava], voiceNoteIds: [id] }, "voice note is missing"],
    ]) {
      await expect(coach.call(name, { params: { id }, body })).rejects.toThrow(reason);
    }
    expect(await read(coach, id)).toMatchObject({ isSending: false, drawings: [], voiceNotes: [] });
    for (let count = 0; count < MAX_VOICE_NOTES; count++) await addNote(id);
    await expect(addNote(id)).rejects.toThrow("at most 30 voice notes");
  });

  test("deleting a voice note, or discarding the draft, removes the audio", async () => {
    const videoId = await clipOf(ava);
    const id = await draftFeedback(coach, videoId, { voiceNotes: [NOTE, NOTE] });
    const device = deviceOf(coach, id);
    expect((await device()).state).toBe("draft");
    await coach.call("deleteVoiceNote", { params: { id, noteId: (await read(coach, id)).voiceNotes[0].id } });
    await expect.poll(() => audioFiles(videoId)).toHaveLength(1);
    await coach.call("discardFeedback", { params: { id } });
    await expect.poll(() => audioFiles(videoId)).toEqual([]);
    expect(await device()).toEqual(NOTHING);
  });
});

describe("voice audio", () => {
  let id = "";
  beforeAll(async () => {
    id = await draftFeedback(coach, await clipOf(ava), SILENT);
  });

  test.each([".webm", ".m4a"])("%s is served as AAC, by range, without its metadata", async (extension) => {
    const noteId = await addNote(id);
    const bytes = await readFile(await makeSpeech(2, extension, ["-metadata", "title=Ava Stone"]));
    await Promise.all([upload(id, noteId, bytes), upload(id, noteId, bytes)]);
    const { audioUrl } = (await read(coach, id)).voiceNotes.find((note) => note.id === noteId);
    const served = Buffer.from(await (await fetch(audioUrl)).arrayBuffer());
    const path = temporaryPath(".m4a");
    await writeFile(path, served);
    const { streams } = await ffprobe(path, ["-show_streams"]);
    expect(streams.map((stream) => [stream.codec_name, Math.round(stream.duration)])).toEqual([["aac", 2]]);
    expect([bytes.includes("Ava Stone"), served.includes("Ava Stone")]).toEqual([true, false]);
    expect((await fetch(audioUrl, { headers: { Range: "bytes=0-1" } })).status).toBe(206);
  });

  test("what is empty, isn't sound or is too long is refused, and the note still takes a full 120 s", async () => {
    const noteId = await addNote(id);
    for (const bytes of [Buffer.alloc(0), Buffer.from("Well done!"), await readFile(file)])
      await expect(upload(id, noteId, bytes)).rejects.toThrow("no sound that can be played");
    await expect(upload(id, noteId, await readFile(await makeSpeech(125, ".wav")))).rejects.toThrow("longer than 120");
    await upload(id, noteId, await readFile(await makeSpeech(120, ".wav")));
    expect((await read(coach, id)).voiceNotes.find((note) => note.id === noteId).hasAudio).toBe(true);
  });
});

describe("sending", () => {
  test("it reaches only the chosen athletes' families, each knowing of its own child alone", async () => {
    const videoId = await clipOf(ava, ben);
    const forAva = await giveFeedback(coach, videoId, [ava], SILENT);
    const held = await Promise.all([parent, athlete, otherParent].map((person) => deviceOf(person, forAva)()));
    expect(held).toEqual([TOLD, TOLD, NOTHING]);
    await expect(coach.call("addDrawing", { params: { id: forAva }, body: ARROW })).rejects.toThrow("already sent");

    const forBoth = await giveFeedback(coach, videoId, [ava, ben], SILENT);
    for (const person of [parent, parent, otherParent])
      await person.call("markFeedbackSeen", { params: { id: forBoth } });
    expect(await read(otherParent, forBoth)).toMatchObject({ athleteIds: [ben], seenBy: [otherParent.id] });
    expect((await read(athlete, forBoth)).seenBy).toEqual([]);
    expect((await read(coach, forBoth)).seenBy.sort()).toEqual([parent.id, otherParent.id].sort());
  });

  test("it waits for the last of its audio", async () => {
    const id = await draftFeedback(coach, await clipOf(ava), SILENT);
    const voiceNoteIds = [await addNote(id), await addNote(id)];
    const [device, bytes] = [deviceOf(parent, id), await readFile(await makeSpeech())];
    await send(id, { athleteIds: [ava], voiceNoteIds });
    for (const noteId of voiceNoteIds) {
      expect(await device()).toEqual(NOTHING);
      await upload(id, noteId, bytes);
    }
    expect(await device()).toEqual(TOLD);
  });

  test("it waits for its clip", async () => {
    const clip = await sendParts(coach, file, tagging(ava));
    const device = deviceOf(parent, await giveFeedback(coach, clip.id, [ava]));
    expect(await device()).toEqual(NOTHING);
    await coach.call("completeVideo", { params: clip });
    await whenConverted(coach, clip.id);
    expect(await device()).toEqual(TOLD);
    expect(await audioFiles(clip.id)).toHaveLength(1);
  });
});

describe("taking it back", () => {
  test("withdrawn feedback leaves every device but its coach's, its links die, and it can be sent again", async () => {
    const id = await giveFeedback(coach, await clipOf(ava), [ava]);
    const devices = [parent, admin, coach].map((person) => deviceOf(person, id));
    const held = () => Promise.all(devices.map((device) => device()));
    const [{ audioUrl }] = (await read(parent, id)).voiceNotes;
    await parent.call("markFeedbackSeen", { params: { id } });
    await held();

    await admin.call("withdrawFeedback", { params: { id } });
    expect(await held()).toEqual([NOTHING, NOTHING, { state: "draft", notices: 0 }]);
    expect((await fetch(audioUrl)).status).toBe(404);

    await send(id, { athleteIds: [ava] });
    expect((await held())[0]).toEqual(TOLD);
    expect(await read(coach, id)).toMatchObject({ seenBy: [], drawings: [ARROW] });
  });

  test("a coach can't withdraw someone else's", async () => {
    const id = await giveFeedback(admin, await clipOf(ava), [ava], SILENT);
    await expect(coach.call("withdrawFeedback", { params: { id } })).rejects.toMatchObject({ status: 403 });
  });

  test("an athlete who is untagged loses it, and deleting the clip takes it from everyone", async () => {
    const videoId = await clipOf(ava, ben);
    const id = await giveFeedback(coach, videoId, [ava, ben]);
    const devices = [parent, otherParent, admin, coach].map((person) => deviceOf(person, id));
    const held = () => Promise.all(devices.map((device) => device()));
    const kept = { state: "sent", notices: 0 };
    expect(await held()).toEqual([TOLD, TOLD, kept, kept]);

    await coach.call("updateVideo", { params: { id: videoId }, body: tagging(ava) });
    expect(await held()).toEqual([TOLD, NOTHING, kept, kept]);
    await expect(read(otherParent, id)).rejects.toMatchObject({ status: 404 });

    await coach.call("deleteVideo", { params: { id: videoId } });
    expect(await held()).toEqual([NOTHING, NOTHING, NOTHING, NOTHING]);
    await expect.poll(() => audioFiles(videoId)).toEqual([]);
  });
});
