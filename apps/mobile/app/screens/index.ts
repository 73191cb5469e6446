import type { Routes } from "../../lib/routes";
import { competitionScreens } from "./competitions";
import { coreScreens } from "./core";
import { feedbackScreens } from "./feedback";
import { messageScreens } from "./messages";
import { progressScreens } from "./progress";
import type { ScreenEntries, ScreenEntry } from "./screenEntry";
import { settingsScreens } from "./settings";
import { transferScreens } from "./transfer";
import { videoScreens } from "./video";

const entries: ScreenEntries<Routes> = {
  ...coreScreens,
  ...competitionScreens,
  ...feedbackScreens,
  ...messageScreens,
  ...progressScreens,
  ...settingsScreens,
  ...transferScreens,
  ...videoScreens,
};

export const screens = Object.entries(entries) as [keyof Routes, ScreenEntry<keyof Routes>][];
