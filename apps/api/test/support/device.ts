import { onTestFinished } from "vitest";
import { openDevice } from "../../../../dev/harness/device";

/** Opens a device that is signed in as `person`, and stops it when the current test finishes. */
export async function openSignedInDevice(server, person, deviceOptions?) {
  const device = await openDevice(server.url, deviceOptions);
  onTestFinished(device.stop);
  return device.signIn(person);
}
