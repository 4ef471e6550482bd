import { expect, test } from 'vitest';

import { displayPhone, normalisePhone } from '../src';

test.each([
  '(202) 555-0134',
  '202.555.0134',
  '+1 202 555 0134',
  '1-202-555-0134',
  ' 2025550134 ',
  ' +1 (202) 555‑0134',
  '202\u00a0555\u00a00134',
  // Copied from a phone's contacts, which wraps a number in invisible direction marks.
  '\u202a+1 (202) 555-0134\u202c',
])('Field case: %j is stored as the one number', (typed) => {
  expect(normalisePhone(typed)).toBe('+12025550134');
});

test.each(['', '555-0134', '202 555 01345', 'call 202 555 0134', '+999 1234'])(
  '%j is no number',
  (typed) => {
    expect(normalisePhone(typed)).toBeNull();
  },
);

test('a number from abroad keeps its country, and each is shown as its callers write it', () => {
  expect(normalisePhone('+44 20 7946 0958')).toBe('+442079460958');
  expect(displayPhone('+442079460958')).toBe('+44 20 7946 0958');
  expect(displayPhone('+12025550134')).toBe('(202) 555-0134');
});
