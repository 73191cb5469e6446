import { queryServer } from "../database";
import { explainSetupErrors, requireFfmpeg } from "../prerequisites";

export default function checkSetup(): Promise<void> {
  return explainSetupErrors(async () => {
    requireFfmpeg();
    await queryServer("select");
  });
}
