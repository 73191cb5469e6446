import { fieldError, type Session } from "@rollaway/contracts";
import { timeOf } from "@rollaway/progress";
import type { ReactElement } from "react";
import { useSetupStep } from "../../../components/home/useSetupStep";
import { Screen } from "../../../components/navigation/Screen";
import { PlanForm } from "../../../components/sessions/PlanForm";
import { Loaded } from "../../../components/ui/States";
import { useCalendar } from "../../../hooks/useCalendar";
import { useMe } from "../../../hooks/useMe";
import { useAthletes } from "../../../hooks/useMembers";
import { useNames } from "../../../hooks/useNames";
import { useBack, useNav } from "../../../hooks/useNav";
import { useRows, useTables } from "../../../hooks/useRows";
import { useServices } from "../../../hooks/useServices";
import { useSessionResults } from "../../../hooks/useSessionResults";
import { useAppDispatch } from "../../../hooks/useStore";
import type { ScreenProps } from "../../../lib/routes";
import { blankPlan, changesOf, type Plan, planAgain, planOf, sessionsOf } from "../../../lib/sessionPlan";
import { sessionTallies } from "../../../store/queries";
import { enqueue } from "../../../store/queue";
import { OpenSession } from "../OpenSession";

function NewPlan({ plan }: { plan: Plan }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNav();
  const { timezone } = useCalendar();
  const save = (entered: Plan): void => {
    const [sessionId = ""] = sessionsOf(entered, timezone).map((body) => dispatch(enqueue("createSession", { body })));
    navigation.replace("Session", { sessionId });
  };
  return <PlanForm isNew plan={plan} onSave={save} />;
}

function CopiedPlan({ sessionId }: { sessionId: string }): ReactElement {
  const me = useMe();
  const { today, timezone } = useCalendar();
  const original = useSessionResults(sessionId);
  const current = [...useAthletes(), ...useRows("skills").filter((skill) => !skill.archived)];
  if (!original.data) {
    return (
      <Screen title="Plan a session">
        <Loaded remote={original} shapes={["card", "card"]}>
          {() => null}
        </Loaded>
      </Screen>
    );
  }
  const plan = planAgain(planOf(original.data, timezone), today, (id) => current.some((row) => row.id === id));
  return <NewPlan plan={{ ...plan, coachId: me.id }} />;
}

function EditedPlan({ session }: { session: Session }): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useBack();
  const tables = useTables();
  const names = useNames();
  const { timezone } = useCalendar();
  const save = (entered: Plan, opened: Plan): void => {
    const body = changesOf(opened, entered, timezone);
    const logged = sessionTallies(tables, session).find(
      (tally) => tally.attempts > 0 && body.removeAthleteIds?.includes(tally.athleteId),
    );
    if (logged)
      throw fieldError(
        "conflict",
        "athleteIds",
        `${names.member(logged.athleteId)} has attempts in this session, so must stay in it.`,
      );
    dispatch(enqueue("updateSession", { params: session, body }));
    goBack();
  };
  return <PlanForm isNew={false} plan={planOf(session, timezone)} onSave={save} />;
}

export function Planner({ route }: ScreenProps<"Planner">): ReactElement {
  const me = useMe();
  const { clock } = useServices();
  const { today, timezone } = useCalendar();
  const hasSkills = useRows("skills").length > 0;
  const setupStep = useSetupStep();
  const { sessionId, copyOf } = route.params ?? {};
  if (sessionId) return <OpenSession sessionId={sessionId} screen={EditedPlan} />;
  if (!hasSkills) return <Screen title="Plan a session">{setupStep}</Screen>;
  return copyOf ? (
    <CopiedPlan sessionId={copyOf} />
  ) : (
    <NewPlan plan={blankPlan(me.id, today, timeOf(clock.now(), timezone))} />
  );
}
