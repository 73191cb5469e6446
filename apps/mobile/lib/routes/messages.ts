export type MessageRoutes = {
  /** `withId` is the coach or parent at the other end. */
  Thread: { athleteId: string; withId: string };
  NewThread: { athleteId?: string } | undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  ReportedContent: undefined;
};
