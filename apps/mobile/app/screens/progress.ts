import { ROLES } from "@rollaway/contracts";
import type { ProgressRoutes } from "../../lib/routes/progress";
import { AthleteProfile, AthleteSessions } from "../../roles/shared/screens/AthleteProfile";
import { SkillProgress } from "../../roles/shared/screens/SkillProgress";
import type { ScreenEntries } from "./screenEntry";

export const progressScreens: ScreenEntries<ProgressRoutes> = {
  Athlete: { component: AthleteProfile, path: "app/athletes/:athleteId", for: ROLES },
  AthleteSessions: { component: AthleteSessions, path: "app/athletes/:athleteId/sessions", for: ROLES },
  SkillProgress: { component: SkillProgress, path: "app/athletes/:athleteId/skills/:skillId", for: ROLES },
};
