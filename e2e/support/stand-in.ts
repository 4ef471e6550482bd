import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Not __dirname, which tsx gets wrong when an ES module imports this file.
const ROOT = resolve(__filename, '../../..');
const BUNDLE = join(ROOT, 'dist/server/main.js');
const SAMPLE = join(ROOT, 'server/sample');

/** Writes the bundled sample's service file with some keys replaced. */
function writeSampleWith(overrides, folder) {
  const sample = JSON.parse(readFileSync(join(SAMPLE, 'service.json'), 'utf8'));
  for (const key of ['feed', 'polygon', 'stops', 'streets']) {
    if (sample[key]) sample[key] = join(SAMPLE, sample[key]);
  }
  const file = join(folder, 'service.json');
  writeFileSync(file, JSON.stringify({ ...sample, ...overrides }));
  return file;
}

/**
 * Runs `rideshare stand-in` on a free port. `service` is the path of a service file, or an object
 * of keys to change in the bundled sample.
 */
export async function startStandIn(service) {
  const webDir = process.env.RIDESHARE_WEB_DIR ?? join(ROOT, 'dist/web');
  if (!existsSync(join(webDir, 'index.html'))) {
    throw new Error(`There is no web build in ${webDir}. Run "npm run build" first.`);
  }
  const isBundled = !process.env.RIDESHARE_WEB_DIR && existsSync(BUNDLE);
  const program = isBundled ? [BUNDLE] : ['--import', 'tsx', 'server/src/cli/main.ts'];
  const scratch = mkdtempSync(join(tmpdir(), 'rideshare-e2e-'));
  const file = typeof service === 'object' ? writeSampleWith(service, scratch) : service;
  const child = spawn(
    process.execPath,
    [...program, 'stand-in', '--port', '0', ...(file ? ['--service', file] : [])],
    {
      cwd: ROOT,
      env: { ...process.env, RIDESHARE_WEB_DIR: webDir },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit').finally(() => rmSync(scratch, { recursive: true }));

  const url = await new Promise((resolveUrl, reject) => {
    child.stdout.on('data', (text) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(text));
      if (address) resolveUrl(address[0]);
    });
    exited.then(([code]) => reject(new Error(`The stand-in exited with code ${code}`)), reject);
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
