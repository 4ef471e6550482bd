import { metresBetween } from '../geo';
import type { Point } from '../shapes/common';
import type { Stop } from '../shapes/zone';
import { COST, createTermIndex, type TermIndex } from './term-index';
import { JOINING_WORDS, searchTermsOf, wordsOf } from './words';

/** A stop, a saved place, or any other point with a name. */
export type NamedPoint = Point & { name: string; aliases?: string[]; twin?: Stop['twin'] };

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
    const best = new Map<T, { label: Label<T>; cost: number; order: number; tieBreak: number }>();
    matchLabels(index, words).forEach((total, order) => {
      const label = labels[order];
      if (!label) return;
      const cost = total === COST.exact && isWholeLabel(label, keyWords) ? WHOLE_NAME : total;
      const rival = best.get(label.place);
      if (rival && (rival.cost - cost || rival.order - order) < 0) return;
      const tieBreak = near ? metresBetween(near, label.place) : label.wordCount;
      best.set(label.place, { label, cost, order, tieBreak });
    });
    return [...best.values()]
      .sort((a, b) => a.cost - b.cost || a.tieBreak - b.tieBreak || a.order - b.order)
      .slice(0, limit)
      .map(({ label }) => ({ place: label.place, alias: label.alias }));
  };
}
