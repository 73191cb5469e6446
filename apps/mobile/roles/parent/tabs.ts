import type { Tab } from "../../components/navigation/TabBar";
import { FamilyHome } from "../shared/screens/FamilyHome";
import { homeTab, messagesTab, progressTab, sessionsTab, videosTab } from "../shared/tabs";

export const parentTabs: Tab[] = [homeTab(FamilyHome), progressTab, sessionsTab, videosTab, messagesTab];
