/** Each row is a word in full, then the ways that signs and riders shorten it. */
const SPELLINGS = [
  'north n',
  'south s',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
  'alley aly',
  'avenue ave av avenida avda',
  'boulevard blvd bd',
  'circle cir',
  'court ct',
  'crescent cres',
  'crossing xing',
  'drive dr',
  'expressway expy',
  'extension ext',
  'freeway fwy',
  'highway hwy',
  'junction jct',
  'lane ln',
  'parkway pkwy pky',
  'place pl',
  'plaza plz',
  'road rd',
  'route rte rt',
  'square sq',
  'street st',
  'terrace ter terr',
  'trail trl',
  'turnpike tpke',
  'way wy',
  'apartments apts apt',
  'building bldg',
  'center centre ctr cntr',
  'creek crk',
  'department dept',
  'elementary elem',
  'fort ft',
  'heights hts',
  'hospital hosp',
  'junior jr',
  'lake lk',
  'medical med',
  'mount mt',
  'mountain mtn',
  'park pk',
  'point pt',
  'school sch',
  'senior sr',
  'springs spgs',
  'station sta stn',
  'university univ',
  'village vlg',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
  'sixth 6th',
  'seventh 7th',
  'eighth 8th',
  'ninth 9th',
  'tenth 10th',
  'eleventh 11th',
  'twelfth 12th',
];

/** "St" and "Dr" mean something else at the start of a name. */
const TITLES = ['saint st', 'doctor dr'];

function byEachSpelling(rows: string[]): Map<string, string[]> {
  const groups = rows.map((row) => row.split(' '));
  return new Map(groups.flatMap((group) => group.map((word) => [word, group] as const)));
}

const spellings = byEachSpelling([...TITLES, ...SPELLINGS]);
const titles = byEachSpelling(TITLES);

/** Every way to write a word, itself included. */
export function spellingsOf(word: string, startsName: boolean): string[] {
  return (startsName ? titles.get(word) : undefined) ?? spellings.get(word) ?? [word];
}
