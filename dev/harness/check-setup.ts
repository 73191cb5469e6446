import { queryServer } from "../database";
import { explainSetupErrors, requireFfmpeg } from "../prerequisites";
import { temporaryFolder } from "./temporary";

export default function checkSetup(): Promise<void> {
  return explainSetupErrors(async () => {
    // Made here so that every test worker shares it, and it goes when the run ends.
    temporaryFolder();
    requireFfmpeg();
    await queryServer("select");
  });
}
