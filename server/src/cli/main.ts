import { Command, Option } from 'commander';

import { version } from '../../../package.json';
import { ServiceError } from '../service/load-service';
import { CommandError } from './command-error';
import { addDemoCommand } from './demo';
import { addParatransitCommand } from './paratransit';
import { addPaymentsCommand } from './payments';
import { addServeCommand } from './serve';
import { addStandInCommand } from './stand-in';
import { contextOpener } from './with-context';
import { addZoneCommand } from './zone-check';

const program = new Command('rideshare')
  .description('On Demand Rideshare: a public microtransit service')
  .version(version)
  .configureHelp({ showGlobalOptions: true })
  .addOption(
    new Option('--service <file>', 'the service file; demo and stand-in have a sample').env(
      'RIDESHARE_SERVICE',
    ),
  );

addDemoCommand(program);
addStandInCommand(program);
addServeCommand(program);
addZoneCommand(program);
addParatransitCommand(program, contextOpener(program));
addPaymentsCommand(program, contextOpener(program));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError || error instanceof ServiceError)) throw error;
  program.error(error.message);
}
