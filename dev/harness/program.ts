import type { CallInput, Competition, EntryFields } from "@rollaway/contracts";
import type { World } from "./world";

/** Creates a competition as the coach, with one entry for each athlete id in `entries`. */
export async function createCompetition(
  { coach, discipline }: World,
  fields: Partial<CallInput<"createCompetition">["body"]> = {},
  entries: Record<string, Partial<EntryFields>> = {},
): Promise<Competition> {
  const { item } = await coach.call("createCompetition", {
    body: { name: "Spring Jam", date: "2024-04-13", disciplineId: discipline.id, ...fields },
  });
  for (const [athleteId, body] of Object.entries(entries))
    await coach.call("saveEntry", { params: { id: item.id, athleteId }, body });
  return item;
}
