import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { buildServer } from './build-server.mjs';
import { buildWeb } from './build-web.mjs';
import { filesUnder } from './files.mjs';
import { announce, ROOT } from './shell.mjs';

const SHARED_INPUTS = ['packages/rules/src', 'package.json', 'package-lock.json', 'scripts/lib'];
const appSettings = readdirSync(ROOT).filter((name) =>
  /^((app|babel|metro|tailwind)\.config\.|tsconfig\.json|global\.css|\.env)/.test(name),
);

const PARTS = [
  { name: 'server', title: 'Bundling the server', build: buildServer, inputs: ['server/src'] },
  {
    name: 'web',
    title: 'Building the web app (a minute or two, and only when it has changed)',
    build: buildWeb,
    inputs: ['src', 'assets', 'public', ...appSettings],
  },
];

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap((path) =>
    filesUnder(join(ROOT, path)),
  )) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(inlined.sort())).digest('hex');
}

/** Builds dist/server and dist/web, each only if what it is made from has changed. */
export async function ensureBuilt() {
  for (const { name, title, build, inputs } of PARTS) {
    const outDir = join(ROOT, 'dist', name);
    const stamp = `${outDir}.stamp`;
    const current = fingerprint(inputs);
    if ([outDir, stamp].every(existsSync) && readFileSync(stamp, 'utf8') === current) continue;
    announce(title);
    for (const path of [stamp, outDir]) rmSync(path, { recursive: true, force: true });
    await build(outDir);
    writeFileSync(stamp, current);
  }
}
