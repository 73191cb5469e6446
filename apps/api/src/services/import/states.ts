import {
  disciplineNameSchema,
  type ImportField,
  levelNameSchema,
  nameKey,
  skillFieldsSchema,
} from "@rollaway/contracts";
import { MASTERY_LABELS, MASTERY_STATES, type MasteryState } from "@rollaway/progress";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { saveRows } from "../../db/bulk";
import { isAnyId } from "../../db/client";
import { skillStatuses, stateChanges } from "../../db/schema/mastery";
import type { Scope, Write } from "../../lib/context";
import { fileUnder } from "../../lib/maps";
import { listPlacedSkills, type PlacedSkill } from "../placed-skills.service";
import type { AthleteSkill } from "../tally.service";
import {
  ATHLETE_HEADERS,
  ATHLETE_NAME,
  type AthleteMention,
  athleteFinder,
  NOT_ON_ROSTER,
  readMention,
} from "./athletes";
import { type Cells, keywords } from "./cells";
import { CURRICULUM_HEADERS } from "./curriculum";
import { looseKey } from "./identity";
import type { Importer, Save } from "./importer";
import { quoted, type Review, RowProblem } from "./review";

type SkillMention = Pick<PlacedSkill, "skill"> & Partial<Pick<PlacedSkill, "discipline" | "level">>;

interface StateRow extends AthleteMention, SkillMention {
  state?: MasteryState;
}

interface Change extends AthleteSkill {
  from: MasteryState;
  to: MasteryState;
  /** When the state that it replaces was set. */
  after?: string | null;
}

const stateSchema = z.enum(MASTERY_STATES, "A state is not started, learning, consistent or mastered.");

const readState = keywords<MasteryState>({
  not_started: ["not yet", "untried"],
  learning: ["in progress", "started", "working on it"],
  consistent: [],
  mastered: ["complete", "completed", "done", "passed"],
});

function readRow(cells: Cells<ImportField<"states">>): StateRow {
  return {
    ...readMention(cells),
    discipline: cells.name("discipline", disciplineNameSchema.shape.name),
    level: cells.name("level", levelNameSchema.shape.name),
    skill: cells.name("skill", skillFieldsSchema.shape.name) ?? cells.missing("skill"),
    state: cells.known("state", stateSchema, readState),
  };
}

function skillFinder(skills: PlacedSkill[]): (mention: SkillMention) => PlacedSkill {
  const pathOf = ({ discipline = "", level = "", skill }: SkillMention): string =>
    [discipline, level, skill].join("\0");
  const indexes = [nameKey, looseKey].map((keyOf) => {
    const index = new Map<string, PlacedSkill[]>();
    for (const placed of skills) {
      const { discipline, level, skill } = placed;
      for (const mention of [placed, { discipline, skill }, { level, skill }, { skill }])
        fileUnder(index, keyOf(pathOf(mention)), placed);
    }
    return (mention: SkillMention) => index.get(keyOf(pathOf(mention)));
  });
  return (mention) => {
    const [skill, other] = indexes.map((lookUp) => lookUp(mention)).find(Boolean) ?? [];
    if (skill && !other) return skill;
    const name = quoted(mention.skill);
    const place = [mention.discipline, mention.level].filter(Boolean).join(", ") || "the curriculum";
    throw new RowProblem(
      other
        ? `Several skills are named ${name}. Add its discipline and level to say which is meant.`
        : `There is no skill named ${name} in ${place}. Check its spelling, or add it to the curriculum first.`,
    );
  };
}

function pairKey({ athleteId, skillId }: AthleteSkill): string {
  return athleteId + skillId;
}

async function savedStates({ db, actor }: Scope, athleteIds: string[]): Promise<Map<string, Omit<Change, "to">>> {
  const { athleteId, skillId, state, updatedAt, academyId } = skillStatuses;
  const rows = await db
    .select({ athleteId, skillId, from: state, after: updatedAt })
    .from(skillStatuses)
    .where(and(eq(academyId, actor.academyId), isAnyId(athleteId, [...new Set(athleteIds)])));
  return new Map(rows.map((row) => [pairKey(row), row]));
}

/** Imported states tell no family, and never count as mastered this term. */
async function saveChanges({ db, stamp, now, actor }: Write, changes: Change[]): Promise<void> {
  const rows = changes.map(({ after, ...change }) => ({
    ...{ ...stamp, ...change, changedBy: actor.id, source: "imported" as const },
    at: after && after >= now ? new Date(Date.parse(after) + 1).toISOString() : now,
  }));
  const statuses = rows.map(({ athleteId, skillId, to, at }) => ({
    ...{ ...stamp, athleteId, skillId, state: to, updatedAt: at, updatedBy: actor.id },
  }));
  await saveRows(db, skillStatuses, statuses, ["athleteId", "skillId"]);
  await saveRows(db, stateChanges, rows);
}

async function planStates(scope: Scope, rows: StateRow[], review: Review): Promise<Save> {
  const athletes = await athleteFinder(scope, review);
  const findSkill = skillFinder(await listPlacedSkills(scope));
  const pairRows = new Map<string, number>();
  const wanted = review.eachRow(rows, (given) => {
    const skill = findSkill(given);
    const athlete = given.state && athletes.find(given);
    const line = { row: given.row, noun: "state", title: `${(athlete ?? given).displayName}: ${skill.skill}` } as const;
    if (!given.state || !athlete) {
      return void review.note({ ...line, outcome: "skipped" }, given.state ? NOT_ON_ROSTER : "No state given");
    }
    const pair = { athleteId: athlete.id, skillId: skill.id };
    const earlier = pairRows.get(pairKey(pair));
    if (earlier)
      throw new RowProblem(`Row ${earlier} already gives ${athlete.displayName} a state for ${skill.skill}.`);
    pairRows.set(pairKey(pair), given.row);
    return { line, pair, to: given.state };
  });

  const saved = await savedStates(
    scope,
    wanted.map(({ pair }) => pair.athleteId),
  );
  const changes = wanted.flatMap(({ line, pair, to }): Change[] => {
    const { from = "not_started", after } = saved.get(pairKey(pair)) ?? {};
    const outcome = from === to ? "unchanged" : from === "not_started" ? "added" : "changed";
    review.note(
      { ...line, outcome },
      `${outcome === "changed" ? `${MASTERY_LABELS[from]} → ` : ""}${MASTERY_LABELS[to]}`,
    );
    return from === to ? [] : [{ ...pair, from, to, after }];
  });

  return async (write) => {
    await athletes.save(write);
    await saveChanges(write, changes);
  };
}

export const statesImporter: Importer<"states"> = {
  required: [ATHLETE_NAME, ["skill"], ["state"]],
  otherHeaders: {
    ...ATHLETE_HEADERS,
    ...CURRICULUM_HEADERS,
    state: ["skill state", "mastery state", "status", "mastery", "progress"],
  },
  examples: [
    {
      ...{ athlete: "Mia Example", birthYear: "2016" },
      ...{ discipline: "Skateboarding", level: "Level 1", skill: "Kickturn", state: "Mastered" },
    },
    { athlete: "Leo Example", skill: "Ollie", state: "Learning" },
  ],
  read(sheet, review) {
    const rows = review.eachRow(sheet, readRow);
    return (scope) => planStates(scope, rows, review);
  },
};
