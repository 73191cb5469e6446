import {
  createCompetition,
  deleteCompetition,
  deleteEntry,
  saveEntry,
  updateCompetition,
} from "../services/competition.service";
import {
  entriesOf,
  getCompetition,
  getEntry,
  listAthleteCompetitions,
  listCompetitions,
} from "../services/competition-read.service";
import type { Router } from "./router";

export function competitionRoutes({ on, write }: Router): void {
  on("listCompetitions", async (scope) => ({ items: await listCompetitions(scope) }));
  on("getCompetition", async (scope, { params }) => ({
    item: { ...(await getCompetition(scope, params.id)), entries: await entriesOf(scope, params.id) },
  }));
  write(
    "createCompetition",
    (tx, { body }) => createCompetition(tx, body),
    (scope, { id }) => getCompetition(scope, id),
  );
  write(
    "updateCompetition",
    (tx, { params, body }) => updateCompetition(tx, params.id, body),
    (scope, { params }) => getCompetition(scope, params.id),
  );
  write("deleteCompetition", (tx, { params }) => deleteCompetition(tx, params.id));

  write(
    "saveEntry",
    (tx, { params, body }) => saveEntry(tx, { ...body, competitionId: params.id, athleteId: params.athleteId }),
    async (scope, { params: { id, athleteId } }) => ({
      id: `${id}:${athleteId}`,
      ...(await getEntry(scope, id, athleteId)),
    }),
  );
  write("deleteEntry", (tx, { params }) => deleteEntry(tx, params.id, params.athleteId));
  on("listAthleteCompetitions", async (scope, { params }) => ({
    items: await listAthleteCompetitions(scope, params.id),
  }));
}
