import { ADMINS, EXPORTERS } from "@rollaway/contracts";
import type { TransferRoutes } from "../../lib/routes/transfer";
import { Import } from "../../roles/admin/screens/Import";
import { StarterCurricula } from "../../roles/admin/screens/StarterCurricula";
import { Export } from "../../roles/shared/screens/Export";
import type { ScreenEntries } from "./screenEntry";

export const transferScreens: ScreenEntries<TransferRoutes> = {
  Import: { component: Import, path: "app/import/:kind?", for: ADMINS },
  Export: { component: Export, path: "app/export", for: EXPORTERS },
  StarterCurricula: { component: StarterCurricula, path: "app/curriculum/starters", for: ADMINS },
};
