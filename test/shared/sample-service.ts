import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Not __dirname, which tsx gets wrong when an ES module imports this file.
const SAMPLE = resolve(__filename, '../../../server/sample');

/** Writes the sample's service file into a folder, with some keys replaced, and gives its path. */
export function writeSampleService(folder, overrides = {}) {
  const sample = JSON.parse(readFileSync(join(SAMPLE, 'service.json'), 'utf8'));
  for (const key of ['polygon', 'stops', 'streets']) sample[key] = join(SAMPLE, sample[key]);
  if (typeof overrides.polygon === 'object') {
    writeFileSync(join(folder, 'zone.geojson'), JSON.stringify(overrides.polygon));
    overrides = { ...overrides, polygon: 'zone.geojson' };
  }
  const file = join(folder, 'service.json');
  writeFileSync(file, JSON.stringify({ ...sample, ...overrides }));
  return file;
}
