import { dateShape } from '@rideshare/rules';
import { type Command, InvalidArgumentError } from 'commander';

import type { Application, Decision } from '../dispatch/shapes';
import { decideParatransit, listPendingApplications } from '../riders/paratransit';
import type { WithContext } from './with-context';

function parseDate(text: string): string {
  if (dateShape.safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
}

/** What riders typed is quoted, so that it cannot move the cursor or pass for another line. */
function describe({ riderId, paratransitId, firstName, phone }: Application): string {
  const quote = (text: string | null): string => JSON.stringify(text).replace(/\p{C}/gu, '?');
  return `${riderId}  ID ${quote(paratransitId)}  ${quote(firstName)}  ${phone}`;
}

export function addParatransitCommand(program: Command, withContext: WithContext): void {
  const paratransit = program.command('paratransit').description("check riders' paratransit IDs");

  function decide(riderId: string, decision: Decision): Promise<void> {
    return withContext(async (context) => {
      const result = await decideParatransit(context, riderId, decision);
      const { paratransitState: state, paratransitExpires: expires } = result;
      console.log(`${describe(result)}  ${state}${expires ? ` (expiry date ${expires})` : ''}`);
    });
  }

  function decisionCommand(name: string): Command {
    return paratransit
      .command(name)
      .argument('<rider>', "the rider's id, from the list")
      .option('--id <id>', 'the ID that you checked; refused if the rider has changed it since');
  }

  paratransit
    .command('list')
    .description('show the IDs that await a decision')
    .option('--json', 'print JSON')
    .action(({ json }: { json?: boolean }) =>
      withContext(async (context) => {
        const pending = await listPendingApplications(context);
        if (json) return console.log(JSON.stringify(pending, null, 2));
        console.log(pending.map(describe).join('\n') || 'No ID awaits a decision.');
      }),
    );

  decisionCommand('approve')
    .description('approve a rider')
    .option('--expires <date>', 'the first day on which the approval no longer holds', parseDate)
    .action((riderId: string, { id, expires }: { id?: string; expires?: string }) =>
      decide(riderId, { state: 'approved', expires, paratransitId: id }),
    );

  decisionCommand('reject')
    .description("reject a rider's ID, or withdraw an approval")
    .action((riderId: string, { id }: { id?: string }) =>
      decide(riderId, { state: 'rejected', paratransitId: id }),
    );
}
