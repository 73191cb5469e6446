import { byTapOrder, type Session } from "@rollaway/contracts";
import { useState } from "react";
import { shallowEqual, useStore } from "react-redux";
import { useRows } from "../../hooks/useRows";
import { useAppSelector } from "../../hooks/useStore";
import { unique } from "../../lib/lists";
import { filterBlockSkills } from "../../lib/sessionPlan";
import type { RootState } from "../../store";
import { lastAttempt, sessionTallies } from "../../store/queries";
import { selectTables } from "../../store/selectors";

/** A block of the plan, or the skills that were added on the day. */
export interface Stage {
  title: string;
  skillIds: string[];
  targetAttempts?: number;
  notes?: string;
}

export interface Stages {
  stage?: Stage;
  skillId?: string;
  /** Shows a skill, whether or not it was planned. */
  showSkill(skillId: string): void;
  previous?(): void;
  next?(): void;
}

function lastLoggedSkill(state: RootState, session: Session): string | undefined {
  const latest = session.roster.flatMap(
    ({ athleteId }) => lastAttempt(selectTables(state), { sessionId: session.id, athleteId }) ?? [],
  );
  return latest.sort(byTapOrder).at(-1)?.skillId;
}

/** Where the coach is in the session. It opens where the last attempt was logged, so a restart loses no place. */
export function useStages(session: Session): Stages {
  const store = useStore<RootState>();
  const [chosen, choose] = useState(() => ({ index: 0, skillId: lastLoggedSkill(store.getState(), session) }));
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const isUnplanned = (skillId: string): boolean => !session.blocks.some((block) => block.skillIds.includes(skillId));
  const loggedIds = useAppSelector(
    (state) =>
      unique(sessionTallies(selectTables(state), session).map((tally) => tally.skillId))
        .filter(isUnplanned)
        .sort(),
    shallowEqual,
  );

  const skills = useRows("skills");
  const blocks = filterBlockSkills(session.blocks, (skillId) => skills.some((skill) => skill.id === skillId));
  const stages: Stage[] = blocks.map((block, index) => ({
    ...block,
    title: `Block ${index + 1} of ${blocks.length}`,
  }));
  const extraIds = unique([...addedIds, ...loggedIds]).filter(isUnplanned);
  if (extraIds.length > 0) stages.push({ title: "Extra skills", skillIds: extraIds });

  const holdsChosen = (stage: Stage | undefined): boolean => stage?.skillIds.includes(chosen.skillId ?? "") ?? false;
  const index = holdsChosen(stages[chosen.index]) ? chosen.index : Math.max(0, stages.findIndex(holdsChosen));
  const stage = stages[index];
  const stepTo = (target: number): (() => void) | undefined =>
    stages[target] && (() => choose({ index: target, skillId: stages[target]?.skillIds[0] }));

  return {
    stage,
    skillId: holdsChosen(stage) ? chosen.skillId : stage?.skillIds[0],
    showSkill(skillId) {
      setAddedIds(unique([...extraIds, skillId]));
      choose({ index, skillId });
    },
    previous: stepTo(index - 1),
    next: stepTo(index + 1),
  };
}
