import { dayOf, instantAt, shiftDay } from "@rollaway/progress";
import { createWorld } from "../../dev/harness/world";
import { test as base } from "./fixtures";

/** A fixed-offset zone whose local time is now between 12:00 and 13:00. `Etc/GMT+5` is 5 hours behind UTC. */
function getMiddayTimezone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return hoursBehindUtc < 0 ? `Etc/GMT${hoursBehindUtc}` : `Etc/GMT+${hoursBehindUtc}`;
}

const timezone = getMiddayTimezone();

/** The academy's date `daysAgo` days before today. A negative value gives a future date. */
export const getDay = (daysAgo) => shiftDay(dayOf(Date.now(), timezone), -daysAgo);
export const getInstant = (daysAgo, time = "10:00") => instantAt(getDay(daysAgo), time, timezone);

/** Its `world` is an academy where it is midday, so that the academy's date cannot change during a test. */
export const test = base.extend({
  world: async ({ backend }, use) => use(await createWorld(backend, { timezone })),
});

export { expect } from "./fixtures";
