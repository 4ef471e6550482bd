import { SECOND, type Trip } from '@rideshare/rules';
import { hashKey, notifyManager, type QueryKey } from '@tanstack/react-query';

import { useConnectionStore } from './connection-store';
import { readAnswers, wipeAnswers, writeAnswer } from './offline-database';
import { queryClient } from './query-client';
import { placesKey, riderKey, stopsKey, zoneKey } from './query-keys';
import { useSessionStore } from './session-store';
import { tripKeys } from './trip-cache';

/** Nothing else is written to disk: no cards, past trips, notices or positions. */
const KEPT_QUERIES = new Map<string, QueryKey>(
  [zoneKey, stopsKey, riderKey, placesKey, tripKeys.upcoming].map((key) => [hashKey(key), key]),
);

/** In a browser, a database whose worker fails to load never answers. */
const LONGEST_WAIT = 3 * SECOND;

// For an expired session as for a sign-out: the account may have been deleted elsewhere.
useSessionStore.subscribe((session, before) => {
  if (before.token && !session.token) void wipeAnswers();
});

/** Never replaces what the server has said meanwhile, and counts as stale from the start. */
function restore(key: QueryKey, data: unknown): void {
  if (queryClient.getQueryData(key) !== undefined) return;
  queryClient.setQueryData(key, data, { updatedAt: 1 });
  if (key !== tripKeys.upcoming) return;
  for (const trip of data as Trip[]) restore(tripKeys.one(trip.id), trip);
}

/** In turn with the queries, whose screens would otherwise show their failure for a moment. */
function endWait(): void {
  notifyManager.schedule(() => useConnectionStore.setState({ isAwaitingCopy: false }));
}

/** Loads the rider's saved copy, and keeps it current. Answers the way to stop. */
export function startOfflineCache(riderId: string): () => void {
  const saved = new Map<string, unknown>();
  const isCurrent = (): boolean => {
    const session = useSessionStore.getState();
    return session.token !== null && session.riderId === riderId;
  };

  const save = (query: string): void => {
    const key = KEPT_QUERIES.get(query);
    const data = key && queryClient.getQueryData(key);
    // react-query keeps the same object for an unchanged answer, so a poll writes nothing.
    if (data === undefined || data === saved.get(query) || !isCurrent()) return;
    saved.set(query, data);
    void writeAnswer(riderId, query, data);
  };

  const giveUp = setTimeout(endWait, LONGEST_WAIT);
  void readAnswers(riderId).then((answers) => {
    for (const { query, json } of answers) {
      const key = KEPT_QUERIES.get(query);
      if (!key || !isCurrent() || saved.has(query)) continue;
      const data: unknown = JSON.parse(json);
      saved.set(query, data);
      restore(key, data);
    }
    endWait();
  });
  for (const query of KEPT_QUERIES.keys()) save(query);

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'updated') save(query.queryHash);
  });
  return () => {
    clearTimeout(giveUp);
    unsubscribe();
  };
}
