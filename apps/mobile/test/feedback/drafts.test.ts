import { writeFile } from "node:fs/promises";
import { dayOf, shiftDay } from "@rollaway/progress";
import { describe, expect, onTestFinished, test } from "vitest";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { ARROW, giveFeedback, makeSpeech, NOTE } from "../../../../dev/harness/feedback";
import { temporaryPath } from "../../../../dev/harness/temporary";
import { createWorld } from "../../../../dev/harness/world";
import { openSignedInDevice } from "../../../api/test/support/device";
import { serverForFile } from "../../../api/test/support/server";
import { signOut } from "../../store/account";
import { selectVideosBadge } from "../../store/feedback/badge";
import { addDrawing, addVoiceNote, sendDraft } from "../../store/feedback/drafts";
import { fileNameOf, selectUnsentVoiceNoteCount } from "../../store/feedback/recordings";
import { selectAwaitingFeedback, selectOverdueAthletes } from "../../store/feedback/worklists";
import { enqueue } from "../../store/queue";
import { rowsOf } from "../../store/tables";
import { addClip } from "../../store/video/clips";

const server = serverForFile();
const SMALL_CLIP = { sound: false, fps: 5 };

/** An academy with one uploaded clip of Ava Stone, and its coach's device. */
async function createFixture(deviceOptions?) {
  const world = await createWorld(server);
  const clip = await uploadClip(world.coach, await makeClip(SMALL_CLIP), { tags: [{ athleteId: world.athlete.id }] });
  return { world, videoId: clip.id, device: await openSignedInDevice(server, world.coach, deviceOptions) };
}

/** Adds a voice note, by default a tone, to the clip's draft. Returns the device's recording. */
async function recordVoiceNote({ device, videoId }, { audioPath, replacedId } = {}) {
  const id = device.services.newId();
  await device.dispatch(addVoiceNote({ videoId }, audioPath ?? (await makeSpeech()), { ...NOTE, id }, replacedId));
  return device.getState().recordings[id];
}

async function writeAudioFile(content) {
  const path = temporaryPath(".m4a");
  await writeFile(path, content);
  return path;
}

function getFeedbackRow(device) {
  return rowsOf(device.tables(), "feedback")[0];
}

function sendFeedback({ device, world }) {
  device.dispatch(sendDraft(getFeedbackRow(device), [world.athlete.id]));
}

async function listDeliveredFeedback({ world, videoId }) {
  return (await world.parent.call("listFeedback", { params: { id: videoId } })).items;
}

function listAwaitingClipIds(device) {
  return selectAwaitingFeedback(device.getState()).map((video) => video.id);
}

describe("delivery", () => {
  test("a clip and its feedback, both created offline, reach the family after a restart", async () => {
    const world = await createWorld(server);
    const device = await openSignedInDevice(server, world.coach);
    device.setOnline(false);
    const tags = [{ athleteId: world.athlete.id, skillId: null }];
    const videoId = await device.dispatch(addClip(await makeClip(SMALL_CLIP), { tags, sessionId: null }));
    device.dispatch(addDrawing({ videoId }, ARROW));
    await recordVoiceNote({ device, videoId });
    sendFeedback({ device, world });

    const restartedDevice = await device.restart();
    onTestFinished(restartedDevice.stop);
    restartedDevice.setOnline(true);
    await expect
      .poll(() => listDeliveredFeedback({ world, videoId }))
      .toMatchObject([{ drawings: [ARROW], voiceNotes: [{ hasAudio: true }] }]);
  });

  async function sendWithFailingAudioUpload() {
    const audioUpload = { isFailing: true, failureCount: 0 };
    const fixture = await createFixture({
      fetch(url, request) {
        if (!audioUpload.isFailing || !url.endsWith("/audio")) return fetch(url, request);
        audioUpload.failureCount++;
        return Promise.reject(new TypeError("Connection reset"));
      },
    });
    await recordVoiceNote(fixture);
    sendFeedback(fixture);
    await expect.poll(() => audioUpload.failureCount).toBeGreaterThan(0);
    return { ...fixture, audioUpload };
  }

  test("feedback is delivered only once a failing audio upload succeeds", async () => {
    const fixture = await sendWithFailingAudioUpload();
    await fixture.device.sync();
    expect(await listDeliveredFeedback(fixture)).toEqual([]);
    fixture.audioUpload.isFailing = false;
    await expect.poll(() => listDeliveredFeedback(fixture)).toHaveLength(1);
  });

  test("a failing audio upload doesn't block other writes", async () => {
    const { device, videoId } = await sendWithFailingAudioUpload();
    device.dispatch(enqueue("updateVideo", { params: { id: videoId }, body: { syncPointMs: 100 } }));
    await device.sync();
    expect(device.getState().replica).toMatchObject({ queue: [], notSaved: [] });
  });
});

describe("unusable audio", () => {
  async function sendCorruptAudio() {
    const fixture = await createFixture();
    const { id: noteId } = await recordVoiceNote(fixture, { audioPath: await writeAudioFile("truncated") });
    sendFeedback(fixture);
    await expect.poll(() => fixture.device.getState().recordings[noteId].failure).toContain("Record it again");
    return { ...fixture, noteId };
  }

  test("an empty recording is rejected on the device", async () => {
    const audioPath = await writeAudioFile("");
    await expect(recordVoiceNote(await createFixture(), { audioPath })).rejects.toThrow("Nothing was recorded");
  });

  test("audio that the server rejects returns the clip to Awaiting feedback", async () => {
    const { device, videoId } = await sendCorruptAudio();
    expect(listAwaitingClipIds(device)).toEqual([videoId]);
  });

  test("re-recording a rejected note lets the feedback be delivered", async () => {
    const fixture = await sendCorruptAudio();
    fixture.device.dispatch(enqueue("withdrawFeedback", { params: { id: getFeedbackRow(fixture.device).id } }));
    const replacement = await recordVoiceNote(fixture, { replacedId: fixture.noteId });
    sendFeedback(fixture);
    await expect.poll(() => listDeliveredFeedback(fixture)).toMatchObject([{ voiceNotes: [{ id: replacement.id }] }]);
  });
});

describe("local audio files", () => {
  test("a note recorded offline counts as unsent work", async () => {
    const fixture = await createFixture();
    fixture.device.setOnline(false);
    await recordVoiceNote(fixture);
    expect(selectUnsentVoiceNoteCount(fixture.device.getState())).toBe(1);
  });

  test("a file is deleted once its feedback is delivered", async () => {
    const fixture = await createFixture();
    const fileName = fileNameOf(await recordVoiceNote(fixture));
    sendFeedback(fixture);
    await expect.poll(() => fixture.device.services.files.find(fileName)).toBeUndefined();
    expect(await listDeliveredFeedback(fixture)).toHaveLength(1);
  });

  test("signing out deletes the files", async () => {
    const { device, videoId } = await createFixture();
    device.setOnline(false);
    const fileName = fileNameOf(await recordVoiceNote({ device, videoId }));
    expect(await device.services.files.find(fileName)).toBeDefined();
    await device.dispatch(signOut());
    expect(await device.services.files.find(fileName)).toBeUndefined();
    expect(await device.services.storage.keys("work/")).toEqual([]);
  });
});

describe("Home lists", () => {
  function listOverdueNames(device, today) {
    return selectOverdueAthletes(device.getState(), today).map(({ athlete }) => athlete.displayName);
  }

  async function startSession(world) {
    await world.log("1", { sessionId: (await world.plan()).id });
  }

  test("a clip leaves Awaiting feedback as soon as its feedback is queued", async () => {
    const { world, device, videoId } = await createFixture();
    device.setOnline(false);
    device.dispatch(addDrawing({ videoId }, ARROW));
    expect(listAwaitingClipIds(device)).toEqual([videoId]);
    sendFeedback({ device, world });
    expect(listAwaitingClipIds(device)).toEqual([]);
  });

  test("a family's badge counts unseen feedback", async () => {
    const { world, videoId } = await createFixture();
    const id = await giveFeedback(world.coach, videoId, [world.athlete.id], { voiceNotes: [] });
    const parentDevice = await openSignedInDevice(server, world.parent);
    expect(selectVideosBadge(parentDevice.getState())).toBe(1);
    parentDevice.dispatch(enqueue("markFeedbackSeen", { params: { id } }));
    expect(selectVideosBadge(parentDevice.getState())).toBe(0);
  });

  test("an athlete is overdue 30 days after any coach's last feedback", async () => {
    const { world, device, videoId } = await createFixture();
    await startSession(world);
    await giveFeedback(world.admin, videoId, [world.athlete.id], { voiceNotes: [] });
    await device.sync();
    const sentDay = dayOf(getFeedbackRow(device).sentAt, "Europe/London");
    expect(listOverdueNames(device, shiftDay(sentDay, 29))).toEqual(["Ben Rivers"]);
    expect(listOverdueNames(device, shiftDay(sentDay, 30))).toEqual(["Ben Rivers", "Ava Stone"]);
  });

  test("an athlete marked Do not film is never overdue", async () => {
    const world = await createWorld(server);
    await startSession(world);
    await world.admin.call("updateMember", { params: { id: world.otherAthleteId }, body: { doNotFilm: true } });
    const device = await openSignedInDevice(server, world.coach);
    expect(listOverdueNames(device, dayOf(Date.now(), "Europe/London"))).toEqual(["Ava Stone"]);
  });
});
