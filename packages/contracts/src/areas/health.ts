import { z } from "zod";
import type { Endpoints } from "../endpoint";

const healthySchema = z.object({ ok: z.literal(true) });

export const healthEndpoints = {
  health: { method: "GET", path: "/health", summary: "Answer once serving", access: "public", reply: healthySchema },
  deepHealth: {
    method: "GET",
    path: "/health/deep",
    summary: "Answer once the database does",
    access: "public",
    reply: healthySchema,
  },
} as const satisfies Endpoints;
