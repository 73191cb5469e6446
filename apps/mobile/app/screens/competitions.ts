import { ADMINS, ROLES, STAFF } from "@rollaway/contracts";
import type { CompetitionRoutes } from "../../lib/routes/competitions";
import { AcademySettings } from "../../roles/admin/screens/AcademySettings";
import { ProgramDashboard } from "../../roles/admin/screens/ProgramDashboard";
import { CompetitionForm } from "../../roles/coach/screens/CompetitionForm";
import { EntryForm } from "../../roles/coach/screens/EntryForm";
import { CompetitionDetail } from "../../roles/shared/screens/CompetitionDetail";
import { Competitions } from "../../roles/shared/screens/Competitions";
import { TermReport } from "../../roles/shared/screens/TermReport";
import type { ScreenEntries } from "./screenEntry";

export const competitionScreens: ScreenEntries<CompetitionRoutes> = {
  Competitions: { component: Competitions, path: "app/competitions", for: ROLES },
  Competition: { component: CompetitionDetail, path: "app/competitions/:competitionId", for: ROLES },
  CompetitionForm: { component: CompetitionForm, path: "app/edit-competition/:competitionId?", for: STAFF },
  EntryForm: { component: EntryForm, path: "app/competitions/:competitionId/entries/:athleteId", for: STAFF },
  Dashboard: { component: ProgramDashboard, path: "app/dashboard", for: ADMINS },
  TermReport: { component: TermReport, path: "app/term-report/:athleteId?", for: ROLES },
  AcademySettings: { component: AcademySettings, path: "app/academy-settings", for: ADMINS },
};
