import {
  MIN_TRIP_METRES,
  metresBetween,
  type Point,
  type Stop,
  type TripEnd,
} from '@rideshare/rules';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Glyph } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list';
import { useEndNames } from '@/hooks/use-end-names';
import { usePlaces } from '@/hooks/use-places';
import { isSamePlace, useDraftStore } from '@/lib/draft-store';
import { nearestFirst } from '@/lib/nearest';

import { StopRow } from './stop-row';

export type PlaceShortcutsProps = {
  stops: Stop[];
  near: Point | null;
  /** The trip's other end: a place too close to it is not worth suggesting. */
  otherEnd: Point | null;
  hasSavedPlaces: boolean;
  onPick: (end: TripEnd) => void;
};

const SUGGESTED_STOPS = 6;

/** What the picker offers before anything is typed. */
export function PlaceShortcuts({
  stops,
  near,
  otherEnd,
  hasSavedPlaces,
  onPick,
}: PlaceShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const { endAtStop, nameOf } = useEndNames();
  const saved = usePlaces().data ?? [];
  const recent = useDraftStore((state) => state.recentPlaces).filter(
    (place) => !saved.some((other) => isSamePlace(place, other)),
  );
  const isFarEnough = (place: Point): boolean =>
    !otherEnd || metresBetween(place, otherEnd) >= MIN_TRIP_METRES;
  // With no position to go by, the stops that are known by a landmark are the likeliest.
  const ranked = near
    ? nearestFirst(stops, near).map(({ place }) => place)
    : [...stops].sort((a, b) => b.aliases.length - a.aliases.length);
  const suggested = ranked.filter(isFarEnough).slice(0, SUGGESTED_STOPS);

  const group = (title: string, icon: Glyph, places: TripEnd[]): ReactElement | null => {
    const rows = places
      .filter(isFarEnough)
      .map(({ lat, lon, label }, index) => (
        <ListRow
          key={index}
          icon={icon}
          label={nameOf({ lat, lon, label })}
          onPress={() => onPick({ lat, lon, label })}
        />
      ));
    return rows.length > 0 ? <ListGroup title={title}>{rows}</ListGroup> : null;
  };

  return (
    <>
      {hasSavedPlaces ? group(t('booking.place.saved'), Star, saved) : null}
      {group(t('booking.place.recent'), Clock, recent)}
      {suggested.length > 0 ? (
        <ListGroup title={t(near ? 'booking.home.nearby' : 'booking.place.stops')}>
          {suggested.map((stop) => (
            <StopRow
              key={stop.id}
              stop={stop}
              from={near}
              onPress={() => onPick(endAtStop(stop))}
            />
          ))}
        </ListGroup>
      ) : null}
    </>
  );
}
