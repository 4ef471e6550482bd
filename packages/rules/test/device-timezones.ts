import { afterAll, beforeAll, describe, expect, vi } from 'vitest';

/** Each with its offset in January, in minutes behind UTC. */
const DEVICES = [
  ['UTC', 0],
  ['America/Chicago', 360],
  ['Europe/Berlin', -60],
  ['Australia/Lord_Howe', -660],
];

/** Declares the tests once for each of several device timezones, none of which may matter. */
export function onEveryDevice(declare) {
  describe.each(DEVICES)('on a device in %s', (timezone, offset) => {
    beforeAll(() => {
      vi.stubEnv('TZ', timezone);
      expect(new Date('2027-01-15T12:00:00Z').getTimezoneOffset()).toBe(offset);
    });
    afterAll(() => vi.unstubAllEnvs());
    declare();
  });
}
