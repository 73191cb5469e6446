import type { ComponentType } from "react";
import type { Tab } from "../../components/navigation/TabBar";
import { selectMessagesBadge, selectSessionsBadge } from "../../store/chat/badges";
import { selectVideosBadge } from "../../store/feedback/badge";
import { Athletes } from "./screens/Athletes";
import { Messages } from "./screens/Messages";
import { Progress } from "./screens/Progress";
import { Sessions } from "./screens/Sessions";
import { Videos } from "./screens/Videos";

export function homeTab(component: ComponentType): Tab {
  return { name: "Home", icon: "home-outline", activeIcon: "home", component };
}

export const sessionsTab: Tab = {
  name: "Sessions",
  icon: "calendar-outline",
  activeIcon: "calendar",
  component: Sessions,
  selectBadge: selectSessionsBadge,
};
export const athletesTab: Tab = { name: "Athletes", icon: "people-outline", activeIcon: "people", component: Athletes };
export const progressTab: Tab = {
  name: "Progress",
  icon: "stats-chart-outline",
  activeIcon: "stats-chart",
  component: Progress,
};
export const videosTab: Tab = {
  name: "Videos",
  icon: "videocam-outline",
  activeIcon: "videocam",
  component: Videos,
  selectBadge: selectVideosBadge,
};
export const messagesTab: Tab = {
  name: "Messages",
  icon: "chatbubble-ellipses-outline",
  activeIcon: "chatbubble-ellipses",
  component: Messages,
  selectBadge: selectMessagesBadge,
};
