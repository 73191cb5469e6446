import { ApiError, COLLECTION_NAMES, collections, endpoints, invalidInput, sessionResult } from "@rollaway/contracts";
import { closedReason } from "@rollaway/progress";
import { overlay } from "../../store/effects";
import { findRow, rowsOf, TablesDraft } from "../../store/tables";

const BLANK_MEMBER = {
  status: "active",
  hasLogin: false,
  email: null,
  invitedAt: null,
  athleteIds: [],
  birthYear: null,
  stance: "n/a",
  groups: [],
  doNotFilm: false,
};

/** The API in memory, for one member of one academy. Writes land through the app's own effects. */
export function createFakeSync(role = "admin") {
  const me = { ...BLANK_MEMBER, id: crypto.randomUUID(), role, displayName: "Fay Fake", hasLogin: true };
  const academy = { id: crypto.randomUUID(), name: "Fake Academy", timezone: "Europe/London", terms: [] };
  const replies = new Map();
  const versions = [{}];
  const tables = () => versions.at(-1);

  function put(name, row) {
    const draft = new TablesDraft(tables());
    draft.put(name, row);
    versions.push(draft.tables);
    return row;
  }

  function apply(name, input) {
    versions.push(
      overlay(tables(), [{ name, input, memberId: me.id, place: versions.length, madeAt: new Date().toISOString() }]),
    );
    const id = input.body?.id ?? input.params?.id ?? "";
    return { item: COLLECTION_NAMES.map((collection) => findRow(tables(), collection, id)).find(Boolean) };
  }

  function logAttempt(attempt) {
    const { id } = attempt;
    const held = rowsOf(tables(), "attempts").find((row) => row.id === id);
    if (held && (held.deleted || !attempt.deleted)) return { id, status: "duplicate" };
    const session = findRow(tables(), "sessions", attempt.sessionId);
    const code = session ? closedReason(session, Date.now()) : "not_found";
    if (code) return { id, status: "refused", code };
    apply("logAttempts", { body: { attempts: [attempt] } });
    return { id, status: "stored" };
  }

  const routes = {
    login: () => ({ accessToken: "fake", refreshToken: "fake" }),
    getAccount: () => ({
      item: {
        id: "fake",
        email: "fay@rollaway.test",
        displayName: me.displayName,
        supportEmail: "help@rollaway.test",
        members: [{ id: me.id, role, academyId: academy.id, academyName: academy.name }],
      },
    }),
    createMember: ({ body }) => ({ item: put("members", { ...BLANK_MEMBER, ...body }) }),
    logAttempts: ({ body }) => ({ results: body.attempts.map(logAttempt) }),
    getSessionResult({ params }) {
      const session = findRow(tables(), "sessions", params.id);
      const entry = session?.roster.find(({ athleteId }) => athleteId === params.athleteId);
      if (!entry) throw new ApiError("not_found");
      return { item: sessionResult(session, entry, rowsOf(tables(), "tallies"), rowsOf(tables(), "stateChanges")) };
    },
    pull({ query: { since } }) {
      const seen = versions[since ?? 0];
      const changes = Object.fromEntries(
        COLLECTION_NAMES.map((name) => [
          name,
          rowsOf(tables(), name).filter((row) => !rowsOf(seen, name).includes(row)),
        ]),
      );
      const removals = COLLECTION_NAMES.flatMap((collection) =>
        rowsOf(seen, collection).map((row) => ({
          collection,
          key: collections[collection].keyOf(row),
          group: collections[collection].groupOf(row),
        })),
      ).filter(({ collection, key, group }) => !findRow(tables(), collection, key, group));
      return {
        cursor: String(versions.length - 1),
        more: false,
        reset: !since,
        restored: false,
        horizon: "1970-01-01",
        serverTime: new Date().toISOString(),
        changes,
        removals,
      };
    },
  };

  put("academies", academy);
  put("members", me);
  return {
    me,
    async send(name, given, { idempotencyKey = crypto.randomUUID() } = {}) {
      const { method, body: schema } = endpoints[name];
      const body = schema?.safeParse({ id: crypto.randomUUID(), ...given.body });
      if (body?.error) throw invalidInput(body.error);
      if (method === "GET" && !routes[name]) throw new ApiError("unavailable");
      const input = { ...given, body: body?.data };
      if (!replies.has(idempotencyKey)) replies.set(idempotencyKey, routes[name]?.(input) ?? apply(name, input));
      return replies.get(idempotencyKey);
    },
  };
}
