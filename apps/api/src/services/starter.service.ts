import type { StarterCurriculum } from "@rollaway/contracts";
import type { Write } from "../lib/context";
import { planCurriculum } from "./import/curriculum";
import { PreviewBuilder } from "./import/preview";
import { BMX } from "./starters/bmx";
import { SCOOTER } from "./starters/scooter";
import { SKATEBOARDING } from "./starters/skateboarding";
import { SNOWBOARDING } from "./starters/snowboarding";

type Sport = StarterCurriculum["sport"];

/** `levels` maps level name to skill name to description. Key order is teaching order. */
const STARTERS: Record<Sport, { name: string; levels: Record<string, Record<string, string>> }> = {
  skateboarding: { name: "Skateboarding", levels: SKATEBOARDING },
  bmx: { name: "BMX", levels: BMX },
  scooter: { name: "Scooter", levels: SCOOTER },
  snowboarding: { name: "Snowboarding", levels: SNOWBOARDING },
};

function buildStarter(sport: Sport): StarterCurriculum {
  const levels = Object.entries(STARTERS[sport].levels).map(([level, skills]) => ({
    name: level,
    skills: Object.entries(skills).map(([name, description]) => ({ name, description })),
  }));
  return { sport, name: STARTERS[sport].name, levels };
}

export function listStarterCurricula(): StarterCurriculum[] {
  return (Object.keys(STARTERS) as Sport[]).map(buildStarter);
}

export async function addStarterCurriculum(write: Write, sport: Sport): Promise<void> {
  const { name: discipline, levels } = buildStarter(sport);
  const rows = levels
    .flatMap(({ name: level, skills }) => skills.map((skill) => ({ discipline, level, skill })))
    .map((row, index) => ({ ...row, row: index + 1 }));
  const saveChanges = await planCurriculum(write, rows, new PreviewBuilder(), { addOnly: true });
  await saveChanges(write);
}
