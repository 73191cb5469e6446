import { gunzipSync } from "node:zlib";
import { MockAgent, setGlobalDispatcher } from "undici";
import { beforeEach, expect, test } from "vitest";
import { createPushSender } from "../../src/adapters/push";

// Expo's own SDK runs here. Its requests are caught in this process, and any other would be refused.
let agent: MockAgent;
beforeEach(() => {
  agent = new MockAgent();
  agent.disableNetConnect();
  setGlobalDispatcher(agent);
});

function relay(call, answer, statusCode = 200) {
  const requests = [];
  agent
    .get("https://exp.host")
    .intercept({ method: "POST", path: `/--/api/v2/push/${call}` })
    .reply(({ headers, body }) => {
      const sent = new Headers(headers);
      const json = JSON.parse(sent.has("Content-Encoding") ? gunzipSync(body) : body);
      requests.push({ authorization: sent.get("Authorization"), json });
      return { statusCode, data: answer(json) };
    })
    .persist();
  return requests;
}

const sender = createPushSender({ PUSH_ENABLED: true, EXPO_ACCESS_TOKEN: "relay-secret" });
const notice = { id: "n1", kind: "message", memberId: "m1", athleteId: "a1", subjectId: "s1" };
const pushTo = (name) => ({
  token: `ExponentPushToken[${name}]`,
  title: "New message",
  body: "Tap to read it.",
  notice,
});
const takeAll = (messages) => ({ data: messages.map(({ to }) => ({ status: "ok", id: to })) });
const failure = (error) => ({ status: "error", message: "ExponentPushToken[a] failed", details: { error } });

test("sends a fixed text and ids, with the access token", async () => {
  const requests = relay("send", takeAll);
  await sender.send([pushTo("a")]);
  const message = {
    to: "ExponentPushToken[a]",
    title: "New message",
    body: "Tap to read it.",
    data: notice,
    sound: "default",
    priority: "high",
    channelId: "news",
    collapseId: "n1",
    tag: "n1",
  };
  expect(requests).toEqual([{ authorization: "Bearer relay-secret", json: [message] }]);
});

test("sends at most 100 a request, and answers in order", async () => {
  const requests = relay("send", takeAll);
  const pushes = Array.from({ length: 150 }, (_, index) => pushTo(index));
  expect(await sender.send(pushes)).toEqual(pushes.map(({ token }) => ({ receiptId: token })));
  expect(new Set(requests.map(({ json }) => json.length))).toEqual(new Set([100, 50]));
});

test("tells a dead token from other failures, in tickets and in receipts", async () => {
  relay("send", () => ({ data: [failure("DeviceNotRegistered"), failure("InvalidCredentials")] }));
  expect(await sender.send([pushTo("a"), pushTo("b")])).toEqual([
    { tokenIsDead: true },
    { fault: "InvalidCredentials" },
  ]);

  const requests = relay("getReceipts", () => ({ data: { r1: { status: "ok" }, r2: failure("DeviceNotRegistered") } }));
  expect(await sender.readReceipts(["r1", "r2", "r3"])).toEqual({ r1: {}, r2: { tokenIsDead: true } });
  expect(requests[0].json).toEqual({ ids: ["r1", "r2", "r3"] });
});

test("a refused request fails its job without quoting a token", async () => {
  relay("send", () => ({ errors: [{ code: "UNAUTHORIZED", message: "ExponentPushToken[a] isn't yours" }] }), 403);
  await expect(sender.send([pushTo("a")])).rejects.toThrow(/^The push relay didn't take a request \(UNAUTHORIZED\)$/);
});

test("makes no request until it is switched on, nor with nothing to send", async () => {
  const requests = relay("send", takeAll);
  await createPushSender({ PUSH_ENABLED: false }).send([pushTo("a")]);
  await sender.send([]);
  expect(requests).toEqual([]);
});
