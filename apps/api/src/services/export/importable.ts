import { IMPORT_FIELDS, type Member, STANCE_LABELS } from "@rollaway/contracts";
import { groupBy, MASTERY_LABELS } from "@rollaway/progress";
import { and, eq, ne } from "drizzle-orm";
import { skillStatuses } from "../../db/schema/mastery";
import { indexById } from "../../lib/maps";
import type { ZipEntry } from "../../lib/zip";
import { entriesOf, listCompetitions } from "../competition-read.service";
import { listDisciplines, listLevels, listSkills } from "../curriculum-read.service";
import { formatUnambiguousScore } from "../import/result-rows";
import { groupParentsByAthleteId } from "../import/roster";
import { joinGroups } from "../import/roster-rows";
import { listSkillStatuses } from "../mastery.service";
import { type ExportScope, readPerAthlete, splitIntoBatches } from "./scope";
import { buildImportableFiles, buildSkillColumns, formatFlag, padIfEmpty } from "./tables";

function exportRoster({ members, athletes }: ExportScope): AsyncGenerator<ZipEntry> {
  const parentsByAthleteId = groupParentsByAthleteId(members.filter(({ status }) => status !== "removed"));
  const rows = athletes.flatMap((athlete) =>
    padIfEmpty([...splitIntoBatches(parentsByAthleteId.get(athlete.id) ?? [], 2)]).map((parents: Member[] = []) => ({
      ...athlete,
      parents,
    })),
  );
  const headers = IMPORT_FIELDS.roster;
  return buildImportableFiles("roster", [rows], {
    [headers.athlete]: (row) => row.displayName,
    [headers.birthYear]: (row) => row.birthYear,
    [headers.stance]: (row) => (row.stance === "n/a" ? "" : STANCE_LABELS[row.stance]),
    [headers.groups]: (row) => joinGroups(row.groups),
    [headers.parent]: (row) => row.parents[0]?.displayName,
    [headers.parentEmail]: (row) => row.parents[0]?.email,
    [headers.secondParent]: (row) => row.parents[1]?.displayName,
    [headers.secondParentEmail]: (row) => row.parents[1]?.email,
    [headers.email]: (row) => row.email,
    [headers.doNotFilm]: (row) => formatFlag(row.doNotFilm),
    [headers.removed]: (row) => formatFlag(row.status === "removed"),
    [headers.athleteId]: (row) => row.id,
  });
}

async function* exportCurriculum(scope: ExportScope): AsyncGenerator<ZipEntry> {
  const skills = groupBy(await listSkills(scope), (skill) => skill.levelId);
  const levels = groupBy(await listLevels(scope), (level) => level.disciplineId);
  const rows = (await listDisciplines(scope)).flatMap((discipline) =>
    padIfEmpty(levels.get(discipline.id)).flatMap((level) =>
      padIfEmpty(level && skills.get(level.id)).map((skill) => ({ discipline, level, skill })),
    ),
  );
  const headers = IMPORT_FIELDS.curriculum;
  yield* buildImportableFiles("curriculum", [rows], {
    [headers.discipline]: (row) => row.discipline.name,
    [headers.level]: (row) => row.level?.name,
    [headers.skill]: (row) => row.skill?.name,
    [headers.description]: (row) => row.skill?.description,
    [headers.landings]: (row) => row.skill?.masteryLandings,
    [headers.window]: (row) => row.skill?.masteryWindow,
    [headers.archived]: (row) => formatFlag(row.skill?.archived),
  });
}

function exportStates(scope: ExportScope): AsyncGenerator<ZipEntry> {
  const batches = readPerAthlete(scope, async (athlete) => {
    const isSet = and(eq(skillStatuses.athleteId, athlete.id), ne(skillStatuses.state, "not_started"));
    const statuses = await listSkillStatuses(scope, isSet);
    return statuses.filter(({ skillId }) => scope.skills.has(skillId)).map((status) => ({ ...status, athlete }));
  });
  const headers = IMPORT_FIELDS.states;
  return buildImportableFiles("states", batches, {
    [headers.athlete]: (row) => row.athlete.displayName,
    [headers.birthYear]: (row) => row.athlete.birthYear,
    ...buildSkillColumns(scope),
    [headers.state]: (row) => MASTERY_LABELS[row.state],
    [headers.athleteId]: (row) => row.athleteId,
  });
}

async function* exportResults(scope: ExportScope): AsyncGenerator<ZipEntry> {
  const competitions = await listCompetitions(scope);
  const [disciplines, athletes] = [indexById(await listDisciplines(scope)), indexById(scope.athletes)];
  const readBatches = async function* () {
    for (const competition of competitions) {
      const entries = (await entriesOf(scope, competition.id)).filter(({ athleteId }) => athletes.has(athleteId));
      yield padIfEmpty(entries).map((entry) => ({
        ...competition,
        entry,
        athlete: entry && athletes.get(entry.athleteId),
      }));
    }
  };
  const headers = IMPORT_FIELDS.results;
  yield* buildImportableFiles("results", readBatches(), {
    [headers.competition]: (row) => row.name,
    [headers.date]: (row) => row.date,
    [headers.discipline]: (row) => disciplines.get(row.disciplineId)?.name,
    [headers.location]: (row) => row.location,
    [headers.fieldSize]: (row) => row.fieldSize,
    [headers.athlete]: (row) => row.athlete?.displayName,
    [headers.birthYear]: (row) => row.athlete?.birthYear,
    [headers.placing]: (row) => row.entry?.placing,
    [headers.score]: (row) => formatUnambiguousScore(row.entry?.score),
    [headers.notes]: (row) => row.entry?.notes,
    [headers.athleteId]: (row) => row.athlete?.id,
    [headers.competitionId]: (row) => row.id,
  });
}

/** The four tables that the importer reads. */
export async function* exportImportableTables(scope: ExportScope): AsyncGenerator<ZipEntry> {
  yield* exportRoster(scope);
  yield* exportCurriculum(scope);
  yield* exportStates(scope);
  yield* exportResults(scope);
}
