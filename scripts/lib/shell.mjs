import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const TOOL_SETTINGS = {
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a command line in the project's root, showing its output. True if it succeeded. */
export async function succeeds(command) {
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...TOOL_SETTINGS },
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}

/** Like `succeeds`, but a failure ends the script. */
export async function run(command) {
  if (await succeeds(command)) return;
  console.error(`\nFailed: ${command}`);
  process.exit(1);
}

export function announce(step) {
  console.log(`\n> ${step}`);
}
