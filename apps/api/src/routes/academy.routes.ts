import { createAcademy, getAcademy, updateAcademy } from "../services/academy.service";
import type { Router } from "./router";

export function academyRoutes({ on, write }: Router): void {
  on("createAcademy", async (context, { body, keyHash }) => {
    const { userId } = context.caller;
    return { item: await createAcademy(context, userId, body, keyHash(userId)) };
  });
  on("listTimezones", async () => ({ items: Intl.supportedValuesOf("timeZone") }));
  on("getAcademy", async (scope) => ({ item: await getAcademy(scope) }));
  write("updateAcademy", (tx, { body }) => updateAcademy(tx, body), getAcademy);
}
