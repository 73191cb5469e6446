import { closedReason, MASTERY_STATES } from "@rollaway/progress";
import { sendMessage } from "../../store/chat/messages";
import { attemptsIn, logAttempt, movableItems, moveIntoCopy, undoAttempt } from "../../store/logging";
import { lastAttempt, statusOf } from "../../store/queries";
import { discardItems, enqueue, retryItems } from "../../store/queue";
import { selectCache, selectMembership } from "../../store/selectors";
import { findRow, rowsOf } from "../../store/tables";
import { getWriteKeys } from "./model";

// Simulated user input. Each action dispatches the same thunk as the screen that offers it.

export function createSessionBody({ academy, random, server }) {
  return {
    id: random.nextId(),
    title: "Saturday",
    startsAt: new Date(server.now).toISOString(),
    durationMin: 60,
    athleteIds: academy.athleteIds.slice(0, random.nextInteger(1, 2)),
    blocks: [{ skillIds: academy.skillIds, targetAttempts: 10 }],
  };
}

const SESSION_ACTION_WEIGHTS = {
  logAttempt: 12,
  undoAttempt: 5,
  renameSessionTwice: 1.5,
  endSession: 1,
  setSkillState: 0.5,
};

/** Each returns the id of the attempt or queue item that it made. */
const sessionActions = {
  logAttempt({ academy, random }, { device, model }, session) {
    const tap = {
      sessionId: session.id,
      athleteId: random.pickItem(academy.athleteIds),
      skillId: random.pickItem(academy.skillIds),
      landed: random.nextBoolean(0.6),
    };
    const id = device.dispatch(logAttempt(tap));
    model.recordAttempt({ ...tap, id });
    return id;
  },

  undoAttempt({ academy, random }, { device, model }, session) {
    const athleteId = random.pickItem(academy.athleteIds);
    const attempt = lastAttempt(device.tables(), { sessionId: session.id, athleteId });
    if (!attempt) return "none";
    device.dispatch(undoAttempt(attempt));
    model.recordAttempt({ ...attempt, deleted: true });
    return attempt.id;
  },

  /** A late duplicate of the first rename must not overwrite the second. */
  renameSessionTwice({ random }, { device }, session) {
    const renameSession = () => enqueue("updateSession", { params: session, body: { title: random.nextId() } });
    device.dispatch(renameSession());
    return device.dispatch(renameSession());
  },

  endSession(_simulation, { device }, session) {
    const callName = session.state === "planned" ? "cancelSession" : "finishSession";
    return device.dispatch(enqueue(callName, { params: session }));
  },

  setSkillState({ academy, random }, { device }) {
    const [athleteId] = academy.athleteIds;
    const [skillId] = academy.skillIds;
    const body = { from: statusOf(device.tables(), { athleteId, skillId }).state, to: random.pickItem(MASTERY_STATES) };
    return device.dispatch(enqueue("setSkillState", { params: { id: athleteId, skillId }, body }));
  },
};

/** Mostly uses one thread, so that both of its participants can start it while offline. */
function sendRandomMessage({ academy, random }, { device, model }, member) {
  const pickId = (ids) => (random.nextBoolean(0.8) ? ids[0] : random.pickItem(ids));
  const isParent = member.role === "parent";
  const participants = {
    coachId: isParent ? pickId(academy.coachIds) : member.id,
    parentId: isParent ? member.id : academy.parentIds[0],
    athleteId: pickId(academy.athleteIds),
  };
  const body = `Message ${random.nextId()}`;
  device.dispatch(sendMessage(participants, { body }));
  const [{ id }] = device.getState().replica.queue.at(-1).input.body.messages;
  model.recordMessage({ id, body, senderId: member.id, ...participants });
  return `sendMessage ${id}`;
}

/** The "Not saved" screen groups items by session and reason. */
function getGroupKey(item) {
  return `${attemptsIn(item)[0]?.sessionId ?? item.id} ${item.refusal.message}`;
}

function resolveNotSavedGroup({ random }, { device, model }) {
  const { notSaved } = device.getState().replica;
  const pickedItem = random.pickItem(notSaved);
  const items = notSaved.filter((item) => getGroupKey(item) === getGroupKey(pickedItem));
  const session = findRow(device.tables(), "sessions", attemptsIn(pickedItem)[0]?.sessionId ?? "");
  const canMove = session && pickedItem.refusal.code.startsWith("session_") && movableItems(items).length > 0;
  const actionName = random.pickWeightedKey({ moveIntoCopy: canMove ? 12 : 0, retryItems: 3, discardItems: 1 });
  if (actionName === "moveIntoCopy") {
    device.dispatch(moveIntoCopy(session, items));
  } else if (actionName === "retryItems") {
    device.dispatch(retryItems(items));
  } else {
    model.markDiscarded(items);
    device.dispatch(discardItems(items));
  }
  return `${actionName} ${pickedItem.refusal.code} ${[...getWriteKeys(items)].join()}`;
}

/** Returns the trace event, or undefined if the app has no data to act on yet. */
export function runUserAction(simulation, phone) {
  const { random } = simulation;
  const state = phone.device?.getState();
  const cache = state && selectCache(state);
  if (!cache) return undefined;
  const member = selectMembership(state);
  if (state.replica.notSaved.length > 0 && random.nextBoolean(0.4)) return resolveNotSavedGroup(simulation, phone);
  if (member.role === "parent" || random.nextBoolean(0.1)) return sendRandomMessage(simulation, phone, member);

  const serverNow = Date.parse(cache.serverTime);
  const openSessions = rowsOf(phone.device.tables(), "sessions").filter((row) => !closedReason(row, serverNow));
  if (openSessions.length === 0 || random.nextBoolean(0.06))
    return `createSession ${phone.device.dispatch(enqueue("createSession", { body: createSessionBody(simulation) }))}`;
  const session = random.pickItem(openSessions);
  const actionName = random.pickWeightedKey(SESSION_ACTION_WEIGHTS);
  return `${actionName} ${sessionActions[actionName](simulation, phone, session)} in session ${session.id}`;
}
