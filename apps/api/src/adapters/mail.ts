import { createTransport } from "nodemailer";
import parseAddresses from "nodemailer/lib/addressparser";
import type { Settings } from "../config/env";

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
          // The mail server's own words quote the address, and a failed job's error is stored and logged.
          throw new Error(`The mail server didn't take a message (${error.responseCode ?? error.code})`);
        });
    },
  };
}

export function supportAddress({ SUPPORT_EMAIL, MAIL_FROM }: Settings): string {
  return SUPPORT_EMAIL ?? parseAddresses(MAIL_FROM, { flatten: true })[0]?.address ?? MAIL_FROM;
}
