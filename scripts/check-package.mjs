// Installs the last commit outside the checkout, from `npm pack` and from a git URL, and checks
// that each one serves the API and the web app without the React Native toolchain.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { filesUnder } from './lib/files.mjs';
import { announce, ROOT } from './lib/shell.mjs';

const { name, version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const scratch = mkdtempSync(join(tmpdir(), 'rideshare-package-'));

function runIn(cwd, program, ...args) {
  execFileSync(program, args, { cwd, stdio: 'inherit' });
}

async function addressOf(demo) {
  for await (const line of createInterface(demo.stdout)) {
    if (line.includes('http://')) return line.trim();
  }
  throw new Error('The demo ended without printing its address');
}

async function checkServed(address, webDir) {
  assert.equal((await (await fetch(`${address}/zone`)).json()).isSample, true);
  const page = await fetch(`${address}/my-trips`, { headers: { accept: 'text/html' } });
  const script = await fetch(address + /<script src="([^"]+)"/.exec(await page.text())[1]);
  assert.equal(script.status, 200);
  assert.match(script.headers.get('content-encoding'), /br|gzip/);
  await script.arrayBuffer();
  // npm is apt to leave out these, whose paths run through a folder named node_modules.
  for (const ending of ['.ttf', '.wasm']) {
    const file = filesUnder(webDir).find((path) => path.endsWith(ending));
    assert.ok(file, `The package has no ${ending} file`);
    const answer = await fetch(address + file.slice(webDir.length), { method: 'HEAD' });
    assert.equal(answer.status, 200);
  }
}

async function checkInstall(label, source) {
  announce(`Installing from ${label}`);
  const project = join(scratch, label.replaceAll(' ', '-'));
  const modules = join(project, 'node_modules');
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{ "private": true }');
  runIn(project, 'npm', 'install', '--no-audit', '--no-fund', source);
  const installed = readdirSync(modules).filter((folder) => !folder.startsWith('.'));
  assert.deepEqual(installed.sort(), ['@electric-sql', name]);

  const demo = spawn(join(modules, '.bin/rideshare'), ['demo', '--port', '0'], {
    cwd: project,
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  try {
    await checkServed(await addressOf(demo), join(modules, name, 'dist/web'));
  } finally {
    demo.kill();
    await exited;
  }
  console.log(`Installed from ${label}, the demo serves the API and the web app.`);
}

try {
  const clone = join(scratch, 'clone');
  runIn(ROOT, 'git', 'clone', '--quiet', '.', clone);
  runIn(clone, 'npm', 'pack', '--loglevel', 'warn');
  await checkInstall('a tarball', join(clone, `${name}-${version}.tgz`));
  await checkInstall('a git URL', `git+${pathToFileURL(clone)}`);
} finally {
  rmSync(scratch, { recursive: true });
}
