import { lte } from 'drizzle-orm';

import type { Context } from '../context';
import { CODE_QUOTA_PERIOD } from './sign-in-codes';
import { authorisationCodes, sessions, signInCodes } from './tables';

export async function sweepAuth({ db, clock, live }: Context): Promise<void> {
  const now = clock.now();
  await db.delete(signInCodes).where(lte(signInCodes.sentAt, now - CODE_QUOTA_PERIOD));
  await db.delete(authorisationCodes).where(lte(authorisationCodes.expiresAt, now));
  const ended = await db.delete(sessions).where(lte(sessions.expiresAt, now)).returning();
  if (ended.length > 0) live.endSessions(ended.map(({ id }) => id));
}
