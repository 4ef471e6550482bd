import { SECOND } from '@rideshare/rules';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { type ApiError, toApiError } from './api-error';
import { reportError } from './crashes';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

function reportIfUnexpected(error: unknown): void {
  if (toApiError(error).code === 'unexpected') reportError(error);
}

/**
 * With any `networkMode` but `always`, react-query holds a call made offline and sends it later:
 * a cancellation would go out minutes after the rider gave up on it.
 */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportIfUnexpected }),
  mutationCache: new MutationCache({ onError: reportIfUnexpected }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 30 * SECOND,
      // A timeout has already cost 15 s, so there the rider is offered the retry.
      retry: (failures, error) => failures < 1 && error.code === 'server_error',
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Mutation options that reload a list. A success waits for it, so that the change is on screen when
 * the progress ends. A failure reloads too, since a lost answer may hide work that was done.
 */
export function refreshAfterChange(queryKey: QueryKey): {
  onSuccess: () => Promise<void>;
  onError: () => void;
} {
  const refresh = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  return { onSuccess: refresh, onError: () => void refresh() };
}
