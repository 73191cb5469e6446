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
import { parseInteger } from "../../lib/sheets/values";
import { listDisciplines, listLevels, listSkills } from "../curriculum-read.service";
import { getMatchKey } from "./identity";
import type { Importer, SaveChanges } from "./importer";
import { mergeFields } from "./merge";
import { type PreviewBuilder, quoteText, RowError } from "./preview";
import type { RowReader } from "./row-reader";

const SKILL_LABELS = {
  description: "Description",
  masteryLandings: "Landings",
  masteryWindow: "Window",
  archived: "Archived",
};

type CurriculumReader = RowReader<ImportField<"curriculum">>;
type SkillInput = Pick<Skill, "name"> & Partial<Pick<Skill, keyof typeof SKILL_LABELS>>;

/** A row without a skill adds an empty level, or an empty discipline. */
interface CurriculumRow {
  row: number;
  discipline: string;
  level?: string;
  skill?: SkillInput;
}

function readSkill(reader: CurriculumReader): SkillInput | undefined {
  const { shape } = skillFieldsSchema;
  const name = reader.readName("skill", shape.name);
  const fields = {
    description: reader.readValue("description", shape.description),
    masteryLandings: reader.readOptional("landings", shape.masteryLandings, parseInteger),
    masteryWindow: reader.readOptional("window", shape.masteryWindow, parseInteger),
    archived: reader.readBoolean("archived"),
  };
  if (name) return { name, ...fields };
  if (Object.values(fields).some(Boolean)) reader.throwMissing("skill");
  return undefined;
}

/** An empty discipline or level is inherited from the previous row, which is how merged cells are saved. */
function readCurriculumRows(readers: CurriculumReader[], preview: PreviewBuilder): Promise<CurriculumRow[]> {
  let previous: Partial<CurriculumRow> = {};
  return preview.mapRows(readers, (reader) => {
    const discipline =
      reader.readName("discipline", disciplineNameSchema.shape.name) ??
      previous.discipline ??
      reader.throwMissing("discipline");
    const inheritedLevel = discipline === previous.discipline ? previous.level : undefined;
    const level = reader.readName("level", levelNameSchema.shape.name) ?? inheritedLevel;
    previous = { discipline, level };
    const skill = readSkill(reader);
    if (skill && !level) reader.throwMissing("level");
    return { row: reader.row, discipline, level, skill };
  });
}

/** The key of a level within its discipline, or of a skill within its level. */
function getChildKey(parentId: string, name: string): string {
  return `${parentId} ${nameKey(name)}`;
}

function toDatabaseRows<Item extends { name: string }>(
  { stamp }: Write,
  items: Item[],
): (Item & Write["stamp"] & { nameKey: string })[] {
  return items.map((item) => ({ ...stamp, ...item, nameKey: nameKey(item.name) }));
}

interface DisciplineResolver {
  saved: Discipline[];
  /** Finds the discipline named `name`, or plans to add it. */
  resolveDiscipline(row: number, name: string): Discipline;
  saveChanges: SaveChanges;
}

export async function createDisciplineResolver(scope: Scope, preview: PreviewBuilder): Promise<DisciplineResolver> {
  const saved = await listDisciplines(scope);
  const disciplinesByName = new Map(saved.map((discipline) => [nameKey(discipline.name), discipline]));
  const disciplinesByMatchKey = new Map(saved.map((discipline) => [getMatchKey(discipline.name), discipline]));
  const added: Discipline[] = [];
  function addDiscipline(row: number, name: string): Discipline {
    const discipline = { id: randomUUID(), name };
    disciplinesByMatchKey.set(getMatchKey(name), discipline);
    added.push(discipline);
    preview.addLine({ row, noun: "discipline", outcome: "added", title: name });
    return discipline;
  }
  return {
    saved,
    resolveDiscipline: (row, name) =>
      disciplinesByName.get(nameKey(name)) ?? disciplinesByMatchKey.get(getMatchKey(name)) ?? addDiscipline(row, name),
    saveChanges: (write) => saveRows(write.db, disciplines, toDatabaseRows(write, added)),
  };
}

/** Appends new levels and skills in the order of `rows`. With `addOnly`, saved skills are not updated. */
export async function planCurriculum(
  scope: Scope,
  rows: CurriculumRow[],
  preview: PreviewBuilder,
  { addOnly = false } = {},
): Promise<SaveChanges> {
  const disciplineResolver = await createDisciplineResolver(scope, preview);
  const savedLevels = await listLevels(scope);
  const savedSkills = await listSkills(scope);
  const levelsByKey = new Map(savedLevels.map((level) => [getChildKey(level.disciplineId, level.name), level]));
  const skillsByKey = new Map(savedSkills.map((skill) => [getChildKey(skill.levelId, skill.name), skill]));
  // Both lists are sorted by `order`, so the last entry for each parent id has its maximum.
  const maxOrderByParentId = new Map([
    ...savedLevels.map((level) => [level.disciplineId, level.order] as const),
    ...savedSkills.map((skill) => [skill.levelId, skill.order] as const),
  ]);
  const rowBySkillKey = new Map<string, number>();
  const levelsToSave: Level[] = [];
  const skillsToSave: Skill[] = [];

  function allocateOrder(parentId: string): number {
    const order = (maxOrderByParentId.get(parentId) ?? -1) + 1;
    maxOrderByParentId.set(parentId, order);
    return order;
  }

  function resolveLevel(row: number, discipline: Discipline, name: string): Level {
    const key = getChildKey(discipline.id, name);
    const existing = levelsByKey.get(key);
    if (existing) return existing;
    const level = { id: randomUUID(), disciplineId: discipline.id, name, order: allocateOrder(discipline.id) };
    levelsByKey.set(key, level);
    levelsToSave.push(level);
    preview.addLine({ row, noun: "level", outcome: "added", title: name }, discipline.name);
    return level;
  }

  function buildDefaultSkill(levelId: string, name: string): Skill {
    const order = allocateOrder(levelId);
    return { id: randomUUID(), levelId, name, order, description: "", ...DEFAULT_THRESHOLD, archived: false };
  }

  function planSkill(row: number, discipline: Discipline, level: Level, input: SkillInput): void {
    const key = getChildKey(level.id, input.name);
    const earlierRow = rowBySkillKey.get(key);
    if (earlierRow) throw new RowError(`${quoteText(input.name)} is already in this level, in row ${earlierRow}.`);
    rowBySkillKey.set(key, row);
    const saved = skillsByKey.get(key);
    if (saved && addOnly) return;
    const base = saved ?? buildDefaultSkill(level.id, input.name);
    const { merged, changes, outcome } = mergeFields(base, input, SKILL_LABELS);
    const threshold = `${merged.masteryLandings} of ${merged.masteryWindow}`;
    if (!isReachable(merged)) throw new RowError(`The threshold would be ${threshold}. ${THRESHOLD_MESSAGE}`);
    if (!saved || outcome === "changed") skillsToSave.push(merged);
    preview.addLine(
      { row, noun: "skill", outcome: saved ? outcome : "added", title: merged.name },
      discipline.name,
      level.name,
      ...(saved ? changes : [threshold, merged.archived && "Archived", merged.description]),
    );
  }

  await preview.forEachRow(rows, ({ row, ...input }) => {
    const discipline = disciplineResolver.resolveDiscipline(row, input.discipline);
    if (!input.level) return;
    const level = resolveLevel(row, discipline, input.level);
    if (input.skill) planSkill(row, discipline, level, input.skill);
  });

  return async (write) => {
    await disciplineResolver.saveChanges(write);
    await saveRows(write.db, levels, toDatabaseRows(write, levelsToSave));
    await saveRows(write.db, skills, toDatabaseRows(write, skillsToSave), ["id"]);
  };
}

export const CURRICULUM_HEADER_ALIASES = {
  discipline: ["sport"],
  level: ["stage", "tier", "grade"],
  skill: ["trick", "move"],
};

export const curriculumImporter: Importer<"curriculum"> = {
  requiredFields: [["discipline"], ["level"], ["skill"]],
  headerAliases: {
    ...CURRICULUM_HEADER_ALIASES,
    skill: [...CURRICULUM_HEADER_ALIASES.skill, "name"],
    description: ["skill description", "what counts as landed", "criteria", "details"],
    landings: ["mastery landings", "landings needed", "landed"],
    window: ["mastery window", "attempts", "out of", "of the last"],
  },
  templateRows: [
    {
      discipline: "Skateboarding",
      level: "Level 1",
      skill: "Kickturn",
      description: "Turns on the back wheels and rolls on",
      landings: "8",
      window: "10",
    },
    { discipline: "Skateboarding", level: "Level 2", skill: "Ollie", description: "All four wheels leave the ground" },
  ],
  async parseRows(readers, preview) {
    const rows = await readCurriculumRows(readers, preview);
    return (scope) => planCurriculum(scope, rows, preview);
  },
};
