import type { StarterCurriculum } from "@rollaway/contracts";
import type { Write } from "../lib/context";
import { planCurriculum } from "./import/curriculum";
import { Review } from "./import/review";
import { BMX } from "./starters/bmx";
import { SCOOTER } from "./starters/scooter";
import { SKATEBOARDING } from "./starters/skateboarding";
import { SNOWBOARDING } from "./starters/snowboarding";

type Sport = StarterCurriculum["sport"];

/** Levels, then skills, in teaching order. Each skill has a line on what counts as landed. */
const STARTERS: Record<Sport, { name: string; levels: Record<string, Record<string, string>> }> = {
  skateboarding: { name: "Skateboarding", levels: SKATEBOARDING },
  bmx: { name: "BMX", levels: BMX },
  scooter: { name: "Scooter", levels: SCOOTER },
  snowboarding: { name: "Snowboarding", levels: SNOWBOARDING },
};

function starterFor(sport: Sport): StarterCurriculum {
  const levels = Object.entries(STARTERS[sport].levels).map(([level, skills]) => ({
    name: level,
    skills: Object.entries(skills).map(([name, description]) => ({ name, description })),
  }));
  return { sport, name: STARTERS[sport].name, levels };
}

export function listStarterCurricula(): StarterCurriculum[] {
  return (Object.keys(STARTERS) as Sport[]).map(starterFor);
}

export async function addStarterCurriculum(write: Write, sport: Sport): Promise<void> {
  const { name: discipline, levels } = starterFor(sport);
  const rows = levels
    .flatMap(({ name: level, skills }) => skills.map((skill) => ({ discipline, level, skill })))
    .map((row, index) => ({ ...row, row: index + 1 }));
  const save = await planCurriculum(write, rows, new Review(), { addOnly: true });
  await save(write);
}
