import { expect, test } from 'vitest';

import { SAMPLE_SERVICE_FILE } from '../../src/paths';
import { loadService } from '../../src/service/load-service';
import { summarise } from '../../src/service/summary';
import { bundledCommand } from '../support/command';
import { calendar, calendarDates, loadFeed, NOW, stopTimes, trips, writeService } from './feeds';

const rideshare = bundledCommand();
const check = (...args) => rideshare.run(['zone', 'check', ...args]);

test('prints a summary of the sample', async () => {
  const { code, stdout } = await check(SAMPLE_SERVICE_FILE);
  expect(code).toBe(0);
  expect(stdout).toMatch(/^Sample Town \(sample\)\n +Zone +10\.4 km² \(4\.0 sq mi\), 1 part/);
  expect(stdout).toMatch(
    /Mon–Sun all day\n +Fare +\$1\.00; paratransit riders \$0\.50[^]*No warnings/,
  );
});

test('prints nothing but JSON with --json', async () => {
  const { zone, stops } = await loadService(SAMPLE_SERVICE_FILE);
  const { stdout } = await check(SAMPLE_SERVICE_FILE, '--json');
  expect(JSON.parse(stdout)).toEqual({ zone, stops, warnings: [] });
});

test('exits with 1 and one line for a file that it cannot use', async () => {
  const file = writeService({ 'flat\nfare': 1 });
  expect(await check(file, '--json')).toEqual({
    code: 1,
    stdout: '',
    stderr: `${file}: Unrecognized key: "flat fare"\n`,
  });
});

test('the summary lists the seasons and holidays to come, and none that have passed', async () => {
  const service = await loadFeed({
    'trips.txt': trips('day,flex,week', 'night,flex,summer'),
    'stop_times.txt': stopTimes('day,west,07:00:00,19:00:00', 'night,west,18:00:00,26:00:00'),
    'calendar.txt': calendar(
      'week,1,1,1,1,1,0,0,20260101,20270531',
      'summer,1,1,1,1,1,1,1,20270601,20270831',
    ),
    'calendar_dates.txt': calendarDates('week,20270101,2', 'week,20270118,2', 'week,20270123,1'),
  });
  expect(summarise(service, NOW)).toContain(
    [
      '  Hours     Mon–Fri 07:00–19:00',
      '            Sat–Sun closed',
      '  Except    2027-01-18 closed',
      '            2027-01-23 07:00–19:00',
      '            2027-06-01 onward: Mon–Sun 18:00–02:00 (next day)',
      '  Fare      $1.15',
    ].join('\n'),
  );
});
