import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll } from 'vitest';

import { buildServer } from '../../../scripts/lib/build-server.mjs';
import { ROOT } from '../../../scripts/lib/shell.mjs';
import { addressOf } from '../../../test/shared/server-process';

/**
 * Gives a test file the `rideshare` command as it is shipped. Commands run in the empty folder
 * `cwd`, with only the given environment, and any still running are killed when the file ends.
 */
export function bundledCommand() {
  const cwd = mkdtempSync(join(tmpdir(), 'rideshare-command-'));
  // The bundle finds migrations and the sample two folders above itself.
  mkdirSync(join(ROOT, '.data'), { recursive: true });
  const bundle = mkdtempSync(join(ROOT, '.data/bundle-'));
  const running = new Set();

  beforeAll(() => buildServer(bundle));
  afterAll(async () => {
    await Promise.all([...running].map((command) => command.stop('SIGKILL')));
    for (const folder of [cwd, bundle]) rmSync(folder, { recursive: true });
  });

  function launch(args, env = {}) {
    const child = spawn(process.execPath, [join(bundle, 'main.js'), ...args], { cwd, env });
    const command = {
      child,
      stdout: '',
      stderr: '',
      ended: once(child, 'close').then(([code]) => {
        running.delete(command);
        return { code, stdout: command.stdout, stderr: command.stderr };
      }),
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return command.ended;
      },
    };
    child.stdout.on('data', (text) => (command.stdout += text));
    child.stderr.on('data', (text) => (command.stderr += text));
    running.add(command);
    return command;
  }

  /** Resolves once a server has printed its address, which is then its `url`. */
  async function start(args, env) {
    const command = launch(args, env);
    const url = await addressOf(command.child, () => command.stderr);
    return Object.assign(command, { url });
  }

  return { cwd, start, run: (args, env) => launch(args, env).ended };
}
