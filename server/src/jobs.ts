import { MINUTE, SECOND } from '@rideshare/rules';

import { sweepAuth } from './auth/sweep';
import type { Context } from './context';
import { sweepRequests } from './offers/requests';
import { runPaymentWork } from './payments/worker';
import { type Halt, repeat } from './repeat';
import { tendParatransit } from './riders/paratransit';
import { tendTrips } from './trips/timers';

/** A job does all that is due, and may run in several processes at once. */
export type Job = { name: string; every: number; run: (context: Context) => Promise<void> };

export const JOBS: Job[] = [
  { name: 'trips', every: 5 * SECOND, run: tendTrips },
  { name: 'payments', every: SECOND, run: runPaymentWork },
  { name: 'paratransit', every: MINUTE, run: tendParatransit },
  { name: 'sign-ins', every: MINUTE, run: sweepAuth },
  { name: 'requests', every: MINUTE, run: sweepRequests },
];

/** What a failed run left undone is still due at the next one. */
export async function runJob(context: Context, job: Job): Promise<void> {
  try {
    await job.run(context);
  } catch (error) {
    context.log.error({ err: error, job: job.name }, 'A job failed');
  }
}

/** Each job has its own loop, so that a slow card processor does not hold up trips. */
export function startJobs(context: Context, jobs: Job[]): Halt {
  const halts = jobs.map((job) => repeat(job.every, () => runJob(context, job)));
  return async () => void (await Promise.all(halts.map((halt) => halt())));
}
