import type { FleetVehicle } from '@rideshare/rules';
import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Fleet, Visit } from '../offers/planner/types';
import { runs } from './tables';

type StoredRuns = ReadonlyMap<string, { version: number; visits: readonly Visit[] }>;

const NO_VISITS: readonly Visit[] = [];
const lastRead = new WeakMap<Context, StoredRuns>();

/** Checks every run's version, but transfers only the runs that are newer than those known. */
async function readRuns(db: Database, known: StoredRuns): Promise<StoredRuns> {
  const newest = Math.max(0, ...[...known.values()].map(({ version }) => version));
  const rows = await db
    .select({
      vehicleId: runs.vehicleId,
      version: runs.version,
      visits: sql<Visit[] | null>`case when ${runs.version} > ${newest} then ${runs.visits} end`,
    })
    .from(runs);
  const current = new Map<string, { version: number; visits: readonly Visit[] }>();
  for (const { vehicleId, version, visits } of rows) {
    const run = visits ? { version, visits } : known.get(vehicleId);
    // Versions go backwards only when the database has been restored under a running server.
    if (run?.version !== version) return readRuns(db, new Map());
    current.set(vehicleId, run);
  }
  return current;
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
