import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { DAY } from '@rideshare/rules';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Database } from '../db/database';
import { oncePer } from '../once-per';
import { type RiderRow, riders } from '../riders/tables';
import { sessions } from './tables';

export type Session = { id: string; expiresAt: number; rider: RiderRow };

export const SESSION_LIFETIME = 90 * DAY;

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** The rider with a proven email address, who is made on first use. */
export async function riderWithEmail({ db, clock }: Context, email: string): Promise<RiderRow> {
  const [rider] = await db
    .insert(riders)
    .values({ id: randomUUID(), authSubject: randomUUID(), email, createdAt: clock.now() })
    .onConflictDoUpdate({ target: riders.email, set: { email } })
    .returning();
  if (!rider) throw new Error('The rider was not stored');
  return rider;
}

export async function signIn(
  context: Context,
  email: string,
): Promise<{ token: string; riderId: string }> {
  const { id: riderId } = await riderWithEmail(context, email.toLowerCase());
  const token = randomBytes(32).toString('base64url');
  const expiresAt = context.clock.now() + SESSION_LIFETIME;
  await context.db.insert(sessions).values({ id: hashSecret(token), riderId, expiresAt });
  return { token, riderId };
}

export async function signOut({ db, live }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  live.endSessions([sessionId]);
}

/** Built once: Drizzle takes longer to build a small query than PostgreSQL takes to answer it. */
const sessionById = oncePer((db: Database) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt, rider: riders })
    .from(sessions)
    .innerJoin(riders, eq(riders.id, sessions.riderId))
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('session_by_id'),
);

export async function findSession({ db, clock }: Context, token: string): Promise<Session | null> {
  const [session] = await sessionById(db).execute({ id: hashSecret(token) });
  return session && session.expiresAt > clock.now() ? session : null;
}
