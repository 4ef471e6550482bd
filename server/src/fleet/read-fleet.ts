import type { FleetVehicle } from '@rideshare/rules';
import { gte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import type { Fleet, Visit } from '../offers/planner/types';
import { runs } from './tables';

type StoredRuns = ReadonlyMap<string, { version: number; visits: readonly Visit[] }>;

const NO_VISITS: readonly Visit[] = [];
const lastRead = new WeakMap<Context, StoredRuns>();

const newest = sql.placeholder('newest');

// The newest known run comes back too, without its visits, so that there is a row for the sum.
const runsSince = preparedOnce((db) =>
  db
    .select({
      vehicleId: runs.vehicleId,
      version: runs.version,
      visits: sql<Visit[] | null>`case when ${runs.version} > ${newest} then ${runs.visits} end`,
      sumOfVersions: sql`(select sum(version) from runs)`.mapWith(Number),
    })
    .from(runs)
    .where(gte(runs.version, newest))
    .prepare('runs_since'),
);

function versionsOf(stored: StoredRuns): number[] {
  return Array.from(stored.values(), ({ version }) => version);
}

/** Transfers only the runs that are newer than those known. */
async function readRuns(db: Database, known: StoredRuns): Promise<StoredRuns> {
  const rows = await runsSince(db).execute({ newest: Math.max(0, ...versionsOf(known)) });
  const current = new Map(known);
  for (const { vehicleId, version, visits } of rows) {
    if (visits) current.set(vehicleId, { version, visits });
  }
  // The sums differ only if the table was emptied or restored under a running server.
  const sum = versionsOf(current).reduce((total, version) => total + version, 0);
  return sum === (rows[0]?.sumOfVersions ?? 0) ? current : readRuns(db, new Map());
}

/** Stands for a vehicle that has left the service file: with no seats, it must shed its rides. */
function retiredVehicle(id: string): FleetVehicle {
  return { id, plate: id, colour: '', capacity: 0, wheelchairSpaces: 0 };
}

/** The committed plan with the latest positions. Never call it after writing runs in `db`. */
export async function readFleet(db: Database, context: Context): Promise<Fleet> {
  const { service, live, clock } = context;
  const stored = await readRuns(db, lastRead.get(context) ?? new Map());
  lastRead.set(context, stored);

  const inService = service.vehicles.map((vehicle) => ({
    vehicle,
    position: live.positions.get(vehicle.id) ?? null,
    visits: stored.get(vehicle.id)?.visits ?? NO_VISITS,
  }));
  const ids = new Set(service.vehicles.map(({ id }) => id));
  const retired = [...stored]
    .filter(([id, { visits }]) => !ids.has(id) && visits.length > 0)
    .map(([id, { visits }]) => ({ vehicle: retiredVehicle(id), position: null, visits }));
  return {
    now: clock.now(),
    listeningSince: live.listeningSince,
    travel: service.travel,
    runs: [...inService, ...retired],
  };
}
