import { ROLES, STAFF } from "@rollaway/contracts";
import type { FeedbackRoutes } from "../../lib/routes/feedback";
import { Review } from "../../roles/coach/screens/Review";
import { Compare } from "../../roles/shared/screens/Compare";
import { Watch } from "../../roles/shared/screens/Watch";
import type { ScreenEntries } from "./screenEntry";

export const feedbackScreens: ScreenEntries<FeedbackRoutes> = {
  Review: { component: Review, path: "app/clips/:videoId/review", for: STAFF },
  Watch: { component: Watch, path: "app/clips/:videoId/watch", for: ROLES },
  Compare: { component: Compare, path: "app/athletes/:athleteId/skills/:skillId/compare", for: ROLES },
};
