import { writeFile } from "node:fs/promises";
import { dayOf, shiftDay } from "@rollaway/progress";
import { expect, onTestFinished, test } from "vitest";
import { makeClip, uploadClip } from "../../../../dev/harness/clips";
import { openDevice } from "../../../../dev/harness/device";
import { ARROW, giveFeedback, NOTE } from "../../../../dev/harness/feedback";
import { temporaryPath } from "../../../../dev/harness/temporary";
import { createWorld } from "../../../../dev/harness/world";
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

async function deviceOf(person, options?) {
  const device = await (await openDevice(server.url, options)).signIn(person);
  onTestFinished(device.stop);
  return device;
}

async function setStage(options?) {
  const world = await createWorld(server);
  const clip = await uploadClip(world.coach, await makeClip(), { tags: [{ athleteId: world.athlete.id }] });
  return { world, videoId: clip.id, device: await deviceOf(world.coach, options) };
}

async function speak(device, videoId, { uri = "", replacing = undefined } = {}) {
  const id = device.services.newId();
  const audio = uri || (await (await device.services.voice.record()).stop());
  await device.dispatch(addVoiceNote({ videoId }, audio, { ...NOTE, id }, replacing));
  return device.getState().recordings[id];
}

const draftOn = (device) => rowsOf(device.tables(), "feedback")[0];
const send = (device, world) => device.dispatch(sendDraft(draftOn(device), [world.athlete.id]));
const received = async ({ parent }, id) => (await parent.call("listFeedback", { params: { id } })).items;
const awaitingIds = (device) => selectAwaitingFeedback(device.getState()).map((video) => video.id);

test("a clip filmed, drawn on, talked over and sent offline reaches the family whole after a restart", async () => {
  const world = await createWorld(server);
  const offline = await deviceOf(world.coach);
  offline.setOnline(false);
  const tags = [{ athleteId: world.athlete.id, skillId: null }];
  const videoId = await offline.dispatch(addClip(await makeClip(), { tags, sessionId: null }));
  offline.dispatch(addDrawing({ videoId }, ARROW));
  const recording = await speak(offline, videoId);
  expect(awaitingIds(offline)).toEqual([videoId]);
  send(offline, world);
  expect(awaitingIds(offline)).toEqual([]);

  const device = await offline.restart();
  onTestFinished(device.stop);
  await expect.poll(() => selectUnsentVoiceNoteCount(device.getState())).toBe(1);
  device.setOnline(true);
  await expect
    .poll(() => received(world, videoId))
    .toMatchObject([{ drawings: [ARROW], voiceNotes: [{ hasAudio: true }] }]);
  await device.sync();
  await expect.poll(() => device.services.files.find(fileNameOf(recording))).toBeUndefined();
  expect(device.getState().replica.notSaved).toEqual([]);
});

test("audio that can't get through holds back its feedback, and no other write", async () => {
  const audio = { tries: 0, isBlocked: true };
  const { world, videoId, device } = await setStage({
    fetch: (url, request) =>
      url.endsWith("/audio") && ++audio.tries && audio.isBlocked
        ? Promise.reject(new TypeError("cut"))
        : fetch(url, request),
  });
  await speak(device, videoId);
  send(device, world);
  await expect.poll(() => audio.tries).toBeGreaterThan(0);
  device.dispatch(enqueue("updateVideo", { params: { id: videoId }, body: { syncPointMs: 100 } }));
  await device.sync();
  expect([device.getState().replica.queue, await received(world, videoId)]).toEqual([[], []]);
  expect(draftOn(device).isSending).toBe(true);

  audio.isBlocked = false;
  await expect.poll(() => received(world, videoId)).toHaveLength(1);
});

test("audio that the server can't read puts the clip back on the coach's list until it is recorded again", async () => {
  const { world, videoId, device } = await setStage();
  const uri = temporaryPath(".m4a");
  await writeFile(uri, "");
  await expect(speak(device, videoId, { uri })).rejects.toThrow("Nothing was recorded");
  await writeFile(uri, "cut off");
  const { id } = await speak(device, videoId, { uri });
  send(device, world);
  await expect.poll(() => device.getState().recordings[id].failure).toContain("Record it again");
  expect([awaitingIds(device), await received(world, videoId)]).toEqual([[videoId], []]);

  device.dispatch(enqueue("withdrawFeedback", { params: draftOn(device) }));
  const retake = await speak(device, videoId, { replacing: id });
  send(device, world);
  await expect.poll(() => received(world, videoId)).toMatchObject([{ voiceNotes: [{ id: retake.id }] }]);
});

test("signing out wipes voice notes from the device", async () => {
  const { videoId, device } = await setStage();
  device.setOnline(false);
  const name = fileNameOf(await speak(device, videoId));
  expect(await device.services.files.find(name)).toBeDefined();
  await device.dispatch(signOut());
  expect([await device.services.files.find(name), await device.services.storage.keys("work/")]).toEqual([
    undefined,
    [],
  ]);
});

test("a family's badge counts what they haven't seen, and a filmable athlete is overdue after 30 days", async () => {
  const { world, videoId, device } = await setStage();
  await world.log("1", { sessionId: (await world.plan()).id });
  const id = await giveFeedback(world.admin, videoId, [world.athlete.id], { voiceNotes: [] });
  const parent = await deviceOf(world.parent);
  expect(selectVideosBadge(parent.getState())).toBe(1);
  parent.dispatch(enqueue("markFeedbackSeen", { params: { id } }));
  expect(selectVideosBadge(parent.getState())).toBe(0);

  await device.sync();
  const sentOn = dayOf(draftOn(device).sentAt, "Europe/London");
  const overdueAfter = (days) =>
    selectOverdueAthletes(device.getState(), shiftDay(sentOn, days)).map(({ athlete }) => athlete.displayName);
  expect([overdueAfter(29), overdueAfter(30)]).toEqual([["Ben Rivers"], ["Ben Rivers", "Ava Stone"]]);
  await world.admin.call("updateMember", { params: { id: world.otherAthleteId }, body: { doNotFilm: true } });
  await device.sync();
  expect(overdueAfter(30)).toEqual(["Ava Stone"]);
});
