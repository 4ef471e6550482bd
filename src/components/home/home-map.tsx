import { isInsideZone, type Point, type TripEnd } from '@rideshare/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsMapShown } from '@/components/map/use-map-shown';
import { ZoneMap } from '@/components/map/zone-map';
import { Button } from '@/components/ui/button';
import { useEndNames } from '@/hooks/use-end-names';
import { useStartTrip } from '@/hooks/use-start-trip';
import { useExactZone } from '@/hooks/use-zone';

/** The map stays on the rider or the zone, wherever the pin lands. */
const NO_FOCUS: Point[] = [];

type RideToPinProps = { pin: TripEnd; onPress: () => void };

function RideToPin({ pin, onPress }: RideToPinProps): ReactElement {
  const { t } = useTranslation();
  const zone = useExactZone();
  const { nameOf } = useEndNames();
  const isOutside = zone !== undefined && !zone.isOutline && !isInsideZone(pin, zone.polygon);
  return (
    <Button
      size="small"
      className="-mt-3"
      label={t('booking.home.rideTo', { place: nameOf(pin) })}
      disabledReason={isOutside ? t('booking.place.outside') : null}
      onPress={onPress}
    />
  );
}

export function HomeMap({ location }: { location: Point | null }): ReactElement | null {
  const { t } = useTranslation();
  const { endAtPoint, endAtStop } = useEndNames();
  const { startTripTo } = useStartTrip();
  const [pin, setPin] = useState<TripEnd | null>(null);
  if (!useIsMapShown()) return null;

  const rideTo = (place: TripEnd): void => {
    setPin(null);
    startTripTo(place);
  };

  return (
    <>
      <ZoneMap
        isEmbedded
        label={t('booking.home.map')}
        className="h-64 rounded-3xl border border-line"
        location={location}
        destination={pin}
        focus={NO_FOCUS}
        onPick={(point, stop) => setPin(stop ? endAtStop(stop) : endAtPoint(point))}
      />
      {pin ? <RideToPin pin={pin} onPress={() => rideTo(pin)} /> : null}
    </>
  );
}
