import { type Day, daysEnding, isWithin, ROLLING_DAYS } from "./calendar";
import { groupBy } from "./group-by";
import {
  isBegun,
  levelCompletion,
  type MasteryState,
  type StateDistance,
  stateDistance,
  type Threshold,
} from "./mastery";
import type { Outcomes } from "./outcomes";
import type { Counts } from "./rates";
import { type BeforeAndAfter, beforeAndAfter, type SkillCounts } from "./trends";

const LAPSED_AFTER_DAYS = 21;
/** Of the landings that mastery takes: 6, where it takes 8. */
const CLOSE_SHARE = 0.75;
const STALLED_FROM_SESSIONS = 3;
const STALLED_UNDER_POINTS = 5;

interface TaughtSkill extends Threshold {
  id: string;
  archived: boolean;
}

/** A discipline's levels, and their unarchived skills, in teaching order. */
export interface Pathway {
  levels: readonly { skills: readonly TaughtSkill[] }[];
}

interface Standing {
  state: MasteryState;
  recent: Outcomes;
  lastTriedOn: Day | null;
}

interface Learner {
  id: string;
  standingIn(skillId: string): Standing | undefined;
  tallies: readonly SkillCounts[];
}

export type Reason =
  | ({ kind: "close" } & StateDistance)
  | ({ kind: "stalled" } & BeforeAndAfter)
  | ({ kind: "lapsed"; lastTriedOn: Day } & Counts)
  | { kind: "next"; mastered: number; total: number };

type Case = Reason & { athleteId: string; skillId: string };

/** One skill and one kind of reason, with each athlete that it holds for, the strongest case first. */
export type SkillIdea = [Case, ...Case[]];

function hasBegun(learner: Learner, level: Pathway["levels"][number]): boolean {
  return level.skills.some((skill) => isBegun(learner.standingIn(skill.id)));
}

function reasonsToReturn(today: Day): (learner: Learner, skill: TaughtSkill) => Reason | null {
  const lately = daysEnding(today, LAPSED_AFTER_DAYS);
  const longTerm = daysEnding(today, ROLLING_DAYS);
  return (learner, skill) => {
    const { state, recent = "", lastTriedOn } = learner.standingIn(skill.id) ?? {};
    if (!lastTriedOn || state === "mastered") return null;
    const distance = stateDistance("mastered", recent, skill);
    const { attempts, landings, needed } = distance;
    if (lastTriedOn < lately.from) return { kind: "lapsed", lastTriedOn, attempts, landings };
    if (landings >= needed * CLOSE_SHARE) return { kind: "close", ...distance };
    const sessions = learner.tallies.filter(
      (tally) => tally.skillId === skill.id && tally.attempts > 0 && isWithin(tally.day, longTerm),
    );
    const halves = sessions.length >= STALLED_FROM_SESSIONS ? beforeAndAfter(sessions) : null;
    return halves && halves.difference < STALLED_UNDER_POINTS ? { kind: "stalled", ...halves } : null;
  };
}

/** The first untried skill of the highest level that the athlete has begun, or of the next once that is complete. */
function nextInLevel(learner: Learner, { levels }: Pathway): Case | null {
  const reached = levels.map((level) => hasBegun(learner, level)).lastIndexOf(true);
  for (const { skills } of levels.slice(Math.max(0, reached))) {
    const { mastered, total } = levelCompletion(skills, (skillId) => learner.standingIn(skillId)?.state);
    if (mastered === total) continue;
    const untried = skills.find((skill) => !isBegun(learner.standingIn(skill.id)));
    return untried ? { kind: "next", athleteId: learner.id, skillId: untried.id, mastered, total } : null;
  }
  return null;
}

function casesFor(learners: readonly Learner[], pathways: readonly Pathway[], today: Day): Case[] {
  const reasonToReturn = reasonsToReturn(today);
  const followed = learners.map((learner) => ({
    learner,
    own: pathways.filter(({ levels }) => levels.some((level) => hasBegun(learner, level))),
  }));
  // A newcomer starts in the disciplines that the others train, or in any if all are new.
  const shared = [...new Set(followed.flatMap(({ own }) => own))];
  const forNewcomers = shared.length > 0 ? shared : pathways;
  return followed.flatMap(({ learner, own }) =>
    (own.length > 0 ? own : forNewcomers).flatMap((pathway) =>
      pathway.levels
        .flatMap((level) => level.skills)
        .flatMap((skill): Case | [] => {
          const reason = reasonToReturn(learner, skill);
          return reason ? { ...reason, athleteId: learner.id, skillId: skill.id } : [];
        })
        .concat(nextInLevel(learner, pathway) ?? []),
    ),
  );
}

/** Comparable within one kind. */
function strengthOf(reason: Reason): number {
  if (reason.kind === "close") return reason.landings / reason.needed;
  if (reason.kind === "stalled") return reason.before.attempts + reason.after.attempts;
  return reason.kind === "lapsed" ? Date.parse(reason.lastTriedOn) : 0;
}

/** Skills worth a place in these athletes' next session, by reason, best first. A skill stands under its commonest one. */
export function skillIdeas(
  learners: readonly Learner[],
  pathways: readonly Pathway[],
  today: Day,
): Record<Reason["kind"], SkillIdea[]> {
  const ideas: ReturnType<typeof skillIdeas> = { close: [], stalled: [], lapsed: [], next: [] };
  const kinds = Object.keys(ideas);
  const cases = casesFor(learners, pathways, today).sort(
    (a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind) || strengthOf(b) - strengthOf(a),
  );
  const gathered = groupBy(cases, ({ kind, skillId }) => kind + skillId);
  const offered = new Set<string>();
  for (const idea of [...gathered.values()].sort((a, b) => b.length - a.length)) {
    const [{ kind, skillId }] = idea;
    if (!offered.has(skillId)) ideas[kind].push(idea);
    offered.add(skillId);
  }
  return ideas;
}
