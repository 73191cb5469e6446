import { randomUUID } from "node:crypto";
import {
  type Discipline,
  disciplineNameSchema,
  type ImportField,
  isReachable,
  type Level,
  levelNameSchema,
  nameKey,
  type Skill,
  skillFieldsSchema,
  THRESHOLD_MESSAGE,
} from "@rollaway/contracts";
import { DEFAULT_THRESHOLD } from "@rollaway/progress";
import { saveRows } from "../../db/bulk";
import { disciplines, levels, skills } from "../../db/schema/curriculum";
import type { Scope, Write } from "../../lib/context";
import { readWholeNumber } from "../../lib/sheets/spellings";
import { listDisciplines, listLevels, listSkills } from "../curriculum-read.service";
import type { Cells } from "./cells";
import type { Importer, Save } from "./importer";
import { merge, quoted, type Review, RowProblem } from "./review";

const SKILL_LABELS = {
  description: "Description",
  masteryLandings: "Landings",
  masteryWindow: "Window",
  archived: "Archived",
};

type GivenSkill = Pick<Skill, "name"> & Partial<Pick<Skill, keyof typeof SKILL_LABELS>>;

/** A row without a skill adds an empty level, or an empty discipline. */
export interface CurriculumRow {
  row: number;
  discipline: string;
  level?: string;
  skill?: GivenSkill;
}

function readSkill(cells: Cells<ImportField<"curriculum">>): GivenSkill | undefined {
  const { shape } = skillFieldsSchema;
  const name = cells.name("skill", shape.name);
  const fields = {
    description: cells.text("description", shape.description),
    masteryLandings: cells.known("landings", shape.masteryLandings, readWholeNumber),
    masteryWindow: cells.known("window", shape.masteryWindow, readWholeNumber),
    archived: cells.flag("archived"),
  };
  if (name) return { name, ...fields };
  return Object.values(fields).some(Boolean) ? cells.missing("skill") : undefined;
}

/** Merged cells, and lists that name each level once, leave the cells below empty. */
function readCurriculum(sheet: Cells<ImportField<"curriculum">>[], review: Review): CurriculumRow[] {
  let above: Partial<CurriculumRow> = {};
  return review.eachRow(sheet, (cells) => {
    const discipline =
      cells.name("discipline", disciplineNameSchema.shape.name) ?? above.discipline ?? cells.missing("discipline");
    const level =
      cells.name("level", levelNameSchema.shape.name) ?? (discipline === above.discipline ? above.level : undefined);
    above = { discipline, level };
    const skill = readSkill(cells);
    return skill && !level ? cells.missing("level") : { row: cells.row, discipline, level, skill };
  });
}

function placeKey(parentId: string, name: string): string {
  return `${parentId} ${nameKey(name)}`;
}

function stamped<Row extends { name: string }>(
  { stamp }: Write,
  rows: Row[],
): (Row & Write["stamp"] & { nameKey: string })[] {
  return rows.map((row) => ({ ...stamp, ...row, nameKey: nameKey(row.name) }));
}

interface DisciplineFinder {
  saved: Discipline[];
  findOrAdd(row: number, name: string): Discipline;
  save: Save;
}

export async function disciplineFinder(scope: Scope, review: Review): Promise<DisciplineFinder> {
  const saved = await listDisciplines(scope);
  const known = new Map(saved.map((discipline) => [nameKey(discipline.name), discipline]));
  const added: Discipline[] = [];
  function add(row: number, name: string): Discipline {
    const discipline = { id: randomUUID(), name };
    known.set(nameKey(name), discipline);
    added.push(discipline);
    review.note({ row, noun: "discipline", outcome: "added", title: name });
    return discipline;
  }
  return {
    saved,
    findOrAdd: (row, name) => known.get(nameKey(name)) ?? add(row, name),
    save: (write) => saveRows(write.db, disciplines, stamped(write, added)),
  };
}

/** New levels and skills go after the saved ones, in the rows' order. With `addOnly`, saved skills stay as they are. */
export async function planCurriculum(
  scope: Scope,
  rows: CurriculumRow[],
  review: Review,
  { addOnly = false } = {},
): Promise<Save> {
  const finder = await disciplineFinder(scope, review);
  const [savedLevels, savedSkills] = [await listLevels(scope), await listSkills(scope)];
  const knownLevels = new Map(savedLevels.map((level) => [placeKey(level.disciplineId, level.name), level]));
  const knownSkills = new Map(savedSkills.map((skill) => [placeKey(skill.levelId, skill.name), skill]));
  // Both lists are in order, so each parent is left with its last child's place.
  const lastOrders = new Map([
    ...savedLevels.map((level) => [level.disciplineId, level.order] as const),
    ...savedSkills.map((skill) => [skill.levelId, skill.order] as const),
  ]);
  const skillRows = new Map<string, number>();
  const toSave = { levels: [] as Level[], skills: [] as Skill[] };

  function nextOrder(parentId: string): number {
    const order = (lastOrders.get(parentId) ?? -1) + 1;
    lastOrders.set(parentId, order);
    return order;
  }

  function addLevel(row: number, discipline: Discipline, name: string): Level {
    const level = { id: randomUUID(), disciplineId: discipline.id, name, order: nextOrder(discipline.id) };
    knownLevels.set(placeKey(discipline.id, name), level);
    toSave.levels.push(level);
    review.note({ row, noun: "level", outcome: "added", title: name }, discipline.name);
    return level;
  }

  function blankSkill(levelId: string, name: string): Skill {
    const order = nextOrder(levelId);
    return { id: randomUUID(), levelId, name, order, description: "", ...DEFAULT_THRESHOLD, archived: false };
  }

  function planSkill(row: number, discipline: Discipline, level: Level, given: GivenSkill): void {
    const key = placeKey(level.id, given.name);
    const earlier = skillRows.get(key);
    if (earlier) throw new RowProblem(`${quoted(given.name)} is already in this level, in row ${earlier}.`);
    skillRows.set(key, row);
    const saved = knownSkills.get(key);
    if (saved && addOnly) return;
    const { merged, changes, outcome } = merge(saved ?? blankSkill(level.id, given.name), given, SKILL_LABELS);
    const threshold = `${merged.masteryLandings} of ${merged.masteryWindow}`;
    if (!isReachable(merged)) throw new RowProblem(`The threshold would be ${threshold}. ${THRESHOLD_MESSAGE}`);
    if (!saved || outcome === "changed") toSave.skills.push(merged);
    review.note(
      { row, noun: "skill", outcome: saved ? outcome : "added", title: merged.name },
      discipline.name,
      level.name,
      ...(saved ? changes : [threshold, merged.archived && "Archived", merged.description]),
    );
  }

  review.eachRow(rows, ({ row, ...given }) => {
    const discipline = finder.findOrAdd(row, given.discipline);
    if (!given.level) return;
    const level = knownLevels.get(placeKey(discipline.id, given.level)) ?? addLevel(row, discipline, given.level);
    if (given.skill) planSkill(row, discipline, level, given.skill);
  });

  return async (write) => {
    await finder.save(write);
    await saveRows(write.db, levels, stamped(write, toSave.levels));
    await saveRows(write.db, skills, stamped(write, toSave.skills), ["id"]);
  };
}

export const CURRICULUM_HEADERS = {
  discipline: ["sport"],
  level: ["stage", "tier", "grade"],
  skill: ["trick", "move"],
};

export const curriculumImporter: Importer<"curriculum"> = {
  required: [["discipline"], ["level"], ["skill"]],
  otherHeaders: {
    ...CURRICULUM_HEADERS,
    skill: [...CURRICULUM_HEADERS.skill, "name"],
    description: ["skill description", "what counts as landed", "criteria", "details"],
    landings: ["mastery landings", "landings needed", "landed"],
    window: ["mastery window", "attempts", "out of"],
  },
  examples: [
    {
      ...{ discipline: "Skateboarding", level: "Level 1", skill: "Kickturn" },
      ...{ description: "Turns on the back wheels and rolls on", landings: "8", window: "10" },
    },
    { discipline: "Skateboarding", level: "Level 2", skill: "Ollie", description: "All four wheels leave the ground" },
  ],
  read(sheet, review) {
    const rows = readCurriculum(sheet, review);
    return (scope) => planCurriculum(scope, rows, review);
  },
};
