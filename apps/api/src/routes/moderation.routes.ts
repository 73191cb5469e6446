import { raiseConcern, settleConcern } from "../services/moderation.service";
import type { Router } from "./router";

export function moderationRoutes({ write }: Router): void {
  write("raiseConcern", (tx, { body }) => raiseConcern(tx, body));
  write("settleConcern", (tx, { params, body }) => settleConcern(tx, params.id, body.outcome));
}
