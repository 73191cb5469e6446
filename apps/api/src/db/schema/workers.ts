import { pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../columns";

/** A worker writes here while it runs a job, so the others can tell a long job from a dead worker's. */
export const workerHeartbeats = pgTable("worker_heartbeats", {
  workerId: text().primaryKey(),
  beatAt: instant().notNull(),
});
