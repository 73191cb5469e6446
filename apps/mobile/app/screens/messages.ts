import type { MessageRoutes } from "../../lib/routes/messages";
import type { ScreenEntries } from "./screenEntry";

export const messageScreens = {} as ScreenEntries<MessageRoutes>;
