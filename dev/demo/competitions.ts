import { type Day, dayOf, formatDay, shiftDay, type Term, weekStart } from "@rollaway/progress";
import { pick, seededRandom } from "../generator/random";
import type { Demo } from ".";

const SEASONS = ["Winter", "Spring", "Summer", "Autumn"];
const TERM_WEEKS = 13;
const WEEKS_INTO_TERM = 10;
const ENTRY_COUNT = 5;
const NOTES = ["Stayed on for both runs.", "", "Fell early in the first run, then put down a clean second.", ""];

const GROMS = { group: "Groms", discipline: "Skateboarding" };
const PARK_TEAM = { group: "Park Team", discipline: "Skateboarding" };
const BMX_CREW = { group: "BMX Crew", discipline: "BMX" };
const COMPETITIONS = [
  { ...GROMS, name: "Grom Series, round 1", location: "Harbour Skatepark", weeksAgo: 23, fieldSize: 24 },
  { ...BMX_CREW, name: "Dockside Pump Battle", location: "Dockside pump track", weeksAgo: 20, fieldSize: 22 },
  { ...PARK_TEAM, name: "Coast Open", location: "Seafront Plaza", weeksAgo: 17, fieldSize: 40 },
  { ...GROMS, name: "Grom Series, round 2", location: "Millfield Ramps", weeksAgo: 14, fieldSize: 26 },
  { ...GROMS, name: "Grom Series, round 3", location: "The Warehouse", weeksAgo: 8, fieldSize: 22 },
  { ...BMX_CREW, name: "Regional BMX Jam", location: "The Warehouse", weeksAgo: 6, fieldSize: 18 },
  { ...PARK_TEAM, name: "City Street Cup", location: "Station Square", weeksAgo: 4, fieldSize: 32 },
  { ...GROMS, name: "Grom Series final", location: "Harbour Skatepark", weeksAgo: 1, fieldSize: 20 },
];

/** Two past terms, the one containing `today` and the next, each named after the season of its midpoint. */
function buildTerms(today: Day): Term[] {
  return [-2, -1, 0, 1].map((offset) => {
    const from = shiftDay(weekStart(today), 7 * (offset * TERM_WEEKS - WEEKS_INTO_TERM));
    const middle = shiftDay(from, 45);
    const season = pick(SEASONS, Math.floor(Number(formatDay(middle, "M")) / 3));
    return { name: `${season} ${formatDay(middle, "yyyy")}`, from, to: shiftDay(from, 7 * TERM_WEEKS - 1) };
  });
}

export async function seedCompetitions({ admin, context }: Demo): Promise<void> {
  const today = dayOf(context.clock(), (await admin.call("getAcademy", {})).item.timezone);
  await admin.call("updateAcademy", { body: { terms: buildTerms(today) } });
  const { items: disciplines } = await admin.call("listDisciplines", {});
  const { items: members } = await admin.call("listMembers", {});
  const random = seededRandom(3);
  const linkedAthleteIds = new Set(members.flatMap((member) => member.athleteIds));
  const linkedFirst = members.toSorted(
    (a, b) => Number(linkedAthleteIds.has(b.id)) - Number(linkedAthleteIds.has(a.id)),
  );

  for (const [competitionIndex, { group, discipline, weeksAgo, ...fields }] of COMPETITIONS.entries()) {
    const disciplineId = disciplines.find(({ name }) => name === discipline)?.id ?? "";
    const saturday = shiftDay(weekStart(today), 5 - 7 * weeksAgo);
    const { item } = await admin.call("createCompetition", { body: { ...fields, disciplineId, date: saturday } });
    const entrants = linkedFirst.filter(({ groups }) => groups.includes(group)).slice(0, ENTRY_COUNT);
    let placing = Math.floor(weeksAgo / 4);
    for (const [index, { id: athleteId }] of entrants.entries()) {
      placing += 1 + Math.floor(random() * 3);
      const score = Math.round(900 - 25 * placing + 20 * random()) / 10;
      await admin.call("saveEntry", {
        params: { id: item.id, athleteId },
        body: { placing, score, notes: pick(NOTES, competitionIndex + index) },
      });
    }
  }
}
