import { isInsideZone, type Point, type Stop, type TripEnd } from '@rideshare/rules';
import { useTranslation } from 'react-i18next';

import { isSamePlace } from '@/lib/draft-store';
import { nearestFirst } from '@/lib/nearest';

import { useFormat } from './use-format';
import { usePlaces } from './use-places';
import { useStops, useZone } from './use-zone';

type EndNames = {
  endAtStop: (stop: Stop) => TripEnd;
  /** There is no geocoder, so a bare point is named after a saved place or the nearest stop. */
  endAtPoint: (point: Point) => TripEnd;
  nameOf: (end: TripEnd) => string;
};

export function useEndNames(): EndNames {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useZone().data;
  const stops = useStops().data;
  const places = usePlaces().data;

  const describe = (point: Point): string => {
    const saved = places?.find((place) => isSamePlace(place, point));
    if (saved) return saved.label;
    const [nearest] =
      zone && isInsideZone(point, zone.polygon) ? nearestFirst(stops ?? [], point) : [];
    if (!nearest) return t('booking.place.pin');
    const { name } = nearest.place;
    return isSamePlace(nearest.place, point) ? name : t('booking.place.near', { name });
  };

  return {
    endAtStop: (stop) => ({ lat: stop.lat, lon: stop.lon, label: format.stopName(stop) }),
    endAtPoint: ({ lat, lon }) => ({ lat, lon, label: describe({ lat, lon }) }),
    nameOf: (end) => end.label ?? describe(end),
  };
}
