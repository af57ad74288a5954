import { LOCALES, type Language } from "@ondeixo/contract";
import { html } from "hono/html";
import type { Letter } from "./mailer";

type Html = ReturnType<typeof html>;

/** Hono's `html` escapes every value, so people's text stays text. */
export function page(language: Language, title: string, body: Html, footnote: string): string {
  return String(
    html`<!doctype html>
      <html lang="${LOCALES[language]}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width" />
        </head>
        <body
          style="margin: 0; background: #f8f5ee; color: #1a2422; font: 16px/1.5 Helvetica, Arial, sans-serif"
        >
          <div style="max-width: 560px; margin: 0 auto; overflow-wrap: anywhere">
            <div style="padding: 16px; background: #0b6e64; color: #ffffff; font-size: 20px">
              <b>Ondeixo</b>
            </div>
            <div style="padding: 24px 16px; background: #ffffff">
              <h1 style="margin: 0; font-size: 22px; line-height: 1.25">${title}</h1>
              ${body}
            </div>
            <p style="margin: 16px; color: #505c59; font-size: 13px">${footnote}</p>
          </div>
        </body>
      </html>`,
  );
}

type CodeWords = { subject: string; instruction: string; footnote: string };

export function codeLetter(
  language: Language,
  code: string,
  { subject, instruction, footnote }: CodeWords,
): Letter {
  const body = html`<p>${instruction}</p>
    <p
      style="padding: 16px; border-radius: 16px; background: #d9eee9; font: bold 26px monospace; letter-spacing: 3px; text-align: center"
    >
      ${code}
    </p>`;
  return {
    subject,
    text: [instruction, code, footnote].join("\n\n"),
    html: page(language, subject, body, footnote),
  };
}
