import type { CaughtMail } from "@ondeixo/backend/testing/smtp";
import { Hono } from "hono";
import { html } from "hono/html";

/** A page for reading the mail that the development server has sent. */
export function inboxRoutes(inbox: CaughtMail[]) {
  const row = ({ subject, recipient, date }: CaughtMail, index: number) =>
    html`<p>
      <a href="/inbox/${index}">${subject}</a><br />to ${recipient}, ${date?.toLocaleString()}
    </p>`;

  return new Hono()
    .get("/", (c) =>
      c.html(
        html`<!doctype html>
          <title>Ondeixo inbox</title>
          <meta http-equiv="refresh" content="3" />
          <body style="max-width: 40rem; margin: 2rem auto; font: 16px/1.5 sans-serif">
            <h1>Inbox (${inbox.length})</h1>
            ${inbox.map(row).reverse()}
          </body>`,
      ),
    )
    .get("/:index", (c) => {
      const page = inbox[Number(c.req.param("index"))]?.html;
      return page ? c.html(page) : c.notFound();
    });
}
