import { addMinutes, isSameDay, subDays, subMinutes } from "date-fns";
import { uploadClip } from "../harness/clips";
import type { Demo } from ".";
import { filmRide, type Ride } from "./rider";

const CLIPS: (Ride & { athlete: string; trick: string; daysAgo: number })[] = [
  { athlete: "Asha Nair", trick: "Ollie", daysAgo: 84, shirt: [236, 72, 153], skill: 0.1 },
  { athlete: "Asha Nair", trick: "Ollie", daysAgo: 21, shirt: [158, 247, 0], skill: 1 },
  { athlete: "Rohan Nair", trick: "Bunny hop", daysAgo: 3, shirt: [250, 204, 21], skill: 0.7, onBike: true },
  { athlete: "Leo Fontaine", trick: "Ollie", daysAgo: 0, shirt: [249, 115, 22], skill: 0.5 },
  { athlete: "Mia Kowalski", trick: "Ollie", daysAgo: 0, shirt: [139, 92, 246], skill: 0.8 },
];

export async function seedClips({ coach }: Demo): Promise<void> {
  const members = (await coach.call("listMembers", {})).items;
  const skills = (await coach.call("listSkills", {})).items;
  await Promise.all(
    CLIPS.map(async ({ athlete, trick, daysAgo, ...ride }, index) => {
      const athleteId = members.find((member) => member.displayName === athlete)?.id ?? "";
      const skillId = skills.find((skill) => skill.name === trick)?.id;
      const sessions = (await coach.call("listSessions", { query: { athleteId } })).items;
      const then = subMinutes(subDays(Date.now(), daysAgo), index);
      const session = sessions.find(({ state, startsAt }) => state === "completed" && isSameDay(startsAt, then));
      const recordedAt = (session ? addMinutes(session.startsAt, 25) : then).toISOString();
      await uploadClip(coach, await filmRide(ride), {
        tags: [{ athleteId, skillId }],
        sessionId: session?.id,
        recordedAt,
      });
    }),
  );
}
