import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';

import type { Mailer } from './mailer';

/** A rider is waiting on the sign-in page, so a silent mail server must fail soon. */
const TIMEOUT = 10_000;

/** `url` is `smtp://user:password@host:587` or `smtps://…`. */
export function createSmtpMailer(url: string, from: string, log: Logger): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  // Otherwise the first to learn of a wrong setting would be a rider. Those signed in need no mail.
  transport
    .verify()
    .catch((err) => log.error({ err }, 'The mail server at SMTP_URL cannot be used'));
  return { send: async (mail) => void (await transport.sendMail({ ...mail, from })) };
}
