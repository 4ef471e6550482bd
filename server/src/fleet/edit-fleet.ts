import { sql } from 'drizzle-orm';
import pLimit, { type LimitFunction } from 'p-limit';

import type { Context } from '../context';
import { lockFleet, transact, type Transaction } from '../db/database';
import { type Fleet, type Run, withRuns } from '../offers/planner';
import { oncePer } from '../once-per';
import { readFleet } from './read-fleet';
import { runs } from './tables';

/** A transaction that holds the fleet lock, and the plan as it stands within it. */
export type FleetEdit = {
  tx: Transaction;
  context: Context;
  fleet: Fleet;
};

// Waiting here and not on the lock leaves the pool's connections free for other calls.
const queueOf = oncePer<Context, LimitFunction>(() => pLimit(1));

export function replaceRuns(edit: FleetEdit, changed: readonly Run[]): void {
  edit.fleet = withRuns(edit.fleet, changed);
}

export function runOf({ fleet }: FleetEdit, vehicleId: string): Run | undefined {
  return fleet.runs.find(({ vehicle }) => vehicle.id === vehicleId);
}

async function saveRuns(tx: Transaction, changed: Run[]): Promise<void> {
  if (changed.length === 0) return;
  const version = sql`nextval('run_versions')`;
  await tx
    .insert(runs)
    .values(changed.map(({ vehicle, visits }) => ({ vehicleId: vehicle.id, version, visits })))
    .onConflictDoUpdate({
      target: runs.vehicleId,
      set: { version: sql`excluded.version`, visits: sql`excluded.visits` },
    });
}

/**
 * The one way to change the plan or a trip's state. Edits run one at a time across all processes,
 * so `work` must never wait on anything but the database.
 */
export function editFleet<T>(context: Context, work: (edit: FleetEdit) => Promise<T>): Promise<T> {
  return queueOf(context)(() =>
    transact(context.db, async (tx) => {
      await lockFleet(tx);
      const before = await readFleet(tx, context);
      const edit = { tx, context, fleet: before };
      const result = await work(edit);
      const changed = edit.fleet.runs.filter((run, i) => run.visits !== before.runs[i]?.visits);
      await saveRuns(tx, changed);
      return result;
    }),
  );
}
