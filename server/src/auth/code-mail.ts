import type { Language } from '@rideshare/rules';

import { html } from '../http/html';
import type { Mail } from './mailer';
import { SIGN_IN_TEXT } from './sign-in-text';

export function codeMail(to: string, code: string, service: string, language: Language): Mail {
  const text = SIGN_IN_TEXT[language];
  const subject = text.mailSubject(code);
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="font: 1rem/1.5 sans-serif">
        <main>
          <h1 style="font-size: 1.25rem">${text.mailLead(service)} ${code}</h1>
          <p>${text.mailNote}</p>
        </main>
      </body>
    </html>`;
  return {
    to,
    subject,
    text: `${text.mailLead(service)} ${code}\n\n${text.mailNote}\n`,
    html: page.markup,
  };
}
