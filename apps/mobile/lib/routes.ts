import type { RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ImportKind, Role, VideoFilter } from "@rollaway/contracts";
import type { DayRange } from "@rollaway/progress";

export type TabName = "Home" | "Sessions" | "Athletes" | "Academy" | "Progress" | "Videos" | "Messages";

/** The parameters of every screen in the root stack. They are serialized into URLs, so all are strings. */
export type Routes = {
  Tabs: { screen: TabName } | undefined;
  /** `next` is the path of a link that opens after the sign-in. */
  SignIn: { next?: string } | undefined;
  SignUp: undefined;
  ForgotPassword: undefined;
  AcceptInvite: { token?: string } | undefined;
  CreateAcademy: undefined;
  FirstSync: undefined;
  SyncStatus: undefined;
  Curriculum: undefined;
  SkillForm: { skillId?: string; levelId?: string } | undefined;
  Members: undefined;
  AddMember: { role?: Role; athleteId?: string } | undefined;
  Member: { memberId: string };
  AthleteForm: { athleteId: string };
  Session: { sessionId: string };
  Planner: { sessionId?: string; copyOf?: string } | undefined;
  Logger: { sessionId: string };
  Finish: { sessionId: string };

  Athlete: { athleteId: string };
  AthleteSessions: { athleteId: string };
  SkillProgress: { athleteId: string; skillId: string; sessionId?: string };

  Record: VideoFilter | undefined;
  VideoLibrary: VideoFilter | undefined;

  Review: { videoId: string };
  Watch: { videoId: string; feedbackId?: string };
  Compare: { athleteId: string; skillId: string };

  Competitions: undefined;
  Competition: { competitionId: string };
  CompetitionForm: { competitionId?: string } | undefined;
  EntryForm: { competitionId: string; athleteId: string };
  Dashboard: (Partial<DayRange> & { disciplineId?: string }) | undefined;
  TermReport: (Partial<DayRange> & { athleteId?: string; group?: string }) | undefined;
  AcademySettings: undefined;

  /** `withId` is the coach or parent at the other end. */
  Thread: { athleteId: string; withId: string };
  NewThread: { athleteId?: string } | undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  ReportedContent: undefined;

  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
  StarterCurricula: undefined;

  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  DeleteAcademy: undefined;
};

export type Navigation = NativeStackNavigationProp<Routes>;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}
