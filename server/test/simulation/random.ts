import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same seed gives the same draws. */
export function seededRandom(seed) {
  const generator = mersenne(seed);
  const between = (low, high) => low + uniformFloat64(generator) * (high - low);
  return {
    between,
    chance: (share) => between(0, 1) < share,
    pick: (items) => items[Math.floor(between(0, items.length))],
  };
}
