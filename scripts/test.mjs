// Runs every check, or with --acceptance only the acceptance checks. A failure stops nothing.
import { ensureInstalled } from './lib/install.mjs';
import { ensureBrowser, hasPostgres } from './lib/programs.mjs';
import { announce, succeeds, succeedsQuietly } from './lib/shell.mjs';

const NO_BROWSER = 'no Chromium was found or could be installed (see RIDESHARE_BROWSER)';
const build = { name: 'Build', command: 'node scripts/build.mjs' };

const SOURCE_CHECKS = [
  { name: 'Lint', command: 'eslint . --max-warnings 0' },
  { name: 'Format', command: 'prettier --check .' },
  { name: 'Types', command: 'npm run -s typecheck' },
  { name: 'Phone projects', command: 'npm run -s test:phone -- projects' },
  { name: 'Rules and server', command: 'npm run -s test:server -- --maxWorkers 50%' },
];

// Two runs of Metro must not overlap, since each begins by emptying NativeWind's cache.
const BUNDLES = [build, { name: 'Phone bundles', command: 'npm run -s test:phone -- bundles' }];

function appTests(jestOptions = '', playwrightOptions = '') {
  return [
    { name: 'App, as iOS and Android', command: `npm run -s test:app -- ${jestOptions}` },
    { name: 'Browser', command: `npm run -s test:e2e -- ${playwrightOptions}`, needsBrowser: true },
  ];
}

// Tests start their own servers, and must never reach a developer's database or service.
for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'RIDESHARE_SERVICE', 'RIDESHARE_WEB_DIR']) {
  delete process.env[name];
}

const isStrict = process.env.CI === 'true';

function notRun(name, reason, isFailure = isStrict) {
  return { name, outcome: 'NOT RUN', note: reason, isFailure };
}

async function runPart({ name, command, needsBrowser }, isInBackground) {
  if (!isInBackground) announce(name);
  if (needsBrowser && !(await ensureBrowser())) return notRun(name, NO_BROWSER);
  const started = Date.now();
  const hasPassed = await (isInBackground ? succeedsQuietly(command) : succeeds(command));
  const note = `${Math.round((Date.now() - started) / 1000)} s`;
  return { name, outcome: hasPassed ? 'passed' : 'FAILED', note, isFailure: !hasPassed };
}

async function runInTurn(parts, { isInBackground = false } = {}) {
  const results = [];
  for (const part of parts) results.push(await runPart(part, isInBackground));
  return results;
}

async function runEverything() {
  // Neither the checks nor Metro can keep two cores busy alone.
  const bundling = runInTurn(BUNDLES, { isInBackground: true });
  const checked = await runInTurn(SOURCE_CHECKS);
  announce('Bundling for the web and for phones');
  return [...checked, ...(await bundling), ...(await runInTurn(appTests()))];
}

function runAcceptance() {
  return runInTurn([build, ...appTests('-t "Acceptance check"', '-g "Acceptance check"')]);
}

await ensureInstalled();
const isAcceptance = process.argv.includes('--acceptance');
const results = await (isAcceptance ? runAcceptance() : runEverything());
if (!isAcceptance && !hasPostgres()) {
  results.push(notRun('Tests on PostgreSQL', 'PostgreSQL is not installed'));
}
if (!process.env.RIDESHARE_DATA) {
  results.push(notRun('Tests on real feeds', 'RIDESHARE_DATA does not name their folder', false));
}

console.log('\nSummary');
for (const { name, outcome, note } of results) {
  console.log(`  ${name.padEnd(25)} ${outcome.padEnd(8)} ${note}`);
}
process.exitCode = results.some(({ isFailure }) => isFailure) ? 1 : 0;
