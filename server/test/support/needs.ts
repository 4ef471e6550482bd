import { join } from 'node:path';

const dataDir = process.env.RIDESHARE_DATA;

/** A path in the folder of real feeds. The test is skipped where no such folder is given. */
export function realData(test, ...path) {
  test.skip(!dataDir, 'RIDESHARE_DATA does not name a folder of real feeds');
  return join(dataDir, ...path);
}

/** Skips the test for want of a program, or fails it under CI, where everything must run. */
export function need(test, isPresent, what) {
  if (!isPresent && process.env.CI === 'true') throw new Error(`${what} is not installed`);
  test.skip(!isPresent, `${what} is not installed`);
}
