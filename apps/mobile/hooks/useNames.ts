import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../store";
import { selectTables } from "../store/selectors";
import { findRow, type Tables } from "../store/tables";
import { useAppSelector } from "./useStore";

export interface Names {
  member(id: string): string;
  skill(id: string): string;
}

export function namesIn(tables: Tables): Names {
  return {
    member: (id) => findRow(tables, "members", id)?.displayName ?? "Former member",
    skill: (id) => findRow(tables, "skills", id)?.name ?? "Deleted skill",
  };
}

const selectNames = createSelector(
  (state: RootState) => selectTables(state).members,
  (state: RootState) => selectTables(state).skills,
  (members, skills) => namesIn({ members, skills }),
);

export function useNames(): Names {
  return useAppSelector(selectNames);
}
