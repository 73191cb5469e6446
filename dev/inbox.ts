import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { Mail } from "../apps/api/src/adapters/mail";

const WAIT_MS = 30_000;

export interface Inbox {
  smtpUrl: string;
  mails: Mail[];
  /** The oldest mail to this address that hasn't been taken yet, waiting for one if need be. */
  take(to: string): Promise<Mail>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox(port = 0): Promise<Inbox> {
  const mails: Mail[] = [];
  const taken = new Set<Mail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        arrivals.emit("mail");
        done();
      }, done);
    },
  });
  // A sender that is killed mid-message is no fault of the inbox.
  smtp.on("error", () => {});
  const server = smtp.listen(port, "127.0.0.1");
  await once(server, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    async take(to) {
      const signal = AbortSignal.timeout(WAIT_MS);
      for (;;) {
        const mail = mails.find((candidate) => candidate.to === to && !taken.has(candidate));
        if (mail) {
          taken.add(mail);
          return mail;
        }
        await once(arrivals, "mail", { signal });
      }
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
