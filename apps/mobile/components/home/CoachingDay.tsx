import type { ReactElement } from "react";
import { AwaitingFeedback } from "../feedback/AwaitingFeedback";
import { OverdueFeedback } from "../feedback/OverdueFeedback";
import { PlanAgain } from "./PlanAgain";
import { TodaysSessions } from "./TodaysSessions";

/** A coach's Home. Admins get it too, since most owners coach. */
export function CoachingDay(): ReactElement {
  return (
    <>
      <TodaysSessions />
      <AwaitingFeedback />
      <PlanAgain />
      <OverdueFeedback />
    </>
  );
}
