import { createTransport } from "nodemailer";
import parseAddresses from "nodemailer/lib/addressparser";
import type { Settings } from "../config/env";
import { Outage } from "../lib/outage";

/** Plain text only, so what users typed can't become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({ url: SMTP_URL, connectionTimeout: 15_000, socketTimeout: 60_000 });
  return {
    async send(mail) {
      await transport
        .sendMail({ from: MAIL_FROM, ...mail })
        .catch((error: { code?: string; responseCode?: number }) => {
          const isRefusedForGood = (error.responseCode ?? 0) >= 500 && error.code !== "EAUTH";
          // The mail server's own words quote the address, and a failed job's error is stored and logged.
          const message = `The mail server didn't take a message (${error.responseCode ?? error.code})`;
          throw isRefusedForGood ? new Error(message) : new Outage(message);
        });
    },
  };
}

export function supportAddress({ SUPPORT_EMAIL, MAIL_FROM }: Settings): string {
  return SUPPORT_EMAIL ?? parseAddresses(MAIL_FROM, { flatten: true })[0]?.address ?? MAIL_FROM;
}
