import type { Role } from "@rollaway/contracts";

export type TabName = "Home" | "Sessions" | "Athletes" | "Academy" | "Progress" | "Videos" | "Messages";

export type CoreRoutes = {
  Tabs: { screen: TabName } | undefined;
  SignIn: undefined;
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
};
