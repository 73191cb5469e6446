import type { Member } from "@rollaway/contracts";
import { useAthletes } from "./useMembers";
import { useAppSelector } from "./useStore";

/** The child that a parent is looking at, or the athlete themselves. */
export function useChosenChild(): Member | undefined {
  const chosenId = useAppSelector((state) => state.chosenChild);
  const athletes = useAthletes();
  return athletes.find((athlete) => athlete.id === chosenId) ?? athletes[0];
}
