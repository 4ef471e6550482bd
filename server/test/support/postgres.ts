import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_DIR = '/usr/lib/postgresql';
const debianDirs = existsSync(DEBIAN_DIR)
  ? readdirSync(DEBIAN_DIR).map((version) => join(DEBIAN_DIR, version, 'bin'))
  : [];

/** The folder of PostgreSQL's programs, or undefined where it is not installed. */
export const postgresBin = [...debianDirs, ...process.env.PATH.split(delimiter)].find((dir) =>
  existsSync(join(dir, 'initdb')),
);

export async function freePort() {
  const server = createServer();
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** PostgreSQL refuses to run as root. */
function serverUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Starts a throwaway PostgreSQL on loopback, with its default durability settings. */
export async function startPostgres() {
  const dir = mkdtempSync(join(tmpdir(), 'rideshare-postgres-'));
  const user = serverUser();
  if (user.uid) chownSync(dir, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(postgresBin, program), args, { ...user, cwd: dir });
  const port = await freePort();
  const options = `-p ${port} -k ${dir} -c listen_addresses=127.0.0.1`;
  const control = (...args) => run('pg_ctl', '-D', 'data', '-l', 'log', '-o', options, ...args);

  await run('initdb', '-D', 'data', '-U', 'rideshare', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await control('start');
  return {
    url: `postgres://rideshare@127.0.0.1:${port}/postgres`,
    /** Stops it as a power cut would, and starts it again. */
    crashAndRestart: () => control('restart', '-m', 'immediate'),
    async stop() {
      await control('stop', '-m', 'immediate');
      rmSync(dir, { recursive: true });
    },
  };
}
