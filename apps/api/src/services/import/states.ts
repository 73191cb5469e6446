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
import { addToGroup } from "../../lib/maps";
import { listSkillPaths, type SkillPath } from "../skill-path.service";
import type { AthleteSkill } from "../tally.service";
import {
  ATHLETE_HEADER_ALIASES,
  ATHLETE_NAME_FIELDS,
  type AthleteInput,
  createAthleteResolver,
  NOT_ON_ROSTER,
  readAthlete,
} from "./athletes";
import { CURRICULUM_HEADER_ALIASES } from "./curriculum";
import { getMatchKey } from "./identity";
import type { Importer, SaveChanges } from "./importer";
import { type PreviewBuilder, quoteText, RowError } from "./preview";
import { createKeywordParser, type RowReader } from "./row-reader";

interface SkillInput {
  discipline?: string;
  level?: string;
  skill: string;
}

interface StateRow extends AthleteInput, SkillInput {
  state?: MasteryState;
}

interface SavedState {
  state: MasteryState;
  updatedAt: string | null;
}

interface Change extends AthleteSkill {
  from: MasteryState;
  to: MasteryState;
  previousUpdatedAt: string | null;
}

const UNSET_STATE: SavedState = { state: "not_started", updatedAt: null };

const stateSchema = z.enum(MASTERY_STATES, "A state is not started, learning, consistent or mastered.");

const parseState = createKeywordParser<MasteryState>({
  not_started: ["not yet", "untried"],
  learning: ["in progress", "started", "working on it"],
  consistent: [],
  mastered: ["complete", "completed", "done", "passed"],
});

function readStateRow(reader: RowReader<ImportField<"states">>): StateRow {
  return {
    ...readAthlete(reader),
    discipline: reader.readName("discipline", disciplineNameSchema.shape.name),
    level: reader.readName("level", levelNameSchema.shape.name),
    skill: reader.readName("skill", skillFieldsSchema.shape.name) ?? reader.throwMissing("skill"),
    state: reader.readOptional("state", stateSchema, parseState),
  };
}

/** Indexes each skill under its name, with and without its discipline and level. */
function createSkillLookup(
  paths: SkillPath[],
  normalizeName: (name: string) => string,
): (input: SkillInput) => SkillPath[] | undefined {
  const getKey = ({ discipline = "", level = "", skill }: SkillInput): string =>
    [discipline, level, skill].map(normalizeName).join("\0");
  const index = new Map<string, SkillPath[]>();
  for (const path of paths) {
    const { discipline, level, skill } = path;
    for (const input of [path, { discipline, skill }, { level, skill }, { skill }]) {
      addToGroup(index, getKey(input), path);
    }
  }
  return (input) => index.get(getKey(input));
}

function createSkillResolver(paths: SkillPath[]): (input: SkillInput) => SkillPath {
  const findExactMatches = createSkillLookup(paths, nameKey);
  const findLooseMatches = createSkillLookup(paths, getMatchKey);
  return (input) => {
    const matches = findExactMatches(input) ?? findLooseMatches(input) ?? [];
    const name = quoteText(input.skill);
    if (matches.length > 1) {
      throw new RowError(`Several skills are named ${name}. Add its discipline and level to say which is meant.`);
    }
    if (matches[0]) return matches[0];
    const parent = [input.discipline, input.level].filter(Boolean).join(", ") || "the curriculum";
    throw new RowError(
      `There is no skill named ${name} in ${parent}. Check its spelling, or add it to the curriculum first.`,
    );
  };
}

function getPairKey({ athleteId, skillId }: AthleteSkill): string {
  return athleteId + skillId;
}

async function loadSavedStates({ db, actor }: Scope, athleteIds: Set<string>): Promise<Map<string, SavedState>> {
  const { athleteId, skillId, state, updatedAt, academyId } = skillStatuses;
  const rows = await db
    .select({ athleteId, skillId, state, updatedAt })
    .from(skillStatuses)
    .where(and(eq(academyId, actor.academyId), isAnyId(athleteId, [...athleteIds])));
  return new Map(rows.map((row) => [getPairKey(row), row]));
}

/** An imported change notifies nobody, and doesn't count as mastered in the term. */
async function saveStateChanges({ db, stamp, now, actor }: Write, changes: Change[]): Promise<void> {
  const statuses: (typeof skillStatuses.$inferInsert)[] = [];
  const history: (typeof stateChanges.$inferInsert)[] = [];
  for (const { previousUpdatedAt, from, to, ...pair } of changes) {
    // History is ordered by `at`, so it must be later than the change that this one replaces.
    const isClockBehind = previousUpdatedAt !== null && previousUpdatedAt >= now;
    const at = isClockBehind ? new Date(Date.parse(previousUpdatedAt) + 1).toISOString() : now;
    statuses.push({ ...stamp, ...pair, state: to, updatedAt: at, updatedBy: actor.id });
    history.push({ ...stamp, ...pair, from, to, at, changedBy: actor.id, source: "imported" });
  }
  await saveRows(db, skillStatuses, statuses, ["athleteId", "skillId"]);
  await saveRows(db, stateChanges, history);
}

async function planStates(scope: Scope, rows: StateRow[], preview: PreviewBuilder): Promise<SaveChanges> {
  const athletes = await createAthleteResolver(scope, preview);
  const resolveSkill = createSkillResolver(await listSkillPaths(scope));
  const rowByPair = new Map<string, number>();
  const resolved = await preview.mapRows(rows, (input) => {
    const { row, state } = input;
    const skill = resolveSkill(input);
    const athlete = state && athletes.resolveAthlete(input);
    const line = { row, noun: "state", title: `${(athlete ?? input).displayName}: ${skill.skill}` } as const;
    if (!state || !athlete) {
      preview.addLine({ ...line, outcome: "skipped" }, state ? NOT_ON_ROSTER : "No state given");
      return undefined;
    }
    const pair = { athleteId: athlete.id, skillId: skill.id };
    const earlierRow = rowByPair.get(getPairKey(pair));
    if (earlierRow) {
      throw new RowError(`Row ${earlierRow} already gives ${athlete.displayName} a state for ${skill.skill}.`);
    }
    rowByPair.set(getPairKey(pair), row);
    return { row, line, pair, to: state };
  });

  const savedStates = await loadSavedStates(scope, new Set(resolved.map(({ pair }) => pair.athleteId)));
  const changes = await preview.mapRows(resolved, ({ line, pair, to }): Change | undefined => {
    const { state: from, updatedAt } = savedStates.get(getPairKey(pair)) ?? UNSET_STATE;
    if (from === to) {
      preview.addLine({ ...line, outcome: "unchanged" }, MASTERY_LABELS[to]);
      return undefined;
    }
    if (from === "not_started") preview.addLine({ ...line, outcome: "added" }, MASTERY_LABELS[to]);
    else preview.addLine({ ...line, outcome: "changed" }, `${MASTERY_LABELS[from]} → ${MASTERY_LABELS[to]}`);
    return { ...pair, from, to, previousUpdatedAt: updatedAt };
  });

  return async (write) => {
    await athletes.saveChanges(write);
    await saveStateChanges(write, changes);
  };
}

export const statesImporter: Importer<"states"> = {
  requiredFields: [ATHLETE_NAME_FIELDS, ["skill"], ["state"]],
  headerAliases: {
    ...ATHLETE_HEADER_ALIASES,
    ...CURRICULUM_HEADER_ALIASES,
    state: ["skill state", "mastery state", "status", "mastery", "progress"],
  },
  templateRows: [
    {
      athlete: "Mia Example",
      birthYear: "2016",
      discipline: "Skateboarding",
      level: "Level 1",
      skill: "Kickturn",
      state: "Mastered",
    },
    { athlete: "Leo Example", skill: "Ollie", state: "Learning" },
  ],
  async parseRows(readers, preview) {
    const rows = await preview.mapRows(readers, readStateRow);
    return (scope) => planStates(scope, rows, preview);
  },
};
