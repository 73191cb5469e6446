import type { Tab } from "../../components/navigation/TabBar";
import { athletesTab, homeTab, messagesTab, sessionsTab } from "../shared/tabs";
import { AcademyHub } from "./screens/AcademyHub";
import { AdminHome } from "./screens/AdminHome";

const academyTab: Tab = { name: "Academy", icon: "grid-outline", activeIcon: "grid", component: AcademyHub };

export const adminTabs: Tab[] = [homeTab(AdminHome), sessionsTab, athletesTab, academyTab, messagesTab];
