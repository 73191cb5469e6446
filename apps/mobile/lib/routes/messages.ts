export type MessageRoutes = {
  Thread: { threadId: string };
  NewThread: { athleteId?: string } | undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  ReportedContent: undefined;
};
