import { once } from "node:events";
import { ROLES } from "@rollaway/contracts";
import { ensureDemo, logInToDemo } from "../demo";
import { startBackend } from "./backend";
import { listScreenLinks, type ScreenLink } from "./screen-links";

// Child process for Jest, which cannot load the server. Serves the demo academy until the parent disconnects.

const disconnected = once(process, "disconnect");
const backend = await startBackend();
try {
  await ensureDemo(backend.context, backend.url);
  const linksByRole: Record<string, ScreenLink[]> = {};
  for (const role of ROLES) {
    linksByRole[role] = await listScreenLinks(backend.url, await logInToDemo(backend.url, role), role);
  }
  process.send?.({ url: backend.url, linksByRole });
  await disconnected;
} finally {
  await backend.stop();
}
