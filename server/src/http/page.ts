import { createHash } from 'node:crypto';

import type { Language } from '@rideshare/rules';
import type { FastifyReply } from 'fastify';

import { Html, html } from './html';

const STYLE = `
:root { color-scheme: light dark; --page: #fff; --text: #2e2b5e; --quiet: #4b5563; --edge: #6b7280;
  --action: #0b68c8; --on-action: #fff; --second: #e8ebf3; --tint: #eaf3fe; --danger: #b91c1c; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0b0a18; --text: #fff; --quiet: #c3c7dc; --edge: #9ca3af; --action: #6fb2ff;
    --on-action: #0b0a18; --second: #2e2b5e; --tint: #16294a; --danger: #fca5a5; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 'Atkinson Hyperlegible Next', system-ui, sans-serif; }
main, form, fieldset { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
main { max-width: 30rem; margin: 0 auto; padding: 32px 24px; gap: 16px; }
h1, h2, p { margin: 0; }
h1 { font-size: 1.875rem; line-height: 1.2; font-weight: 800; }
h2 { font-size: 1.125rem; margin-top: 16px; }
p { color: var(--quiet); }
a { color: var(--action); font-weight: 700; display: inline-block; padding: 12px 0; }
a span { display: inline-block; text-decoration: inherit; }
label, legend { font-weight: 700; }
fieldset { border: 0; margin: 0; padding: 0; }
input, button { font: inherit; color: inherit; }
input:not([type='radio']) { width: 100%; min-height: 56px; padding: 0 16px; background: none;
  border: 1px solid var(--edge); border-radius: 16px; }
input[aria-invalid='true'] { border: 2px solid var(--danger); }
button { min-height: 64px; padding: 8px 24px; border: 2px solid transparent; border-radius: 32px;
  background: var(--action); color: var(--on-action); font-size: 1.125rem; font-weight: 700; cursor: pointer; }
button.secondary { background: var(--second); color: var(--text); }
button:active { opacity: 0.8; }
:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
.note { padding: 16px; border-radius: 16px; background: var(--tint); color: var(--text); }
.error { color: var(--danger); font-weight: 700; }
`;

// There is no form-action rule, because browsers apply it to the redirect back to the app too.
const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export type Page = { language: Language; title: string; body: Html };

/** Sends a page that the server hosts itself. The title is also its heading. It has no scripts. */
export function sendPage(reply: FastifyReply, { language, title, body }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${new Html(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .send(page.markup);
}
