import { withTimeout } from "es-toolkit";
import { Socket } from "node:net";
import { createTransport } from "nodemailer";

export type Letter = { subject: string; text: string; html: string };
export type Mailer = (message: Letter & { to: string }) => Promise<void>;

export class MailError extends Error {}

/** In all, which leaves time to answer before the app gives up at 15 seconds. */
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  return async (message) => {
    // With a socket of our own, a send that runs out of time really stops and cannot arrive later.
    const socket = new Socket().on("error", () => {});
    const transport = createTransport({ url, socket });
    await withTimeout(() => transport.sendMail({ from, ...message }), TIMEOUT_MS).catch((error) => {
      socket.destroy();
      // Only the code: a mail server's own words can hold an address.
      throw new MailError(`SMTP failed: ${error.responseCode ?? error.code ?? error.name}`);
    });
  };
}
