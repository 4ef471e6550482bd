import type { Command } from 'commander';

import { loadService } from '../service/load-service';
import { summarise } from '../service/summary';
import { showProgress } from './show-progress';

async function checkZone(file: string, { json }: { json?: boolean }): Promise<void> {
  const now = Date.now();
  const service = await loadService(file, { now, onProgress: showProgress() });
  const { zone, stops, warnings } = service;
  if (json) {
    console.log(JSON.stringify({ zone, stops, warnings }));
    return;
  }
  const notes = warnings.map((warning) => `Warning: ${warning}`).join('\n');
  console.log(`${summarise(service, now)}\n\n${notes || 'No warnings.'}`);
}

export function addZoneCommand(program: Command): void {
  program
    .command('zone')
    .description('work with a service file')
    .command('check')
    .description('read a service file and report what it resolves to')
    .argument('<file>', 'the service file')
    .option('--json', 'print {zone, stops, warnings} as JSON')
    .action(checkZone);
}
