import { nameText } from "@rollaway/contracts";
import { personNameSchema } from "../apps/api/src/services/import/athletes";
import { PreviewBuilder } from "../apps/api/src/services/import/preview";
import { parseSheet, type SheetSchema } from "../apps/api/src/services/import/sheet";

const ATTEMPT_SHEET: SheetSchema = {
  labels: { session: "Session", athlete: "Athlete", landed: "Landed" },
  headerAliases: { athlete: ["name"] },
  requiredFields: [["session"], ["athlete"], ["landed"]],
};

const sessionTitleSchema = nameText("A session's title");

export interface AttemptRow {
  session: string;
  athlete: string;
  landed: boolean;
}

/** Parses a CSV or XLSX file with one attempt per row, in any form that the importers accept. */
export async function parseAttemptSheet(bytes: Buffer): Promise<AttemptRow[]> {
  const preview = new PreviewBuilder();
  const sheet = await parseSheet(bytes, ATTEMPT_SHEET, preview);
  const rows = await preview.mapRows(sheet.rows, (reader) => ({
    session: reader.readName("session", sessionTitleSchema) ?? reader.throwMissing("session"),
    athlete: reader.readName("athlete", personNameSchema) ?? reader.throwMissing("athlete"),
    landed: reader.readBoolean("landed") ?? reader.throwMissing("landed"),
  }));
  preview.requireCommittable();
  return rows;
}
