import { MINUTE, SECOND } from '@rideshare/rules';

/** How long claimed work stays with one worker. After a crash, another takes it up this late. */
export const LEASE = MINUTE;

/** The failures in a row, about a minute's worth, after which somebody should be told. */
export const WORRYING_FAILURES = 6;

export function retryDelay(failures: number): number {
  return Math.min(2 ** failures * SECOND, 15 * MINUTE);
}
