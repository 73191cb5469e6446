import { academyEndpoints } from "./areas/academy";
import { attemptEndpoints } from "./areas/attempts";
import { authEndpoints } from "./areas/auth";
import { competitionEndpoints } from "./areas/competitions";
import { curriculumEndpoints } from "./areas/curriculum";
import { dashboardEndpoints } from "./areas/dashboard";
import { erasureEndpoints } from "./areas/erasure";
import { exportEndpoints } from "./areas/exports";
import { feedbackEndpoints } from "./areas/feedback";
import { healthEndpoints } from "./areas/health";
import { historyEndpoints } from "./areas/history";
import { importEndpoints } from "./areas/imports";
import { masteryEndpoints } from "./areas/mastery";
import { memberEndpoints } from "./areas/members";
import { messageEndpoints } from "./areas/messages";
import { moderationEndpoints } from "./areas/moderation";
import { noticeEndpoints } from "./areas/notices";
import { reportEndpoints } from "./areas/reports";
import { resultEndpoints } from "./areas/results";
import { sessionEndpoints } from "./areas/sessions";
import { videoEndpoints } from "./areas/videos";
import type { EndpointInput, EndpointReply, EndpointSentReply } from "./endpoint";
import { syncEndpoints } from "./sync";

/** Every call of the API by name. Phones store these names in their queues, so a rename needs a queue migration. */
export const endpoints = {
  ...academyEndpoints,
  ...attemptEndpoints,
  ...authEndpoints,
  ...competitionEndpoints,
  ...curriculumEndpoints,
  ...dashboardEndpoints,
  ...erasureEndpoints,
  ...exportEndpoints,
  ...feedbackEndpoints,
  ...healthEndpoints,
  ...historyEndpoints,
  ...importEndpoints,
  ...masteryEndpoints,
  ...memberEndpoints,
  ...messageEndpoints,
  ...moderationEndpoints,
  ...noticeEndpoints,
  ...reportEndpoints,
  ...resultEndpoints,
  ...sessionEndpoints,
  ...videoEndpoints,
  ...syncEndpoints,
};

export type CallName = keyof typeof endpoints;
export type CallInput<Name extends CallName> = EndpointInput<(typeof endpoints)[Name]>;
export type CallReply<Name extends CallName> = EndpointReply<(typeof endpoints)[Name]>;
export type SentReply<Name extends CallName> = EndpointSentReply<(typeof endpoints)[Name]>;
