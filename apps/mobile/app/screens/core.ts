import { ADMINS, ROLES, STAFF } from "@rollaway/contracts";
import type { CoreRoutes } from "../../lib/routes/core";
import { AddMember } from "../../roles/admin/screens/AddMember";
import { MemberDetail } from "../../roles/admin/screens/MemberDetail";
import { Members } from "../../roles/admin/screens/Members";
import { SkillForm } from "../../roles/admin/screens/SkillForm";
import { Finish } from "../../roles/coach/screens/Finish";
import { Logger } from "../../roles/coach/screens/Logger";
import { Planner } from "../../roles/coach/screens/Planner";
import { AthleteForm } from "../../roles/shared/screens/AthleteForm";
import { AcceptInvite } from "../../roles/shared/screens/auth/AcceptInvite";
import { CreateAcademy } from "../../roles/shared/screens/auth/CreateAcademy";
import { FirstSync } from "../../roles/shared/screens/auth/FirstSync";
import { ForgotPassword } from "../../roles/shared/screens/auth/ForgotPassword";
import { SignIn } from "../../roles/shared/screens/auth/SignIn";
import { SignUp } from "../../roles/shared/screens/auth/SignUp";
import { Curriculum } from "../../roles/shared/screens/Curriculum";
import { SessionDetail } from "../../roles/shared/screens/SessionDetail";
import { SyncStatus } from "../../roles/shared/screens/SyncStatus";
import { RoleTabs } from "../RoleTabs";
import { type ScreenEntries, SIGNED_IN } from "./screenEntry";

// Each audience starts on the first screen that is for them.
export const coreScreens: ScreenEntries<CoreRoutes> = {
  Tabs: { component: RoleTabs, path: "app", for: ROLES },
  FirstSync: { component: FirstSync, path: "app/opening", for: ["waiting"] },
  CreateAcademy: { component: CreateAcademy, path: "app/new-academy", for: ["newcomer"] },
  SignIn: { component: SignIn, path: "app/sign-in", for: ["visitor", "expired"] },
  SignUp: { component: SignUp, path: "app/sign-up", for: ["visitor"] },
  ForgotPassword: { component: ForgotPassword, path: "app/forgot-password", for: ["visitor", "expired"] },
  AcceptInvite: { component: AcceptInvite, path: "invite/:token?", for: ["visitor", ...SIGNED_IN] },
  SyncStatus: { component: SyncStatus, path: "app/sync", for: SIGNED_IN },
  Curriculum: { component: Curriculum, path: "app/curriculum", for: ROLES },
  SkillForm: { component: SkillForm, path: "app/curriculum/skill/:skillId?", for: ADMINS },
  Members: { component: Members, path: "app/members", for: ADMINS },
  AddMember: { component: AddMember, path: "app/add-member", for: ADMINS },
  Member: { component: MemberDetail, path: "app/members/:memberId", for: ADMINS },
  AthleteForm: { component: AthleteForm, path: "app/athletes/:athleteId/edit", for: ROLES },
  Session: { component: SessionDetail, path: "app/sessions/:sessionId", for: ROLES },
  Planner: { component: Planner, path: "app/plan/:sessionId?", for: STAFF },
  Logger: { component: Logger, path: "app/sessions/:sessionId/log", for: STAFF },
  Finish: { component: Finish, path: "app/sessions/:sessionId/finish", for: STAFF },
};
