import type { FleetVehicle } from '@rideshare/rules';
import { sum } from 'd3-array';
import { gte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Fleet, Visit } from '../offers/planner/types';
import { oncePer } from '../once-per';
import type { Service } from '../service/service';
import { runs } from './tables';

type StoredRun = { vehicleId: string; version: number; visits: readonly Visit[] };

/** The table as a process last read it. */
type Snapshot = {
  byVehicle: ReadonlyMap<string, StoredRun>;
  newest: number;
  sumOfVersions: number;
};

const NO_VISITS: readonly Visit[] = [];
const lastRead = new WeakMap<Context, Snapshot>();

const newest = sql.placeholder('newest');

// The newest known run comes back too, without its visits, so that there is a row for the sum.
const runsSince = oncePer((db: Database) =>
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

/** Of two runs for one vehicle, the later stands. */
function snapshotOf(stored: readonly StoredRun[]): Snapshot {
  const byVehicle = new Map(stored.map((run) => [run.vehicleId, run]));
  const versions = Array.from(byVehicle.values(), ({ version }) => version);
  return { byVehicle, newest: Math.max(0, ...versions), sumOfVersions: sum(versions) };
}

/** Transfers only the runs that are newer than those known. */
async function readRuns(db: Database, known = snapshotOf([])): Promise<Snapshot> {
  const rows = await runsSince(db).execute({ newest: known.newest });
  const newer = rows.flatMap(({ visits, ...run }) => (visits ? { ...run, visits } : []));
  const current = newer.length > 0 ? snapshotOf([...known.byVehicle.values(), ...newer]) : known;
  // The sums differ only if the table was emptied or restored under a running server.
  return current.sumOfVersions === (rows[0]?.sumOfVersions ?? 0) ? current : readRuns(db);
}

export const vehicleIdsOf = oncePer(
  ({ vehicles }: Service) => new Set(vehicles.map(({ id }) => id)),
);

/** Stands for a vehicle that has left the service file: with no seats, it must shed its rides. */
function retiredVehicle(id: string): FleetVehicle {
  return { id, plate: id, colour: '', capacity: 0, wheelchairSpaces: 0 };
}

/** The committed plan with the latest positions. Never call it after writing runs in `db`. */
export async function readFleet(db: Database, context: Context): Promise<Fleet> {
  const { service, live, clock } = context;
  const stored = await readRuns(db, lastRead.get(context));
  lastRead.set(context, stored);

  const inService = service.vehicles.map((vehicle) => ({
    vehicle,
    position: live.positions.get(vehicle.id) ?? null,
    visits: stored.byVehicle.get(vehicle.id)?.visits ?? NO_VISITS,
  }));
  const ids = vehicleIdsOf(service);
  const retired = [...stored.byVehicle.values()]
    .filter(({ vehicleId, visits }) => !ids.has(vehicleId) && visits.length > 0)
    .map(({ vehicleId, visits }) => ({
      vehicle: retiredVehicle(vehicleId),
      position: null,
      visits,
    }));
  return {
    now: clock.now(),
    listeningSince: live.listeningSince,
    travel: service.travel,
    runs: [...inService, ...retired],
  };
}
