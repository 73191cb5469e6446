import { ADMINS, MESSAGING_ROLES, ROLES } from "@rollaway/contracts";
import type { MessageRoutes } from "../../lib/routes/messages";
import { ReportedContent } from "../../roles/admin/screens/ReportedContent";
import { Conversation } from "../../roles/shared/screens/Conversation";
import { Inbox } from "../../roles/shared/screens/Inbox";
import { NewThread } from "../../roles/shared/screens/NewThread";
import { NotificationSettings } from "../../roles/shared/screens/NotificationSettings";
import type { ScreenEntries } from "./screenEntry";

export const messageScreens: ScreenEntries<MessageRoutes> = {
  Thread: { component: Conversation, path: "app/messages/:athleteId/:withId", for: MESSAGING_ROLES },
  NewThread: { component: NewThread, path: "app/new-message/:athleteId?", for: MESSAGING_ROLES },
  Inbox: { component: Inbox, path: "app/inbox", for: ROLES },
  NotificationSettings: { component: NotificationSettings, path: "app/notifications", for: ROLES },
  ReportedContent: { component: ReportedContent, path: "app/reported", for: ADMINS },
};
