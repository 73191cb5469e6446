import { NO_FIELD } from "@rollaway/contracts";
import { getHeaderKey } from "../../lib/sheets/headers";

const PARENT_EMAIL_FIELDS = ["parentEmail", "secondParentEmail"];

/**
 * Returns `matchedFields` with a field for each column whose header is only "E-mail".
 * After a parent's column, it is that parent's address. Before any, it is the athlete's if a parent's address has a
 * column of its own, and otherwise a parent's, since most athletes are children.
 */
export function matchEmailColumns(headers: string[], matchedFields: string[]): string[] {
  const fields = [...matchedFields];
  const emailColumns = [...fields.keys()].filter((column) => getHeaderKey(headers[column] ?? "") === "email");

  function assignUnusedField(column: number, candidates: string[]): void {
    fields[column] = candidates.find((field) => !fields.includes(field)) ?? NO_FIELD;
  }

  const leadingColumns: number[] = [];
  for (const column of emailColumns) {
    const parentField = matchedFields.slice(0, column).findLast((field) => /^(parent|secondParent)/.test(field));
    if (!parentField) leadingColumns.push(column);
    else assignUnusedField(column, parentField.startsWith("parent") ? PARENT_EMAIL_FIELDS : ["secondParentEmail"]);
  }
  const leadingFields = fields.includes("parentEmail") ? ["email"] : PARENT_EMAIL_FIELDS;
  for (const column of leadingColumns) assignUnusedField(column, leadingFields);
  return fields;
}
