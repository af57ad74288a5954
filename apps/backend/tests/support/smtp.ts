import { simpleParser, type ParsedMail } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

export type CaughtMail = ParsedMail & { recipient: string };

/** A real SMTP server on this machine. It refuses "refused@…" and never answers for "stalled@…". */
export async function startMailCatcher() {
  const inbox: CaughtMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _connection, answer) {
      if (address.startsWith("refused@")) answer(new Error("No such mailbox"));
      else if (!address.startsWith("stalled@")) answer();
    },
    onData(stream, { envelope }, answer) {
      const recipient = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream).then((mail) => {
        inbox.push({ ...mail, recipient });
        answer();
      }, answer);
    },
  });
  const server = smtp.on("error", () => {}).listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    inbox,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
