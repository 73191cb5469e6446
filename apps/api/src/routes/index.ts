import { academyRoutes } from "./academy.routes";
import { authRoutes } from "./auth.routes";
import { competitionRoutes } from "./competition.routes";
import { curriculumRoutes } from "./curriculum.routes";
import { dashboardRoutes } from "./dashboard.routes";
import { erasureRoutes } from "./erasure.routes";
import { exportRoutes } from "./export.routes";
import { feedbackRoutes } from "./feedback.routes";
import { healthRoutes } from "./health.routes";
import { historyRoutes } from "./history.routes";
import { importRoutes } from "./import.routes";
import { masteryRoutes } from "./mastery.routes";
import { memberRoutes } from "./member.routes";
import { messageRoutes } from "./message.routes";
import { moderationRoutes } from "./moderation.routes";
import { noticeRoutes } from "./notice.routes";
import { reportRoutes } from "./report.routes";
import type { Router } from "./router";
import { sessionRoutes } from "./session.routes";
import { syncRoutes } from "./sync.routes";
import { videoRoutes } from "./video.routes";

export const routeGroups: ((router: Router) => void)[] = [
  academyRoutes,
  authRoutes,
  competitionRoutes,
  curriculumRoutes,
  dashboardRoutes,
  erasureRoutes,
  exportRoutes,
  feedbackRoutes,
  healthRoutes,
  historyRoutes,
  importRoutes,
  masteryRoutes,
  memberRoutes,
  messageRoutes,
  moderationRoutes,
  noticeRoutes,
  reportRoutes,
  sessionRoutes,
  syncRoutes,
  videoRoutes,
];
