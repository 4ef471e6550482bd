import type { Trip } from '@rideshare/rules';
import { router } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { PillSwitch } from '@/components/ui/pill-switch';
import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorBanner, LoadingState, QueryState } from '@/components/ui/states';
import { usePastTrips, useUpcomingTrips } from '@/hooks/use-trips';
import { moveFocus } from '@/lib/focus';

import { TripCard } from './trip-card';

const SCOPES = ['upcoming', 'past'] as const;
type Scope = (typeof SCOPES)[number];

function TripList({ trips, focusAfter }: { trips: Trip[]; focusAfter?: string }): ReactElement {
  return (
    <View role="list" className="gap-3">
      {trips.map((trip, index) => (
        <View key={trip.id} role="listitem">
          <TripCard
            trip={trip}
            ref={focusAfter && trips[index - 1]?.id === focusAfter ? moveFocus : undefined}
          />
        </View>
      ))}
    </View>
  );
}

/** "No trips yet" is true only once the other list is known to be empty as well. */
function NoTrips({ scope }: { scope: Scope }): ReactElement {
  const { t } = useTranslation();
  const lists = { upcoming: useUpcomingTrips(), past: usePastTrips() };
  const other = lists[scope === 'past' ? 'upcoming' : 'past'];
  if (other.isPending) return <LoadingState />;
  return (
    <EmptyState
      icon={Ticket}
      title={t(other.data?.length === 0 ? 'trips.list.empty' : `trips.list.none.${scope}`)}
      action={{ label: t('trips.list.book'), onPress: () => router.navigate('/home') }}
    />
  );
}

function UpcomingTrips(): ReactElement {
  const upcoming = useUpcomingTrips();
  return (
    <QueryState query={upcoming}>
      {(trips) => (trips.length === 0 ? <NoTrips scope="upcoming" /> : <TripList trips={trips} />)}
    </QueryState>
  );
}

/** Paged by a button, which a screen reader or switch can reach, and which hands focus to the new page. */
function PastTrips(): ReactElement {
  const { t } = useTranslation();
  const past = usePastTrips();
  const [lastSeen, setLastSeen] = useState<string>();
  const showMore = async (): Promise<void> => {
    const shown = past.data ?? [];
    setLastSeen(shown.at(-1)?.id);
    // A reload of the list, as when a trip ends, takes the place of the page that was asked for.
    for (;;) {
      const { data, hasNextPage, isError } = await past.fetchNextPage({ cancelRefetch: false });
      if (isError || !hasNextPage || data?.length !== shown.length) return;
    }
  };
  return (
    <>
      <QueryState query={past}>
        {(trips) =>
          trips.length === 0 ? (
            <NoTrips scope="past" />
          ) : (
            <TripList trips={trips} focusAfter={lastSeen} />
          )
        }
      </QueryState>
      <ErrorBanner error={past.isFetchNextPageError ? past.error : null} />
      {past.hasNextPage ? (
        <Button
          variant="secondary"
          label={t('trips.list.more')}
          isLoading={past.isFetchingNextPage}
          onPress={() => void showMore()}
        />
      ) : null}
    </>
  );
}

export function MyTripsScreen(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<Scope>('upcoming');
  return (
    <Screen isTab title={t('trips.list.title')}>
      <PillSwitch
        role="tab"
        label={t('trips.list.scope')}
        value={scope}
        onChange={setScope}
        options={SCOPES.map((value) => ({ value, label: t(`trips.list.${value}`) }))}
      />
      {scope === 'upcoming' ? <UpcomingTrips /> : <PastTrips />}
    </Screen>
  );
}
