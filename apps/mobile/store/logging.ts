import type { Attempt, NewAttempt, Session } from "@rollaway/contracts";
import type { RootState, Thunk } from ".";
import { enqueue, retryItems } from "./queue";
import { isCall, type QueueItem } from "./queueItem";
import { selectCache } from "./selectors";

type Tap = Pick<NewAttempt, "sessionId" | "athleteId" | "skillId" | "landed">;

export function attemptsIn(item: QueueItem): NewAttempt[] {
  return isCall(item, "logAttempts") ? item.input.body.attempts : [];
}

function latestQueuedTime(queue: readonly QueueItem[]): string {
  let latest = "";
  for (const item of queue) for (const { at } of attemptsIn(item)) if (at > latest) latest = at;
  return latest;
}

// Each earlier tap is still queued, or was stored with a time before the last pull. Staying after both keeps the order
// of taps whatever the phone's clock does.
function tapTime(state: RootState, now: number): string {
  const cache = selectCache(state);
  const earlier = [latestQueuedTime(state.replica.queue), cache?.serverTime];
  const serverNow = now + (cache?.clockOffsetMs ?? 0);
  return new Date(Math.max(serverNow, ...earlier.map((time) => (time ? Date.parse(time) + 1 : 0)))).toISOString();
}

/** Returns the attempt's id. */
export function logAttempt(tap: Tap): Thunk<string> {
  return (dispatch, getState, { clock, newId }) => {
    const attempt = { ...tap, id: newId(), at: tapTime(getState(), clock.now()) };
    dispatch(enqueue("logAttempts", { body: { attempts: [attempt] } }));
    return attempt.id;
  };
}

export function undoAttempt(attempt: Attempt): Thunk<unknown> {
  return enqueue("logAttempts", { body: { attempts: [{ ...attempt, deleted: true }] } });
}

/** The items whose taps never reached the session, with any undo of those taps. */
export function movableItems(items: readonly QueueItem[]): QueueItem[] {
  const tapIds = new Set(items.flatMap(attemptsIn).flatMap((attempt) => (attempt.deleted ? [] : attempt.id)));
  return items.filter((item) => attemptsIn(item).some((attempt) => tapIds.has(attempt.id)));
}

/** Saves attempts that a locked or cancelled session refused in a new session like it. Returns the copy's id. */
export function moveIntoCopy(session: Session, refused: readonly QueueItem[]): Thunk<string> {
  return (dispatch, getState) => {
    const items = movableItems(refused);
    const { queue, notSaved } = getState().replica;
    // An undo may be listed apart from its tap, or still be queued, so each tap takes its own undo along.
    const undoneIds = new Set(
      [...queue, ...notSaved].flatMap(attemptsIn).flatMap(({ id, deleted }) => (deleted ? id : [])),
    );
    const { title, startsAt, durationMin, location, blocks } = session;
    const athleteIds = [...new Set(items.flatMap(attemptsIn).map((attempt) => attempt.athleteId))];
    const body = { title, startsAt, durationMin, location, blocks, athleteIds };
    const sessionId = dispatch(enqueue("createSession", { body }, items[0]?.memberId));
    const moved = items.map((item) => ({
      ...item,
      input: {
        body: {
          attempts: attemptsIn(item).map((attempt) => ({ ...attempt, sessionId, deleted: undoneIds.has(attempt.id) })),
        },
      },
    }));
    void dispatch(retryItems(moved));
    return sessionId;
  };
}
