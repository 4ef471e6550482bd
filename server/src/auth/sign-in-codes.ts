import { randomInt, randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@rideshare/rules';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { transact } from '../db/database';
import { hashSecret } from './sessions';
import { signInCodes } from './tables';

/** Long enough for a rider who switches apps slowly. */
export const CODE_MINUTES = 15;
export const CODE_QUOTA_PERIOD = HOUR;
const CODES_PER_PERIOD = 5;
const ATTEMPTS_PER_CODE = 5;

/** A new six-digit code, or null when the address has had its share for now. */
export function issueCode({ db, clock }: Context, email: string): Promise<string | null> {
  return transact(db, async (tx) => {
    // The two-key form keeps these locks apart from the fleet's.
    await tx.execute(sql`select pg_advisory_xact_lock(0, hashtext(${email}))`);
    const sentAt = clock.now();
    const isRecent = gt(signInCodes.sentAt, sentAt - CODE_QUOTA_PERIOD);
    const sent = await tx.$count(signInCodes, and(eq(signInCodes.email, email), isRecent));
    if (sent >= CODES_PER_PERIOD) return null;

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await tx.insert(signInCodes).values({
      id: randomUUID(),
      email,
      codeHash: hashSecret(code),
      attemptsLeft: ATTEMPTS_PER_CODE,
      sentAt,
    });
    return code;
  });
}

/** A code that could not be mailed must not use up the address's share. */
export async function withdrawCode({ db }: Context, email: string, code: string): Promise<void> {
  await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashSecret(code))));
}

/** Any live code will do, since mails can arrive out of order. An attempt counts against them all. */
export function checkCode(
  { db, clock }: Context,
  email: string,
  typed: string,
): Promise<'right' | 'wrong' | 'spent'> {
  return transact(db, async (tx) => {
    const live = await tx
      .update(signInCodes)
      .set({ attemptsLeft: sql`${signInCodes.attemptsLeft} - 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          gt(signInCodes.attemptsLeft, 0),
          gt(signInCodes.sentAt, clock.now() - CODE_MINUTES * MINUTE),
        ),
      )
      .returning();
    const typedHash = hashSecret(typed.replace(/\D/g, ''));
    if (live.some(({ codeHash }) => codeHash === typedHash)) {
      await tx.delete(signInCodes).where(eq(signInCodes.email, email));
      return 'right';
    }
    return live.some(({ attemptsLeft }) => attemptsLeft > 0) ? 'wrong' : 'spent';
  });
}
