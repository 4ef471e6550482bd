import { paratransitStateAt, type ProfileInput, type Rider, toIso } from '@rideshare/rules';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { transact } from '../db/database';
import { lockRider } from './lock-rider';
import { type RiderRow, riders } from './tables';

export function toRider({ service, clock }: Context, rider: RiderRow): Rider {
  return {
    ...rider,
    paratransitState: paratransitStateAt(rider, service.zone.timezone, clock.now()),
    createdAt: toIso(rider.createdAt),
  };
}

function eligibilityAfter(rider: RiderRow, id: ProfileInput['paratransitId']): Partial<RiderRow> {
  if (id === undefined || id === rider.paratransitId) return {};
  const paratransitState = id === null ? 'none' : 'pending';
  return { paratransitId: id, paratransitState, paratransitExpires: null };
}

export function saveProfile(
  { db }: Context,
  riderId: string,
  { paratransitId, ...details }: ProfileInput,
): Promise<RiderRow> {
  return transact(db, async (tx) => {
    const rider = await lockRider(tx, riderId);
    const change = { ...details, ...eligibilityAfter(rider, paratransitId) };
    await tx.update(riders).set(change).where(eq(riders.id, riderId));
    return { ...rider, ...change };
  });
}
