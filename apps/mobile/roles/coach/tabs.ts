import type { Tab } from "../../components/navigation/TabBar";
import { athletesTab, homeTab, messagesTab, sessionsTab, videosTab } from "../shared/tabs";
import { CoachHome } from "./screens/CoachHome";

export const coachTabs: Tab[] = [homeTab(CoachHome), sessionsTab, athletesTab, videosTab, messagesTab];
