import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { readSettings } from "../apps/api/src/config/env";
import { EXPO_CLI, EXPO_ENV } from "../apps/mobile/scripts/expo";
import { launchDevApi } from "./api";
import { DEV_DATABASE_URL, ensureDatabase } from "./database";
import { ensureDemo } from "./demo";
import { startInbox } from "./inbox";
import { serveInboxPage } from "./inbox-page";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./logins";
import { explainSetupErrors, requireFfmpeg } from "./prerequisites";

const API_PORT = Number(process.env.PORT ?? 8080);
const APP_PORT = API_PORT + 1;
const INBOX_PORT = API_PORT + 2;

function printAddresses(): void {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal);
  const logins = Object.values(DEMO_LOGINS).map(({ email, about }) => `    ${email.padEnd(30)}${about}`);
  console.log(`
  Rollaway is running. Ctrl-C stops it.

    Browser   http://localhost:${APP_PORT}
    Phone     ${lan ? `exp://${lan.address}:${APP_PORT} in Expo Go, on the same network (clips: see docs/phones.md)` : "needs this machine to be on a network"}
    API       http://localhost:${API_PORT}/openapi.json
    Inbox     http://localhost:${INBOX_PORT}

  Tap a demo login on the sign-in screen, or use the password ${DEMO_PASSWORD}:

${logins.join("\n")}
`);
}

await explainSetupErrors(async () => {
  requireFfmpeg();
  await ensureDatabase(DEV_DATABASE_URL);
  const inbox = await startInbox();
  await serveInboxPage(inbox, INBOX_PORT);
  const backend = await launchDevApi(
    readSettings({
      DATABASE_URL: DEV_DATABASE_URL,
      HOST: "0.0.0.0",
      PORT: String(API_PORT),
      PUBLIC_URL: process.env.PUBLIC_URL ?? `http://localhost:${API_PORT}`,
      APP_URL: `http://localhost:${APP_PORT}`,
      AUTH_SECRET: "a-secret-for-development-only-0123456789",
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: "Rollaway <hello@demo.rollaway.test>",
      MEDIA_DIR: join(import.meta.dirname, "../.data/media"),
      LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
    }),
  );
  await ensureDemo(backend.context, `http://127.0.0.1:${API_PORT}`);

  const expo = spawn(process.execPath, [EXPO_CLI, "start", "--port", String(APP_PORT)], {
    cwd: join(import.meta.dirname, "app"),
    env: EXPO_ENV,
    stdio: ["ignore", "inherit", "inherit"],
  });
  printAddresses();

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM"), once(expo, "exit")]);
  expo.kill();
  await backend.stop();
  process.exit(expo.exitCode ?? 0);
});
