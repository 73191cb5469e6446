import { fieldError, type Page } from "@rollaway/contracts";
import type { z } from "zod";

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString("base64url");
}

export function decodeCursor<Position>(schema: z.ZodType<Position>, cursor: string): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw fieldError("bad_input", "cursor", "That cursor didn't come from this server.");
  }
}

/** Cuts rows that were read with a limit of `size + 1` into a page. */
export function toPage<Row>(rows: Row[], size: number, positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return rows.length > size && last ? { items, nextCursor: encodeCursor(positionOf(last)) } : { items };
}
