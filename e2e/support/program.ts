import { dayOf, instantAt, shiftDay } from "@rollaway/progress";
import { button, sheet } from "./app";

const TIMEZONE = "Europe/London";

export function getRelativeDay(dayOffset) {
  return shiftDay(dayOf(Date.now(), TIMEZONE), dayOffset);
}

export async function completeSession(world, day, marks, target = {}) {
  const session = await world.plan({ startsAt: instantAt(day, "12:00", TIMEZONE) });
  await world.log(marks, { sessionId: session.id, ...target });
  await world.coach.call("finishSession", { params: session });
}

/** Adds a current term in which Ava's Bunny hop goes from 3 of 10 to 8 of 10 and is mastered. */
export async function seedCurrentTerm(world) {
  const term = { name: "Summer term", from: getRelativeDay(-40), to: getRelativeDay(40) };
  await world.admin.call("updateAcademy", { body: { terms: [term] } });
  await completeSession(world, getRelativeDay(-35), "0001000101");
  await completeSession(world, getRelativeDay(-7), "1101110111");
  const params = { id: world.athlete.id, skillId: world.skill.id };
  await world.coach.call("setSkillState", { params, body: { from: "not_started", to: "mastered" } });
}

export async function pickOption(page, buttonName, optionName) {
  await button(page, buttonName).click();
  await sheet(page).getByRole("radio", { name: optionName }).click();
}
