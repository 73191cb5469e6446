import type { FeedbackRoutes } from "../../lib/routes/feedback";
import type { ScreenEntries } from "./screenEntry";

export const feedbackScreens = {} as ScreenEntries<FeedbackRoutes>;
