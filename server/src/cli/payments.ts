import { DAY } from '@rideshare/rules';
import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { type Difference, reconcile, type Reconciliation } from '../payments/reconcile';
import { CommandError } from './command-error';
import type { WithContext } from './with-context';

const MEANINGS: Record<Difference['kind'], string> = {
  missing: 'The processor has no such hold',
  unknown: 'We have no record of this hold',
  amount: 'The amounts differ',
  state: 'The states differ',
  capture_failed: 'The fare could not be collected',
  stuck: 'Calls to the processor keep failing',
};

const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

function parseDays(text: string): number {
  const days = z.coerce.number().int().min(1).max(3650).safeParse(text);
  if (days.success) return days.data;
  throw new InvalidArgumentError('Expected a whole number from 1 to 3650.');
}

function describeSide(side: Difference['ours']): string {
  return side ? `${dollars.format(side.amountCents / 100)} ${side.state}` : 'nothing';
}

function describe({ holdsChecked, differences }: Reconciliation): string {
  const lines = differences.map(
    ({ kind, holdId, tripId, ours, theirs }) =>
      `${holdId}  ${MEANINGS[kind]}. Ours: ${describeSide(ours)}. ` +
      `Processor: ${describeSide(theirs)}.${tripId ? ` Trip ${tripId}.` : ''}`,
  );
  return [...lines, `Holds checked: ${holdsChecked}. To look into: ${lines.length}.`].join('\n');
}

export function addPaymentsCommand(program: Command, withContext: WithContext): void {
  program
    .command('payments')
    .description('check the fares collected')
    .command('reconcile')
    .description("compare our records with the card processor's; exit 1 if they differ")
    .option('--days <days>', 'how far back to look', parseDays, 7)
    .option('--json', 'print JSON')
    .action(({ days, json }: { days: number; json?: boolean }) =>
      withContext(async (context) => {
        const result = await reconcile(context, context.clock.now() - days * DAY).catch(
          (error: Error) => {
            throw new CommandError(`The records could not be compared: ${error.message}`);
          },
        );
        console.log(json ? JSON.stringify(result, null, 2) : describe(result));
        // A lost fare is listed for ever, but the books agree on it.
        if (result.differences.some(({ kind }) => kind !== 'capture_failed')) process.exitCode = 1;
      }),
    );
}
