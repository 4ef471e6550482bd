import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { DAY } from '@rideshare/rules';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../context';
import { type RiderRow, riders } from '../riders/tables';
import { sessions } from './tables';

export type Session = { id: string; expiresAt: number; rider: RiderRow };

const SESSION_LIFETIME = 90 * DAY;

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Starts a session for a proven email address, making the rider on first use. */
export async function signIn(
  { db, clock }: Context,
  email: string,
): Promise<{ token: string; riderId: string }> {
  const [rider] = await db
    .insert(riders)
    .values({ id: randomUUID(), authSubject: randomUUID(), email, createdAt: clock.now() })
    .onConflictDoUpdate({ target: riders.email, set: { email } })
    .returning({ id: riders.id });
  if (!rider) throw new Error('The rider was not stored');
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({
      id: hashSecret(token),
      riderId: rider.id,
      expiresAt: clock.now() + SESSION_LIFETIME,
    });
  return { token, riderId: rider.id };
}

export async function findSession({ db, clock }: Context, token: string): Promise<Session | null> {
  const [session] = await db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt, rider: riders })
    .from(sessions)
    .innerJoin(riders, eq(riders.id, sessions.riderId))
    .where(and(eq(sessions.id, hashSecret(token)), gt(sessions.expiresAt, clock.now())));
  return session ?? null;
}
