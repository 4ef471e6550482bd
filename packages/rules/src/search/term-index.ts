import SearchableMap from 'minisearch/SearchableMap';

/** How far a typed word is from a term. A typo outweighs any likely number of unfinished words. */
export const COST = { exact: 0, unfinished: 1, typo: 10, unfinishedTypo: 11 };

const MIN_TYPO_LENGTH = 3;

/** For one typed word, the lowest cost at which each document matches it. */
export type TermIndex = (typed: string) => Map<number, number>;

/** Edit distance counts two swapped letters as two typos; a rider counts them as one. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

export function createTermIndex(documents: string[][]): TermIndex {
  const holders = new Map<string, number[]>();
  documents.forEach((terms, document) => {
    for (const term of new Set(terms)) {
      if (!holders.has(term)) holders.set(term, []);
      holders.get(term)?.push(document);
    }
  });

  // Every beginning of every term, so that a typo is forgiven before the word is finished.
  const beginnings = new SearchableMap<string[]>();
  for (const term of holders.keys()) {
    for (let length = 1; length <= term.length; length += 1) {
      beginnings.fetch(term.slice(0, length), () => []).push(term);
    }
  }

  return (typed) => {
    const costs = new Map<number, number>();
    function match(beginning: string, whole: number, unfinished: number): void {
      for (const term of beginnings.get(beginning) ?? []) {
        const cost = term === beginning ? whole : unfinished;
        for (const document of holders.get(term) ?? []) {
          if (cost < (costs.get(document) ?? Infinity)) costs.set(document, cost);
        }
      }
    }

    match(typed, COST.exact, COST.unfinished);
    const isKnown = costs.size > 0;
    // 14th Street is not a misspelling of 15th Street, nor "oak" of "oat".
    if (/\d/.test(typed) || typed.length < MIN_TYPO_LENGTH + Number(isKnown)) return costs;
    const unfinished = isKnown || typed.length === MIN_TYPO_LENGTH ? Infinity : COST.unfinishedTypo;
    for (const near of [...beginnings.fuzzyGet(typed, 1).keys(), ...swapsOf(typed)]) {
      match(near, COST.typo, unfinished);
    }
    return costs;
  };
}
