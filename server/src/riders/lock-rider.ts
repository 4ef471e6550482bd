import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { ApiError } from '../http/api-error';
import { type RiderRow, riders } from './tables';

/** Queues behind the rider's other bookings, card changes and deletion, and reads the rider afresh. */
export async function lockRider(tx: Transaction, riderId: string): Promise<RiderRow> {
  const [rider] = await tx.select().from(riders).where(eq(riders.id, riderId)).for('no key update');
  if (!rider) throw new ApiError({ code: 'unauthorised' });
  return rider;
}
