import type { CollectionName, RowOf } from "@rollaway/contracts";
import { selectTables } from "../store/selectors";
import { findRow, rowsOf, type Tables } from "../store/tables";
import { useAppSelector } from "./useStore";

export function useRow<Name extends CollectionName>(
  name: Name,
  key: string | null | undefined,
  group?: string,
): RowOf<Name> | undefined {
  return useAppSelector((state) => (key ? findRow(selectTables(state), name, key, group) : undefined));
}

export function useRows<Name extends CollectionName>(name: Name, group?: string): readonly RowOf<Name>[] {
  return useAppSelector((state) => rowsOf(selectTables(state), name, group));
}

/** For figures drawn from many groups. It redraws on every change, so prefer `useRow` and `useRows`. */
export function useTables(): Tables {
  return useAppSelector(selectTables);
}
