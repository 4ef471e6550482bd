import { isActive, type Trip } from '@rideshare/rules';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveTrip } from './active-trip';
import { EndedTrip } from './ended-trip';
import { canRate } from './phase';
import { RoutedTrip } from './routed-trip';

function TripStatus({ trip }: { trip: Trip }): ReactElement {
  const [wasUnderWay] = useState(isActive(trip.state));
  if (isActive(trip.state)) return <ActiveTrip trip={trip} />;
  // Only a rider who watched the ride end is taken on to rate it.
  if (wasUnderWay && canRate(trip)) return <Redirect href={`/ride/${trip.id}/rate`} />;
  return <EndedTrip trip={trip} />;
}

export function TripStatusScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoutedTrip title={t('trips.status.title')}>
      {(trip) => <TripStatus key={trip.id} trip={trip} />}
    </RoutedTrip>
  );
}
