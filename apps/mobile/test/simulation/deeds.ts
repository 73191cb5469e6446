import { closedReason, MASTERY_STATES } from "@rollaway/progress";
import { attemptsIn, logAttempt, movableItems, moveIntoCopy, undoAttempt } from "../../store/logging";
import { lastAttempt, statusOf } from "../../store/queries";
import { discardItems, enqueue, retryItems } from "../../store/queue";
import { selectCache, selectMembership } from "../../store/selectors";
import { findRow, rowsOf } from "../../store/tables";
import { deedsIn } from "./ledger";

// What a coach does, through the same actions that the screens dispatch.

export function sessionPlan({ academy, dice, server }) {
  return {
    id: dice.id(),
    title: "Saturday",
    startsAt: new Date(server.now).toISOString(),
    durationMin: 60,
    athleteIds: academy.athleteIds.slice(0, dice.between(1, 2)),
    blocks: [{ skillIds: academy.skillIds, targetAttempts: 10 }],
  };
}

const inSession = {
  taps({ academy, dice }, { device, ledger }, session) {
    const pair = { athleteId: dice.pick(academy.athleteIds), skillId: dice.pick(academy.skillIds) };
    const tap = { ...pair, sessionId: session.id, landed: dice.chance(0.6) };
    const id = device.dispatch(logAttempt(tap));
    ledger.record({ ...tap, id });
    return id;
  },
  undoes({ academy, dice }, { device, ledger }, session) {
    const attempt = lastAttempt(device.tables(), { sessionId: session.id, athleteId: dice.pick(academy.athleteIds) });
    if (!attempt) return "nothing";
    device.dispatch(undoAttempt(attempt));
    ledger.record({ ...attempt, deleted: true });
    return attempt.id;
  },
  renames: ({ dice }, { device }, params) =>
    device.dispatch(enqueue("updateSession", { params, body: { title: dice.id() } })),
  ends: (_scene, { device }, params) =>
    device.dispatch(enqueue(params.state === "planned" ? "cancelSession" : "finishSession", { params })),
  "sets a state"({ academy, dice }, { device }) {
    const pair = { athleteId: academy.athleteIds[0], skillId: academy.skillIds[0] };
    const body = { from: statusOf(device.tables(), pair).state, to: dice.pick(MASTERY_STATES) };
    return device.dispatch(enqueue("setSkillState", { params: { ...pair, id: pair.athleteId }, body }));
  },
};

/** Acts on one card of the "Not saved" list. */
function tendNotSaved({ dice }, { device, ledger }) {
  const { notSaved } = device.getState().replica;
  const cardOf = (item) => `${attemptsIn(item)[0]?.sessionId ?? item.id} ${item.refusal.message}`;
  const first = dice.pick(notSaved);
  const items = notSaved.filter((item) => cardOf(item) === cardOf(first));
  const session = findRow(device.tables(), "sessions", attemptsIn(first)[0]?.sessionId ?? "");
  const canMove = session && first.refusal.code.startsWith("session_") && movableItems(items).length > 0;
  const choice = dice.weighted({ moves: canMove ? 12 : 0, retries: 3, discards: 1 });
  if (choice === "discards") ledger.excuse((_deed, key) => deedsIn(items).has(key));
  const actions = { moves: () => moveIntoCopy(session, items), retries: retryItems, discards: discardItems };
  device.dispatch(actions[choice](items));
  return `${choice} ${cardOf(first)} ${[...deedsIn(items).keys()]}`;
}

export function doSomething(scene, phone) {
  const { dice } = scene;
  const state = phone.device?.getState();
  const cache = state && selectCache(state);
  if (!cache || selectMembership(state).role === "parent") return undefined;
  if (state.replica.notSaved.length > 0 && dice.chance(0.4)) return tendNotSaved(scene, phone);
  const open = rowsOf(phone.device.tables(), "sessions").filter(
    (row) => !closedReason(row, Date.parse(cache.serverTime)),
  );
  if (open.length === 0 || dice.chance(0.06))
    return `plans ${phone.device.dispatch(enqueue("createSession", { body: sessionPlan(scene) }))}`;
  const session = dice.pick(open);
  const deed = dice.weighted({ taps: 12, undoes: 5, renames: 1.5, ends: 1, "sets a state": 0.5 });
  return `${deed} ${inSession[deed](scene, phone, session)} in ${session.id}`;
}
