import type { CompetitionRoutes } from "../../lib/routes/competitions";
import type { ScreenEntries } from "./screenEntry";

export const competitionScreens = {} as ScreenEntries<CompetitionRoutes>;
