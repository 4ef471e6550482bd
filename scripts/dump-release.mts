// Stores a small database in this release's format, which every later release must open.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY, MINUTE } from '@rideshare/rules';

import { hashSecret } from '../server/src/auth/sessions';
import { openDatabase, START, startServer } from '../server/test/support/harness';
import { postgresBin, startPostgres } from '../server/test/support/postgres';
import { approve, bookRide, drive, parkVans, runUntil } from '../server/test/support/rides';
import { corner } from '../server/test/support/test-service';

const postgres = await startPostgres();
const database = await openDatabase(postgres.url);
const server = await startServer({ database });
await parkVans(server);

const rider = await server.addRider({
  email: 'release@example.org',
  accessibilityNeeds: ['wheelchair'],
  paratransitId: 'P-1',
});
await approve(server, rider, '2030-01-01');
await rider.post('/places', { label: 'Home', ...corner(1, 1) });
const completed = await bookRide(rider, { passengers: 2 });
await drive(server, completed, 'assigned', 'arrived', 'boarded', 'completed');
await rider.post(`/trips/${completed.id}/rating`, { rating: 5, comment: 'On time' });
await runUntil(server, START + MINUTE);
await bookRide(rider, { at: START + DAY, enhancedOptions: ['companion'] });
await database.pool.query('update sessions set id = $1', [hashSecret('release-token')]);

const flags = ['--inserts', '--no-owner', '--no-privileges'];
const dump = execFileSync(join(postgresBin, 'pg_dump'), [...flags, postgres.url], {
  encoding: 'utf8',
});
const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
// Lines that start with a backslash are for psql alone.
const statements = dump.split('\n').filter((line) => line && !/^(--|\\)/.test(line));
writeFileSync(`server/test/releases/${version}.sql`, `${statements.join('\n')}\n`);

await server.close();
await database.close();
await postgres.stop();
