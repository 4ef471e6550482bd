import { isInsideZone, MIN_TRIP_METRES } from '@rideshare/rules';
import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StopRow } from '@/components/booking/stop-row';
import { ListGroup, ListRow } from '@/components/ui/list';
import type { useDeviceLocation } from '@/hooks/use-device-location';
import { useEndNames } from '@/hooks/use-end-names';
import { usePlaces } from '@/hooks/use-places';
import { useStartTrip } from '@/hooks/use-start-trip';
import { useStops, useZone } from '@/hooks/use-zone';
import { nearestFirst } from '@/lib/nearest';

const MAX_SAVED_PLACES = 4;
const NEARBY_STOPS = 3;

export function SavedPlaces(): ReactElement | null {
  const { t } = useTranslation();
  const { startTripTo } = useStartTrip();
  const places = usePlaces().data;
  if (!places) return null;
  const isEmpty = places.length === 0;

  return (
    <ListGroup title={t('booking.place.saved')}>
      {places.slice(0, MAX_SAVED_PLACES).map(({ id, lat, lon, label }) => (
        <ListRow
          key={id}
          icon={Star}
          label={label}
          spokenLabel={t('booking.home.rideTo', { place: label })}
          onPress={() => startTripTo({ lat, lon, label })}
        />
      ))}
      <ListRow
        icon={Plus}
        label={t(isEmpty ? 'booking.home.savePlace' : 'booking.home.editPlaces')}
        detail={isEmpty ? t('booking.home.savePlaceDetail') : undefined}
        onPress={() => router.navigate('/saved-places')}
      />
    </ListGroup>
  );
}

export function StopsNearRider({
  location,
}: {
  location: ReturnType<typeof useDeviceLocation>;
}): ReactElement {
  const { t } = useTranslation();
  const { endAtStop } = useEndNames();
  const { startTripFrom, startTripTo } = useStartTrip();
  const zone = useZone().data;
  const stops = useStops().data ?? [];
  const { point, status, isLocating, locate } = location;
  const nearest = point ? nearestFirst(stops, point).slice(0, NEARBY_STOPS) : [];
  const isInZone = point && zone && isInsideZone(point, zone.polygon);
  const invitation =
    status === 'denied' ? 'booking.home.locationOff' : 'booking.home.shareLocationDetail';

  return (
    <ListGroup title={t('booking.home.nearby')}>
      {nearest.map(({ place: stop, metres }) => {
        // A stop that is too close to ride to, or the way into the zone, is one to ride from.
        const isStart = !isInZone || metres < MIN_TRIP_METRES;
        return (
          <StopRow
            key={stop.id}
            stop={stop}
            from={point}
            action={t(isStart ? 'booking.home.startHere' : 'booking.home.goHere')}
            onPress={() => (isStart ? startTripFrom : startTripTo)(endAtStop(stop))}
          />
        );
      })}
      {point ? null : (
        <ListRow
          icon={LocateFixed}
          label={t('booking.home.shareLocation')}
          detail={t(isLocating ? 'booking.place.locating' : invitation)}
          onPress={locate}
        />
      )}
      <ListRow
        icon={List}
        label={t('booking.home.allNearby')}
        onPress={() => router.navigate('/nearby')}
      />
    </ListGroup>
  );
}
