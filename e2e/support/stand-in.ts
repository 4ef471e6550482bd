import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { writeSampleService } from '../../test/shared/sample-service';
import { addressOf } from '../../test/shared/server-process';

// Not __dirname, which tsx gets wrong when an ES module imports this file.
const ROOT = resolve(__filename, '../../..');
const BUNDLE = join(ROOT, 'dist/server/main.js');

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
  const file = typeof service === 'object' ? writeSampleService(scratch, service) : service;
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

  return {
    url: await addressOf(child),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
