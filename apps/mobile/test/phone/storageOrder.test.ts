import { phoneStorage } from "../../services/device/phoneStorage";

// The library's real JavaScript, which batches reads, over a native module that runs calls in order.
jest.mock("@react-native-async-storage/async-storage", () => {
  const values = new Map();
  require("react-native").NativeModules.RNCAsyncStorage = {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet(entries, callback) {
      for (const [key, value] of entries) values.set(key, value);
      callback(null);
    },
  };
  return jest.requireActual("@react-native-async-storage/async-storage");
});

test("a read doesn't see a write that was called after it", async () => {
  await phoneStorage.write([["key", "first"]]);
  const pendingRead = phoneStorage.read(["key"]);
  await phoneStorage.write([["key", "second"]]);
  expect(await pendingRead).toEqual(["first"]);
});
