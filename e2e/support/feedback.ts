import { makeClip, uploadClip } from "../../dev/harness/clips";
import { giveFeedback } from "../../dev/harness/feedback";
import { button, group, whenInstalled } from "./app";
import { waitForPlayer } from "./player";

export const DRAWING_ONLY = { voiceNotes: [] };
export const LANDSCAPE = { width: 844, height: 390 };
export const LONG_TIMEOUT = { timeout: 60_000 };

/** Uploads a generated clip, by default of Ava Stone at Bunny hop. */
export async function createClip(
  world,
  { athleteIds = [world.athlete.id], skillId = world.skill.id, ...options } = {},
) {
  const tags = athleteIds.map((athleteId) => ({ athleteId, skillId }));
  return uploadClip(world.coach, await makeClip(options), { tags });
}

export async function createSentFeedback(world, comments?) {
  const clip = await createClip(world);
  return { clip, feedbackId: await giveFeedback(world.coach, clip.id, [world.athlete.id], comments) };
}

export async function listFeedback(person, clip) {
  return (await person.call("listFeedback", { params: { id: clip.id } })).items;
}

export async function openReview(page) {
  await button(group(page, "Awaiting feedback"), /Bunny hop/).click();
  await waitForPlayer(page);
  return page;
}

/** Goes offline and opens the Record screen, tagged with Ava Stone and Bunny hop. */
export async function openRecordOffline(page, world) {
  await whenInstalled(page);
  await page.context().setOffline(true);
  await page.goto(`/app/record?athleteId=${world.athlete.id}&skillId=${world.skill.id}`);
  return page;
}
