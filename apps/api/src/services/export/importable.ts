import { IMPORT_FIELDS, type Member, STANCE_LABELS } from "@rollaway/contracts";
import { MASTERY_LABELS } from "@rollaway/progress";
import { and, eq, ne } from "drizzle-orm";
import { skillStatuses } from "../../db/schema/mastery";
import { byId, groupBy } from "../../lib/maps";
import type { ZipEntry } from "../../lib/zip";
import { entriesOf, listCompetitions } from "../competition-read.service";
import { listDisciplines, listLevels, listSkills } from "../curriculum-read.service";
import { parentsByChild } from "../import/roster";
import { joinGroups } from "../import/roster-rows";
import { listSkillStatuses } from "../mastery.service";
import { byAthlete, inBatches, type Source } from "./source";
import { importableTable, orOneEmpty, skillColumns, yes } from "./tables";

function rosterFiles({ members, athletes }: Source): AsyncGenerator<ZipEntry> {
  const parentsOf = parentsByChild(members.filter(({ status }) => status !== "removed"));
  const rows = athletes.flatMap((athlete) =>
    orOneEmpty([...inBatches(parentsOf.get(athlete.id) ?? [], 2)]).map((pair: Member[] = []) => ({ ...athlete, pair })),
  );
  const headers = IMPORT_FIELDS.roster;
  return importableTable("roster", [rows], {
    [headers.athlete]: (row) => row.displayName,
    [headers.birthYear]: (row) => row.birthYear,
    [headers.stance]: (row) => (row.stance === "n/a" ? "" : STANCE_LABELS[row.stance]),
    [headers.groups]: (row) => joinGroups(row.groups),
    [headers.parent]: (row) => row.pair[0]?.displayName,
    [headers.parentEmail]: (row) => row.pair[0]?.email,
    [headers.secondParent]: (row) => row.pair[1]?.displayName,
    [headers.secondParentEmail]: (row) => row.pair[1]?.email,
    [headers.email]: (row) => row.email,
    [headers.doNotFilm]: (row) => yes(row.doNotFilm),
    [headers.removed]: (row) => yes(row.status === "removed"),
    [headers.athleteId]: (row) => row.id,
  });
}

async function* curriculumFiles(source: Source): AsyncGenerator<ZipEntry> {
  const skills = groupBy(await listSkills(source), (skill) => skill.levelId);
  const levels = groupBy(await listLevels(source), (level) => level.disciplineId);
  const rows = (await listDisciplines(source)).flatMap((discipline) =>
    orOneEmpty(levels.get(discipline.id)).flatMap((level) =>
      orOneEmpty(level && skills.get(level.id)).map((skill) => ({ discipline, level, skill })),
    ),
  );
  const headers = IMPORT_FIELDS.curriculum;
  yield* importableTable("curriculum", [rows], {
    [headers.discipline]: (row) => row.discipline.name,
    [headers.level]: (row) => row.level?.name,
    [headers.skill]: (row) => row.skill?.name,
    [headers.description]: (row) => row.skill?.description,
    [headers.landings]: (row) => row.skill?.masteryLandings,
    [headers.window]: (row) => row.skill?.masteryWindow,
    [headers.archived]: (row) => yes(row.skill?.archived),
  });
}

function stateFiles(source: Source): AsyncGenerator<ZipEntry> {
  const batches = byAthlete(source, async (athlete) => {
    const isSet = and(eq(skillStatuses.athleteId, athlete.id), ne(skillStatuses.state, "not_started"));
    const statuses = await listSkillStatuses(source, isSet);
    return statuses.filter(({ skillId }) => source.skills.has(skillId)).map((status) => ({ ...status, athlete }));
  });
  const headers = IMPORT_FIELDS.states;
  return importableTable("states", batches, {
    [headers.athlete]: (row) => row.athlete.displayName,
    [headers.birthYear]: (row) => row.athlete.birthYear,
    ...skillColumns(source),
    [headers.state]: (row) => MASTERY_LABELS[row.state],
    [headers.athleteId]: (row) => row.athleteId,
  });
}

async function* resultFiles(source: Source): AsyncGenerator<ZipEntry> {
  const competitions = await listCompetitions(source);
  const [disciplines, athletes] = [byId(await listDisciplines(source)), byId(source.athletes)];
  const batches = async function* () {
    for (const competition of competitions) {
      const entries = (await entriesOf(source, competition.id)).filter(({ athleteId }) => athletes.has(athleteId));
      yield orOneEmpty(entries).map((entry) => ({
        ...competition,
        entry,
        athlete: entry && athletes.get(entry.athleteId),
      }));
    }
  };
  const headers = IMPORT_FIELDS.results;
  yield* importableTable("results", batches(), {
    [headers.competition]: (row) => row.name,
    [headers.date]: (row) => row.date,
    [headers.discipline]: (row) => disciplines.get(row.disciplineId)?.name,
    [headers.location]: (row) => row.location,
    [headers.fieldSize]: (row) => row.fieldSize,
    [headers.athlete]: (row) => row.athlete?.displayName,
    [headers.birthYear]: (row) => row.athlete?.birthYear,
    [headers.placing]: (row) => row.entry?.placing,
    [headers.score]: (row) => row.entry?.score,
    [headers.notes]: (row) => row.entry?.notes,
    [headers.athleteId]: (row) => row.athlete?.id,
    [headers.competitionId]: (row) => row.id,
  });
}

/** The four tables that the importer reads. */
export async function* importableFiles(source: Source): AsyncGenerator<ZipEntry> {
  for (const files of [rosterFiles, curriculumFiles, stateFiles, resultFiles]) yield* files(source);
}
