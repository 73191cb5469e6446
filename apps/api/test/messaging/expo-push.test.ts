import { gunzipSync } from "node:zlib";
import { MockAgent, setGlobalDispatcher } from "undici";
import { beforeEach, expect, test } from "vitest";
import { createPushSender } from "../../src/adapters/push";

const NOTICE = { id: "n1", kind: "message", memberId: "m1", athleteId: "a1", subjectId: "s1" };
const sender = createPushSender({ PUSH_ENABLED: true, EXPO_ACCESS_TOKEN: "relay-secret" });

// Expo's own SDK runs here. Its requests are intercepted in this process, and network access is disabled.
let agent: MockAgent;
beforeEach(() => {
  agent = new MockAgent();
  agent.disableNetConnect();
  setGlobalDispatcher(agent);
});

/** Returns the list that intercepted requests are appended to. */
function mockRelay(operation, buildResponse, statusCode = 200) {
  const requests = [];
  agent
    .get("https://exp.host")
    .intercept({ method: "POST", path: `/--/api/v2/push/${operation}` })
    .reply((request) => {
      const headers = new Headers(request.headers);
      const json = JSON.parse(headers.has("Content-Encoding") ? gunzipSync(request.body) : request.body);
      requests.push({ authorization: headers.get("Authorization"), json });
      return { statusCode, data: buildResponse(json) };
    })
    .persist();
  return requests;
}

function buildPush(deviceName) {
  return { token: `ExponentPushToken[${deviceName}]`, title: "New message", body: "Tap to read it.", notice: NOTICE };
}

function buildPushes(count) {
  return Array.from({ length: count }, (_, index) => buildPush(index));
}

function acceptMessages(messages) {
  return { data: messages.map(({ to }) => ({ status: "ok", id: to })) };
}

function buildError(error) {
  return { status: "error", message: "ExponentPushToken[a] failed", details: { error } };
}

test("a request holds the access token, the fixed text and the notice's ids", async () => {
  const requests = mockRelay("send", acceptMessages);
  await sender.send([buildPush("a")]);
  const expectedMessage = {
    to: "ExponentPushToken[a]",
    title: "New message",
    body: "Tap to read it.",
    data: NOTICE,
    sound: "default",
    priority: "high",
    channelId: "news",
    collapseId: "n1",
    tag: "n1",
  };
  expect(requests).toEqual([{ authorization: "Bearer relay-secret", json: [expectedMessage] }]);
});

test("a request holds at most 100 pushes", async () => {
  const requests = mockRelay("send", acceptMessages);
  await sender.send(buildPushes(150));
  expect(new Set(requests.map(({ json }) => json.length))).toEqual(new Set([100, 50]));
});

test("tickets are returned in the order of the pushes", async () => {
  mockRelay("send", acceptMessages);
  const pushes = buildPushes(150);
  expect(await sender.send(pushes)).toEqual(pushes.map(({ token }) => ({ receiptId: token })));
});

test.each([
  ["DeviceNotRegistered", { tokenIsDead: true }],
  ["InvalidCredentials", { fault: "InvalidCredentials" }],
])("a ticket with the error %s maps to %o", async (error, expected) => {
  mockRelay("send", () => ({ data: [buildError(error)] }));
  expect(await sender.send([buildPush("a")])).toEqual([expected]);
});

test("receipts are requested by id, and report unregistered devices", async () => {
  const data = { r1: { status: "ok" }, r2: buildError("DeviceNotRegistered") };
  const requests = mockRelay("getReceipts", () => ({ data }));
  expect(await sender.readReceipts(["r1", "r2", "r3"])).toEqual({ r1: {}, r2: { tokenIsDead: true } });
  expect(requests[0].json).toEqual({ ids: ["r1", "r2", "r3"] });
});

test("the error for a rejected request contains no push token", async () => {
  mockRelay("send", () => ({ errors: [{ code: "UNAUTHORIZED", message: "ExponentPushToken[a] isn't yours" }] }), 403);
  await expect(sender.send([buildPush("a")])).rejects.toThrow(
    /^The push relay didn't take a request \(UNAUTHORIZED\)$/,
  );
});

test("no request is made while PUSH_ENABLED is false", async () => {
  const requests = mockRelay("send", acceptMessages);
  await createPushSender({ PUSH_ENABLED: false }).send([buildPush("a")]);
  expect(requests).toEqual([]);
});

test("no request is made for an empty list", async () => {
  const requests = mockRelay("send", acceptMessages);
  await sender.send([]);
  expect(requests).toEqual([]);
});
