import { ApiError } from "@rollaway/contracts";

/** The first row, or a 404 that names what was looked for. */
export function found<Row>(rows: readonly Row[], noun: string): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError("not_found", `We couldn't find that ${noun}.`);
  return row;
}
