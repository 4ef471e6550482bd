import type { Point } from '../shapes/common';
import type { Stop } from '../shapes/zone';
import { distanceRankFrom, keepBest, type Ranked } from './ranking';
import { COST, createTermIndex, type TermIndex } from './term-index';
import { JOINING_WORDS, searchTermsOf, wordsOf } from './words';

/** A stop, a saved place, or any other point with a name. */
type NamedPoint = Point & { name: string; aliases?: string[]; twin?: Stop['twin'] };

/** `alias` is the landmark that matched, or null when the name did. */
export type PlaceMatch<T> = { place: T; alias: string | null };

export type PlaceSearch<T> = (
  query: string,
  options?: { near?: Point | null; limit?: number },
) => PlaceMatch<T>[];

export const MAX_QUERY_LENGTH = 200;
const DEFAULT_LIMIT = 20;
const MAX_QUERY_WORDS = 12;
const WHOLE_NAME = COST.exact - 1;

type Label<T> = PlaceMatch<T> & { ownTerms: string[]; terms: string[]; wordCount: number };

function withoutJoiners(words: string[]): string[] {
  return words.filter((word) => !JOINING_WORDS.includes(word));
}

function isWholeLabel(label: Label<unknown>, words: string[]): boolean {
  return words.length >= label.wordCount && words.every((word) => label.ownTerms.includes(word));
}

/** An alias carries the name's terms too, so that "library main st" finds its stop. */
function labelsOf<T extends NamedPoint>(place: T): Label<T>[] {
  const twinTerms = place.twin ? wordsOf(`${place.twin.side} ${place.twin.code}`) : [];
  const nameTerms = [...searchTermsOf(place.name), ...twinTerms];
  return [null, ...(place.aliases ?? [])].map((alias) => {
    const ownTerms = alias === null ? nameTerms : searchTermsOf(alias);
    const wordCount = withoutJoiners(wordsOf(alias ?? place.name)).length;
    return { place, alias, ownTerms, terms: [...ownTerms, ...nameTerms], wordCount };
  });
}

/** The total cost of each label that matches every word that matters. */
function matchLabels(index: TermIndex, words: string[]): Map<number, number> {
  const lookups = words.map((word, at) => ({
    costs: index(word),
    // "Main a" may be on its way to "Main and Oak".
    isOptional: JOINING_WORDS.some((joiner) =>
      at === words.length - 1 ? joiner.startsWith(word) : joiner === word,
    ),
    isJoiner: JOINING_WORDS.includes(word) && at < words.length - 1,
  }));
  const anchor = lookups.find(({ isOptional }) => !isOptional) ?? lookups.at(-1);
  const totals = new Map<number, number>();
  anchor?.costs.forEach((_, label) => {
    let total = 0;
    for (const { costs, isOptional, isJoiner } of lookups) {
      const unmatched = isOptional ? COST.unfinished + 1 : Infinity;
      if (!isJoiner) total += Math.min(costs.get(label) ?? Infinity, unmatched);
    }
    if (total < Infinity) totals.set(label, total);
  });
  return totals;
}

/** If the words find nothing, tries "wal mart" as one word, then drops a house number. */
function matchAnyReading(index: TermIndex, words: string[]): Map<number, number> {
  const joined = words
    .slice(1)
    .map((word, at) => [...words.slice(0, at), words[at] + word, ...words.slice(at + 2)]);
  const street = /^\d+$/.test(words[0] ?? '') ? [words.slice(1)] : [];
  // The readings share most of their words.
  const known = new Map<string, Map<number, number>>();
  const lookUp: TermIndex = (word) => {
    const costs = known.get(word) ?? index(word);
    known.set(word, costs);
    return costs;
  };
  for (const reading of [words, ...joined, ...street]) {
    const totals = matchLabels(lookUp, reading);
    if (totals.size > 0) return totals;
  }
  return new Map();
}

/**
 * Indexes the places once. A search forgives case, accents, punctuation, word order,
 * abbreviations, unfinished words and a typo, and ranks by match and then by distance from `near`.
 */
export function createPlaceSearch<T extends NamedPoint>(places: readonly T[]): PlaceSearch<T> {
  const labels = places.flatMap(labelsOf);
  const index = createTermIndex(labels.map(({ terms }) => terms));

  return (query, { near, limit = DEFAULT_LIMIT } = {}) => {
    const words = wordsOf(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORDS);
    const keyWords = withoutJoiners(words);
    const distanceTo = near ? distanceRankFrom(near) : null;
    const best: Ranked<T>[] = [];
    matchAnyReading(index, words).forEach((total, order) => {
      const label = labels[order];
      if (!label) return;
      const cost = total === COST.exact && isWholeLabel(label, keyWords) ? WHOLE_NAME : total;
      const tieBreak = distanceTo ? distanceTo(label.place) : label.place.name.length;
      keepBest(best, { place: label.place, alias: label.alias, cost, tieBreak, order }, limit);
    });
    return best.map(({ place, alias }) => ({ place, alias }));
  };
}
