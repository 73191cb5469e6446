import type { ReactElement } from "react";
import { CoachingDay } from "../../../components/home/CoachingDay";
import { HomeScreen } from "../../../components/home/HomeScreen";
import { useSetupStep } from "../../../components/home/useSetupStep";

export function AdminHome(): ReactElement {
  return <HomeScreen>{useSetupStep() ?? <CoachingDay />}</HomeScreen>;
}
