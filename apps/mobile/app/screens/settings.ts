import { ADMINS, ROLES } from "@rollaway/contracts";
import type { SettingsRoutes } from "../../lib/routes/settings";
import { DeleteAcademy } from "../../roles/admin/screens/DeleteAcademy";
import { Settings } from "../../roles/shared/screens/Settings";
import { ChangePassword } from "../../roles/shared/screens/settings/ChangePassword";
import { DeleteAccount } from "../../roles/shared/screens/settings/DeleteAccount";
import { Privacy } from "../../roles/shared/screens/settings/Privacy";
import { Profile } from "../../roles/shared/screens/settings/Profile";
import { type ScreenEntries, SIGNED_IN } from "./screenEntry";

export const settingsScreens: ScreenEntries<SettingsRoutes> = {
  Settings: { component: Settings, path: "app/settings", for: SIGNED_IN },
  Profile: { component: Profile, path: "app/settings/profile", for: ROLES },
  ChangePassword: { component: ChangePassword, path: "app/settings/password", for: SIGNED_IN },
  Privacy: { component: Privacy, path: "app/privacy", for: ["visitor", ...SIGNED_IN] },
  DeleteAccount: { component: DeleteAccount, path: "app/settings/delete-account", for: SIGNED_IN },
  DeleteAcademy: { component: DeleteAcademy, path: "app/settings/delete-academy", for: ADMINS },
};
