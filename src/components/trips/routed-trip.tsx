import type { Trip } from '@rideshare/rules';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { useTrip } from '@/hooks/use-trips';

export type RoutedTripProps = { title: string; children: (trip: Trip) => ReactElement };

/** Loads the trip that the address names, and follows it while the screen is in front. */
export function RoutedTrip({ title, children }: RoutedTripProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: trip, error, refetch } = useTrip(id, { isFollowing: useIsFocused() });
  if (trip) return children(trip);
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </Screen>
  );
}
