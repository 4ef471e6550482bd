import { createPlaceSearch, type PlaceSearch, type SavedPlace, type Stop } from '@rideshare/rules';

type Search = PlaceSearch<Stop | (SavedPlace & { name: string })>;

const NO_PLACES: SavedPlace[] = [];

/** Keyed by the rider's places, so that their names go from memory when those do. */
const indexes = new WeakMap<SavedPlace[], { stops: Stop[]; search: Search }>();

/** Indexing a large city is slow, and each booking opens the picker twice, so the index is kept. */
export function searchAmong(stops: Stop[], saved = NO_PLACES): Search {
  const kept = indexes.get(saved);
  if (kept?.stops === stops) return kept.search;
  const named = saved.map((place) => ({ ...place, name: place.label }));
  const search: Search = createPlaceSearch([...named, ...stops]);
  indexes.set(saved, { stops, search });
  return search;
}
