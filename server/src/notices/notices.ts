import { randomUUID } from 'node:crypto';

import { type Notice, type NoticeType, toIso } from '@rideshare/rules';

import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { notices } from './tables';

export function toNotice(row: typeof notices.$inferSelect): Notice {
  const { id, riderId, tripId, type, sentAt } = row;
  return { id, riderId, tripId, type, sentAt: toIso(sentAt) };
}

/** A rider gets each type of notice once per occasion, such as a trip or an expiry date. */
export async function sendNotice(
  tx: Transaction,
  { clock, live }: Context,
  notice: { riderId: string; type: NoticeType; tripId: string | null; occasion: string },
): Promise<void> {
  const [row] = await tx
    .insert(notices)
    .values({ ...notice, id: randomUUID(), sentAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  if (row) tx.afterCommit(() => live.sendNotice(toNotice(row)));
}
