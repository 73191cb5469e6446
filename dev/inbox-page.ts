import { once } from "node:events";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { html } from "hono/html";
import type { Inbox } from "./inbox";

/** Shows the inbox in a browser, with its links ready to click. */
export async function serveInboxPage({ mails }: Inbox, port: number): Promise<void> {
  const withLinks = (text: string): unknown[] =>
    text.split(/(https?:\/\/\S+)/).map((part, index) => (index % 2 ? html`<a href="${part}">${part}</a>` : part));
  const app = new Hono().get("/", (c) =>
    c.html(html`<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="5"><title>Rollaway dev inbox</title>
      <body style="font: 16px system-ui; max-width: 44rem; margin: 2rem auto"><h1>Dev inbox</h1>
      ${mails.length === 0 && "Invites and reset codes show here."}
      ${mails.toReversed().map(({ to, subject, text }) => html`<hr><h2>${subject}</h2><p>To ${to}</p><pre style="white-space: pre-wrap">${withLinks(text)}</pre>`)}`),
  );
  await once(serve({ fetch: app.fetch, hostname: "127.0.0.1", port }), "listening");
}
