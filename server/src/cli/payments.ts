import { DAY } from '@rideshare/rules';
import type { Command } from 'commander';

import { type Difference, reconcile, type Reconciliation } from '../payments/reconcile';
import { causeOf, CommandError } from './command-error';
import { wholeNumber } from './options';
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
    .option('--days <days>', 'how far back to look', wholeNumber(1, 3650), 7)
    .option('--json', 'print JSON')
    .action(({ days, json }: { days: number; json?: boolean }) =>
      withContext(async (context) => {
        const result = await reconcile(context, context.clock.now() - days * DAY).catch(
          (error: Error) => {
            throw new CommandError(`The records could not be compared: ${causeOf(error)}.`);
          },
        );
        console.log(json ? JSON.stringify(result, null, 2) : describe(result));
        // A lost fare is listed for ever, but the books agree on it.
        if (result.differences.some(({ kind }) => kind !== 'capture_failed')) process.exitCode = 1;
      }),
    );
}
