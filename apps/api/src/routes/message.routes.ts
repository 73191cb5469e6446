import { readThread, sendMessages } from "../services/message.service";
import { getThread, listMessages, listThreads } from "../services/message-read.service";
import { blockThread, ensureThread } from "../services/thread.service";
import type { Router } from "./router";

export function messageRoutes({ on, write }: Router): void {
  on("listThreads", async (scope) => ({ items: await listThreads(scope) }));
  write(
    "createThread",
    async (tx, { body }) => (await ensureThread(tx, body)).id,
    (scope, { id }) => getThread(scope, id),
  );
  on("listMessages", (scope, { params, query }) => listMessages(scope, params.id, query));
  on("sendMessages", async (scope, { body }) => ({ results: await sendMessages(scope, body.messages) }));
  write("readThread", (tx, { params, body }) => readThread(tx, params.id, body.upTo));
  write("blockThread", (tx, { params, body }) => blockThread(tx, params.id, body.blocked));
}
