import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPlaceSearch } from '../src';

const place = (name, more = {}) => ({ name, lat: 40, lon: -90, ...more });
const PLACES = [
  place('Peña'),
  place('Gare SNCF Sud'),
  place('Gare SNCF Nord'),
  place('North Ellison Street'),
  place('S Ellison St'),
  place("St. Mary's Hospital"),
  place('Belair St at 7-Eleven'),
  place('Wal-Mart Plaza'),
  place('14th Street NW'),
  place('15th Street NW'),
  place('Second Avenue & Oak Road', { aliases: ['Public Library'] }),
  place('Dr. King Boulevard'),
  place('Andrews Drive'),
  place('中央公园'),
];
const search = createPlaceSearch(PLACES);
const namesFor = (query, among = search, options = {}) =>
  among(query, options).map((match) => match.place.name);

test.each([
  ['pena', 'Peña'],
  ['gare sud', 'Gare SNCF Sud'],
  ['N Ellison St', 'North Ellison Street'],
])('Field case: %j finds %j', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

test.each([
  ['capitals and a combining accent', 'PEN\u0303A', 'Peña'],
  ['words spelt out', 'south ellison street', 'S Ellison St'],
  ['saint', 'saint marys', "St. Mary's Hospital"],
  ["a phone's apostrophe", 'st mary’s hosp.', "St. Mary's Hospital"],
  ['doctor', 'doctor king blvd', 'Dr. King Boulevard'],
  ['a missing hyphen', 'walmart', 'Wal-Mart Plaza'],
  ['another joining word', '7 eleven & belair', 'Belair St at 7-Eleven'],
  ['dotted initials', '14th st N.W.', '14th Street NW'],
  ['word order and ordinals', 'oak rd and 2nd ave', 'Second Avenue & Oak Road'],
  ['a split word', '14th st north west', '14th Street NW'],
  ['a house number', '220 Andrews Dr', 'Andrews Drive'],
  ['a missing letter', 'hosptal', "St. Mary's Hospital"],
  ['a wrong letter', 'bellir', 'Belair St at 7-Eleven'],
  ['swapped letters', 'oka road', 'Second Avenue & Oak Road'],
  ['a typo in an unfinished word', 'hozpi', "St. Mary's Hospital"],
  ['another script', '中央', '中央公园'],
])('forgives %s', (_, query, name) => {
  expect(namesFor(query)).toEqual([name]);
});

test.each(['', '  ', '?!', 'zebra', '16th street', 'gare oak', 'constructor'])(
  '%j finds nothing',
  (query) => {
    expect(namesFor(query)).toEqual([]);
  },
);

test('names the landmark only when it is what matched', () => {
  expect(search('library oak')).toEqual([{ place: PLACES[10], alias: 'Public Library' }]);
  expect(search('oak')).toEqual([{ place: PLACES[10], alias: null }]);
});

test('ranks the whole name, whole words, beginnings and typos in that order, then by distance', () => {
  const ranked = createPlaceSearch([
    place('Mark Street', { lat: 40 }),
    place('Parkside Drive', { lat: 40.01 }),
    place('Far Park Road', { lat: 40.03 }),
    place('Near Park Road', { lat: 40.02 }),
    place('The Park', { lat: 40.04 }),
  ]);
  const near = { lat: 40, lon: -90 };
  expect(namesFor('park', ranked, { near })).toEqual([
    'The Park',
    'Near Park Road',
    'Far Park Road',
    'Parkside Drive',
    'Mark Street',
  ]);
  expect(namesFor('park', ranked, { near, limit: 1 })).toEqual(['The Park']);
});

test('twins are both found by name, and each by its side or its code', () => {
  const twins = ['north', 'south'].map((side, index) =>
    place('Mill Street', { twin: { side, code: `10${index}` } }),
  );
  const find = (query) => createPlaceSearch(twins)(query).map((match) => match.place);
  expect(find('mill st')).toEqual(twins);
  expect(find('mill st south')[0]).toBe(twins[1]);
  expect(find('100')).toEqual([twins[0]]);
});

test('a place stays in the results at every keystroke of its name', () => {
  for (const name of [...PLACES.map((each) => each.name), 'Second Avenue and Oak Road']) {
    for (let length = 1; length <= name.length; length += 1) {
      const typed = name.slice(0, length);
      expect(namesFor(typed), typed).toContain(name.replace(' and ', ' & '));
    }
  }
});

test('any one slip in a word is forgiven', () => {
  const word = 'ellison';
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  const property = fc.property(fc.nat(word.length - 2), letter, (at, other) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    const swapped = before + after[0] + word[at] + after.slice(1);
    for (const slip of [
      before + after,
      before + other + after,
      before + other + word[at] + after,
      swapped,
    ]) {
      expect(namesFor(`north ${slip}`), slip).toEqual(['North Ellison Street']);
    }
  });
  fc.assert(property, { seed: 14 });
});
