import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { readSettings, SETTING_NAMES } from "../../src/config/env";
import { clientAddress } from "../../src/routes/request";

const example = parseEnv(readFileSync(".env.example", "utf8"));

function listAppSettingNames() {
  const [, names] = /const {([^}]+)} = process\.env/.exec(readFileSync("apps/mobile/app.config.ts", "utf8"));
  return names.match(/\b[A-Z][A-Z0-9_]+\b/g);
}

test(".env.example lists exactly the settings that the server and the app read", () => {
  expect(Object.keys(example).sort()).toEqual([...SETTING_NAMES, ...listAppSettingNames()].sort());
});

test(".env.example has no usable AUTH_SECRET", () => {
  expect(() => readSettings(example)).toThrow(/^AUTH_SECRET is not set\.$/);
});

test(".env.example gives each optional setting its default value", () => {
  const { DATABASE_URL, HOST, PORT, PUBLIC_URL, SMTP_URL, MAIL_FROM, MEDIA_DIR } = example;
  const AUTH_SECRET = randomBytes(32).toString("hex");
  const required = { DATABASE_URL, HOST, PORT, PUBLIC_URL, AUTH_SECRET, SMTP_URL, MAIL_FROM, MEDIA_DIR };
  expect(readSettings({ ...example, AUTH_SECRET })).toEqual(readSettings(required));
});

test.each([
  [0, "socket-address"],
  [1, "last-entry"],
  [2, "middle-entry"],
])("with TRUSTED_PROXIES=%i, the client's address is the %s", (trustedProxies, expectedAddress) => {
  const headers = new Headers({ "X-Forwarded-For": "first-entry, middle-entry, last-entry" });
  const http = {
    req: { header: (name) => headers.get(name) },
    env: { incoming: { socket: { remoteAddress: "socket-address" } } },
  };
  expect(clientAddress(http, trustedProxies)).toBe(expectedAddress);
});
