import type { Trip } from '@rideshare/rules';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TripCard } from '@/components/trips/trip-card';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Heading } from '@/components/ui/text';
import { useEndNames } from '@/hooks/use-end-names';
import { useRepeatTrip } from '@/hooks/use-repeat-trip';
import { usePastTrips, useUpcomingTrips } from '@/hooks/use-trips';
import { isSamePlace, useDraftStore } from '@/lib/draft-store';

const MAX_REPEATS = 2;

export function NextTrip(): ReactElement | null {
  const { t } = useTranslation();
  const trips = useUpcomingTrips().data ?? [];
  const [next] = trips;
  if (!next) return null;
  return (
    <View className="gap-3">
      <Heading variant="large">{t('booking.home.nextTrip')}</Heading>
      <TripCard trip={next} />
      {trips.length > 1 ? (
        <Button
          variant="quiet"
          label={t('booking.home.moreTrips', { count: trips.length })}
          onPress={() => router.navigate('/my-trips')}
        />
      ) : null}
    </View>
  );
}

function isSameRoute(a: Trip, b: Trip): boolean {
  return isSamePlace(a.origin, b.origin) && isSamePlace(a.destination, b.destination);
}

export function RecentTrips(): ReactElement | null {
  const { t } = useTranslation();
  const { nameOf } = useEndNames();
  const { bookAgain } = useRepeatTrip();
  const mode = useDraftStore((state) => state.draft.mode);
  const past = usePastTrips().data ?? [];
  const routes = past.filter((trip) => past.find((other) => isSameRoute(trip, other)) === trip);
  if (routes.length === 0) return null;

  return (
    <ListGroup title={t('booking.home.again')}>
      {routes.slice(0, MAX_REPEATS).map((trip) => {
        const [from, to] = [nameOf(trip.origin), nameOf(trip.destination)];
        return (
          <ListRow
            key={trip.id}
            icon={Repeat}
            label={to}
            detail={t('booking.home.againFrom', { place: from })}
            spokenLabel={t('booking.home.againSpoken', { from, to })}
            onPress={() => bookAgain(trip, mode)}
          />
        );
      })}
    </ListGroup>
  );
}
