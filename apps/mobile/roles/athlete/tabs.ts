import type { Tab } from "../../components/navigation/TabBar";
import { FamilyHome } from "../shared/screens/FamilyHome";
import { homeTab, progressTab, sessionsTab, videosTab } from "../shared/tabs";

export const athleteTabs: Tab[] = [homeTab(FamilyHome), progressTab, sessionsTab, videosTab];
