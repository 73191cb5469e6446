import { customType, uuid } from "drizzle-orm/pg-core";

/** A timestamptz that reads and writes ISO text, the form that the API sends. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const CASCADE = { onDelete: "cascade" } as const;
