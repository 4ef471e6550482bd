import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

/** A rider is waiting on the sign-in page, so a silent mail server must fail soon. */
const TIMEOUT = 10_000;

/** `url` is `smtp://user:password@host:587` or `smtps://…`. */
export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return { send: async (mail) => void (await transport.sendMail({ ...mail, from })) };
}
