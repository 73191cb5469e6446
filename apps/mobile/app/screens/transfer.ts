import type { TransferRoutes } from "../../lib/routes/transfer";
import type { ScreenEntries } from "./screenEntry";

export const transferScreens = {} as ScreenEntries<TransferRoutes>;
