import type { NoticeKind } from "@rollaway/contracts";
import type { SoftTone } from "../../theme/tones";
import type { IconName } from "../ui/Icon";

export const NOTICE_ICONS: Record<NoticeKind, { icon: IconName; tone: SoftTone }> = {
  feedback: { icon: "videocam", tone: "info" },
  message: { icon: "chatbubble-ellipses", tone: "accent" },
  result: { icon: "stats-chart", tone: "info" },
  mastery: { icon: "ribbon", tone: "accent" },
  cancellation: { icon: "calendar-clear", tone: "warning" },
};
