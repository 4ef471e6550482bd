import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const TOOL_SETTINGS = {
  PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function start(command, output) {
  const env = { ...process.env, ...TOOL_SETTINGS };
  return spawn(command, { cwd: ROOT, shell: true, stdio: ['ignore', output, output], env });
}

function fail(command) {
  console.error(`\nFailed: ${command}`);
  process.exit(1);
}

/** Runs a command line in the project's root, showing its output. True if it succeeded. */
export async function succeeds(command) {
  const [code] = await once(start(command, 'inherit'), 'exit');
  return code === 0;
}

/** Like `succeeds`, but a failure ends the script. */
export async function run(command) {
  if (!(await succeeds(command))) fail(command);
}

/** Like `succeeds`, but the output is shown only after a failure. */
export async function succeedsQuietly(command) {
  const child = start(command, 'pipe');
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const [code] = await once(child, 'close');
  if (code !== 0) console.log(`\n> ${command}\n${Buffer.concat(output)}`);
  return code === 0;
}

/** Like `run`, for a long and talkative tool: it shows a dot every 2 s, and its output on failure. */
export async function runQuietly(command) {
  const progress = setInterval(() => process.stdout.write('.'), 2000);
  if (!(await succeedsQuietly(command))) fail(command);
  clearInterval(progress);
  console.log(' done');
}

export function announce(step) {
  console.log(`\n> ${step}`);
}
