import { instantAt, MASTERY_STATES, shiftDay } from "@rollaway/progress";
import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { createWorld } from "../../../../dev/harness/world";
import { openSignedInDevice } from "../../../api/test/support/device";
import { DAY, serverForFile } from "../../../api/test/support/server";
import { systemClock } from "../../services/device/clock";
import { logAttempt, undoAttempt } from "../../store/logging";
import { lastAttempt } from "../../store/queries";
import { setSkillState } from "../../store/suggestions";
import { recount } from "./recount";
import { servedTo, shownOn } from "./shown";

const SEED = Number(process.env.FIGURES_SEED ?? 1);
const RUNS = Number(process.env.FIGURES_RUNS ?? 10);

const server = serverForFile();
afterEach(() => vi.unstubAllEnvs());

const zone = fc.constantFrom("Europe/London", "America/Los_Angeles", "Pacific/Auckland", "Australia/Lord_Howe");
const time = fc.constantFrom("00:00", "01:30", "10:00", "23:50");
const daysAgo = fc.oneof(fc.constantFrom(2, 15, 22, 29, 30, 43, 89, 90, 119, 120), fc.integer({ min: 2, max: 130 }));
const pair = { athlete: fc.constantFrom(0, 0, 1), skill: fc.constantFrom(0, 0, 1) };
const many = (fields, minLength, maxLength) => fc.array(fc.record(fields), { minLength, maxLength, size: "max" });

const stories = fc.record({
  timezone: zone,
  viewerZone: fc.oneof(zone, fc.constantFrom("Pacific/Kiritimati", "Pacific/Pago_Pago")),
  // Each zone changed its clocks in the weeks before these days: 15, 22 or 43 days before the first of them.
  today: fc.constantFrom("2026-04-20", "2026-11-16"),
  time,
  sessions: many(
    {
      daysAgo,
      time,
      arrives: fc.constantFrom("on time", "on time", "late", "from the queue"),
      taps: many({ ...pair, luck: fc.nat(150), undone: fc.constantFrom(true, false, false, false) }, 1, 45),
    },
    6,
    12,
  ),
  changes: many({ ...pair, daysAgo, time, to: fc.constantFrom(...MASTERY_STATES, "mastered") }, 2, 8),
  archivesSkill: fc.boolean(),
  removesMembers: fc.boolean(),
});

/** An academy on the real server, and a ledger of all that is done in it. */
async function stage(story) {
  const { timezone, today } = story;
  const now = Date.parse(instantAt(today, story.time, timezone));
  const setClock = (instant) => server.travel(instant - server.context.clock().getTime());
  const instantOf = (event) => instantAt(shiftDay(today, -event.daysAgo), event.time, timezone);
  setClock(now - 8 * DAY);
  const world = await createWorld(server, { timezone });
  const { admin, coach } = world;
  const threshold = { masteryLandings: 9, masteryWindow: 14 };
  const skills = [world.skill, (await admin.call("updateSkill", { params: world.otherSkill, body: threshold })).item];
  const athleteIds = [world.athlete.id, world.otherAthleteId];
  const ledger = { timezone, now, skills, taps: [], changes: [] };
  const pairOf = ({ athlete, skill }) => ({ athleteId: athleteIds[athlete], skillId: skills[skill].id });

  async function plan(session) {
    const { id: sessionId, startsAt } = await world.plan({ startsAt: instantOf(session) });
    const taps = session.taps.map((tap, minutes) => ({
      ...{ id: crypto.randomUUID(), sessionId, startsAt, ...pairOf(tap) },
      landed: tap.luck > session.daysAgo,
      deleted: tap.undone,
      at: new Date(Date.parse(startsAt) + minutes * 60_000).toISOString(),
    }));
    return { ...session, id: sessionId, taps };
  }

  async function send({ id, taps }) {
    await coach.call("logAttempts", { body: { attempts: taps.map((tap) => ({ ...tap, deleted: false })) } });
    await coach.call("logAttempts", { body: { attempts: taps } });
    await coach.call("finishSession", { params: { id } });
    ledger.taps.push(...taps);
  }

  function tapInto(device, { taps }) {
    for (const tap of taps) {
      device.dispatch(logAttempt({ ...tap, deleted: false }));
      const logged = lastAttempt(device.tables(), tap);
      if (tap.deleted) device.dispatch(undoAttempt(logged));
      ledger.taps.push({ ...tap, at: logged.at });
    }
  }

  async function changeState(change, at, save) {
    const { athleteId, skillId } = pairOf(change);
    const from = ledger.changes.findLast((old) => old.athleteId === athleteId && old.skillId === skillId)?.to;
    const body = { from: from ?? "not_started", to: change.to, at };
    await save({ athleteId, skillId }, body);
    if (body.from !== body.to) ledger.changes.push({ athleteId, skillId, ...body });
  }

  return { ...world, athleteIds, ledger, setClock, instantOf, plan, send, tapInto, changeState };
}

function openDeviceAtServerTime(person) {
  const clock = { ...systemClock, now: () => server.context.clock().getTime() };
  return openSignedInDevice(server, person, { clock });
}

test.each(fc.sample(fc.noBias(stories), { seed: SEED, numRuns: RUNS }))(
  "phones, the server and a recount agree: story %#, an academy in $timezone seen from $viewerZone",
  async (story) => {
    vi.stubEnv("TZ", story.viewerZone);
    const { admin, coach, parent, athleteIds, ledger, ...academy } = await stage(story);
    const { skills } = ledger;
    const expectRecountOn = async (phone, ids) => {
      for (const id of ids) expect(await shownOn(phone, id, skills)).toEqual(recount(ledger, id));
    };
    const sessions = await Promise.all(story.sessions.map(academy.plan));
    const isQueued = (session) => session.arrives === "from the queue" && session.daysAgo < 90;
    const onTime = sessions.filter((session) => session.arrives !== "late" && !isQueued(session));

    // What was finished over a week ago is locked, so phones hold it only within their 90 days.
    for (const session of onTime) if (session.daysAgo >= 10) await academy.send(session);
    academy.setClock(ledger.now);
    for (const session of onTime) if (session.daysAgo < 10) await academy.send(session);
    for (const change of story.changes.toSorted((a, b) => academy.instantOf(a).localeCompare(academy.instantOf(b)))) {
      await academy.changeState(change, academy.instantOf(change), ({ athleteId, skillId }, body) =>
        coach.call("setSkillState", { params: { id: athleteId, skillId }, body }),
      );
    }
    const [staffPhone, familyPhone] = await Promise.all([admin, parent].map(openDeviceAtServerTime));
    await expectRecountOn(staffPhone, athleteIds);

    staffPhone.setOnline(false);
    for (const session of sessions.filter(isQueued)) academy.tapInto(staffPhone, session);
    await academy.changeState(story.changes[0], new Date(ledger.now).toISOString(), (...change) =>
      staffPhone.dispatch(setSkillState(...change)),
    );
    await expectRecountOn(staffPhone, athleteIds);

    for (const session of sessions) if (session.arrives === "late") await academy.send(session);
    if (story.archivesSkill) {
      skills[1] = (await admin.call("updateSkill", { params: skills[1], body: { archived: true } })).item;
    }
    if (story.removesMembers) {
      for (const id of [coach.id, athleteIds[1]]) await admin.call("removeMember", { params: { id } });
    }
    staffPhone.setOnline(true);
    await staffPhone.sync();
    await familyPhone.sync();

    expect(staffPhone.getState().replica).toMatchObject({ queue: [], notSaved: [] });
    await expectRecountOn(staffPhone, athleteIds);
    await expectRecountOn(familyPhone, athleteIds.slice(0, 1));
    for (const id of athleteIds) expect(recount(ledger, id)).toMatchObject(await servedTo(admin, id, skills));
  },
);
