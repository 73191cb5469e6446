import type { ReactNode } from "react";
import type { Routes, ScreenProps } from "../lib/routes";
import { AcademySettings } from "../roles/admin/screens/AcademySettings";
import { AddMember } from "../roles/admin/screens/AddMember";
import { DeleteAcademy } from "../roles/admin/screens/DeleteAcademy";
import { Import } from "../roles/admin/screens/Import";
import { MemberDetail } from "../roles/admin/screens/MemberDetail";
import { Members } from "../roles/admin/screens/Members";
import { ProgramDashboard } from "../roles/admin/screens/ProgramDashboard";
import { ReportedContent } from "../roles/admin/screens/ReportedContent";
import { SkillForm } from "../roles/admin/screens/SkillForm";
import { StarterCurricula } from "../roles/admin/screens/StarterCurricula";
import { CompetitionForm } from "../roles/coach/screens/CompetitionForm";
import { EntryForm } from "../roles/coach/screens/EntryForm";
import { Finish } from "../roles/coach/screens/Finish";
import { Logger } from "../roles/coach/screens/Logger";
import { Planner } from "../roles/coach/screens/Planner";
import { RecordClip } from "../roles/coach/screens/RecordClip";
import { Review } from "../roles/coach/screens/Review";
import { AthleteForm } from "../roles/shared/screens/AthleteForm";
import { AthleteProfile, AthleteSessions } from "../roles/shared/screens/AthleteProfile";
import { AcceptInvite } from "../roles/shared/screens/auth/AcceptInvite";
import { CreateAcademy } from "../roles/shared/screens/auth/CreateAcademy";
import { FirstSync } from "../roles/shared/screens/auth/FirstSync";
import { ForgotPassword } from "../roles/shared/screens/auth/ForgotPassword";
import { SignIn } from "../roles/shared/screens/auth/SignIn";
import { SignUp } from "../roles/shared/screens/auth/SignUp";
import { Compare } from "../roles/shared/screens/Compare";
import { CompetitionDetail } from "../roles/shared/screens/CompetitionDetail";
import { Competitions } from "../roles/shared/screens/Competitions";
import { Conversation } from "../roles/shared/screens/Conversation";
import { Curriculum } from "../roles/shared/screens/Curriculum";
import { Export } from "../roles/shared/screens/Export";
import { Inbox } from "../roles/shared/screens/Inbox";
import { NewThread } from "../roles/shared/screens/NewThread";
import { NotificationSettings } from "../roles/shared/screens/NotificationSettings";
import { SessionDetail } from "../roles/shared/screens/SessionDetail";
import { Settings } from "../roles/shared/screens/Settings";
import { SkillProgress } from "../roles/shared/screens/SkillProgress";
import { SyncStatus } from "../roles/shared/screens/SyncStatus";
import { ChangePassword } from "../roles/shared/screens/settings/ChangePassword";
import { DeleteAccount } from "../roles/shared/screens/settings/DeleteAccount";
import { Privacy } from "../roles/shared/screens/settings/Privacy";
import { Profile } from "../roles/shared/screens/settings/Profile";
import { TermReport } from "../roles/shared/screens/TermReport";
import { VideoLibrary } from "../roles/shared/screens/Videos";
import { Watch } from "../roles/shared/screens/Watch";
import { RoleTabs } from "./RoleTabs";

export const SCREENS: { [Name in keyof Routes]: (props: ScreenProps<Name>) => ReactNode } = {
  Tabs: RoleTabs,
  FirstSync,
  CreateAcademy,
  SignIn,
  SignUp,
  ForgotPassword,
  AcceptInvite,
  SyncStatus,
  Curriculum,
  SkillForm,
  Members,
  AddMember,
  Member: MemberDetail,
  AthleteForm,
  Session: SessionDetail,
  Planner,
  Logger,
  Finish,

  Athlete: AthleteProfile,
  AthleteSessions,
  SkillProgress,

  Record: RecordClip,
  VideoLibrary,

  Review,
  Watch,
  Compare,

  Competitions,
  Competition: CompetitionDetail,
  CompetitionForm,
  EntryForm,
  Dashboard: ProgramDashboard,
  TermReport,
  AcademySettings,

  Thread: Conversation,
  NewThread,
  Inbox,
  NotificationSettings,
  ReportedContent,

  Import,
  Export,
  StarterCurricula,

  Settings,
  Profile,
  ChangePassword,
  Privacy,
  DeleteAccount,
  DeleteAcademy,
};
