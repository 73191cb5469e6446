import { createSelector } from "@reduxjs/toolkit";
import { type Member, nameKey } from "@rollaway/contracts";
import { groupBy } from "@rollaway/progress";
import { getShortName, sortedByText } from "../lib/text";
import type { RootState } from "../store";
import { selectTables } from "../store/selectors";
import { rowsOf } from "../store/tables";
import { useAppSelector } from "./useStore";

export interface AthleteGroup {
  name: string;
  athleteIds: string[];
}

const selectMembers = createSelector(
  (state: RootState) => rowsOf(selectTables(state), "members"),
  (members) =>
    sortedByText(
      members.filter((member) => member.status !== "removed"),
      (member) => member.displayName,
    ),
);

const selectAthletes = createSelector(selectMembers, (members) =>
  members.filter((member) => member.role === "athlete"),
);

const selectGroups = createSelector(selectAthletes, (athletes): AthleteGroup[] => {
  const places = athletes.flatMap(({ id, groups }) => groups.map((name) => ({ id, name })));
  const groups = [...groupBy(places, (place) => nameKey(place.name)).values()];
  return sortedByText(
    groups.map((group) => ({ name: group[0].name, athleteIds: group.map(({ id }) => id) })),
    (group) => group.name,
  );
});

/** Everyone the member may see who hasn't been removed, by name. */
export function useMembers(): Member[] {
  return useAppSelector(selectMembers);
}

/** For staff the whole roster, for a parent their children, for an athlete themselves. */
export function useAthletes(): Member[] {
  return useAppSelector(selectAthletes);
}

/** Returns a function that shortens a child's `fullName` to their first name, unless a sibling shares it. */
export function useChildNameFormatter(): (fullName: string) => string {
  const athletes = useAthletes();
  return (fullName) => {
    const siblingNames = athletes.map((athlete) => athlete.displayName);
    return getShortName(fullName, siblingNames);
  };
}

export function useGroups(): AthleteGroup[] {
  return useAppSelector(selectGroups);
}
