import type { Trip } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenMap } from '@/components/map/screen-map';

import { useTripVan } from './use-trip-van';
import { useWalker } from './use-walker';

/** Frames what matters now: the whole trip, then the van and the stop it is heading for. */
export function TripMap({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const van = useTripVan(trip);
  const walker = useWalker(trip).point;
  const { origin, pickupStop, dropoffStop, destination } = trip;
  const isOnboard = trip.state === 'onboard';
  const ahead = isOnboard ? [dropoffStop, destination] : [origin, pickupStop];

  return (
    <ScreenMap
      label={t('trips.status.map')}
      location={walker}
      origin={isOnboard ? null : (walker ?? origin)}
      pickup={isOnboard ? null : pickupStop}
      {...(isOnboard || !van ? { dropoff: dropoffStop, destination } : {})}
      vehicles={van ? [van] : 'none'}
      focus={van ? [van, ...ahead] : [origin, pickupStop, dropoffStop, destination]}
    />
  );
}
