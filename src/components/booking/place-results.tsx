import type { Point, Stop, TripEnd } from '@rideshare/rules';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { ListGroup, ListRow } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/states';
import { useEndNames } from '@/hooks/use-end-names';
import { usePlaces } from '@/hooks/use-places';
import { announce } from '@/lib/announce';
import { searchAmong } from '@/lib/place-index';

import { StopRow } from './stop-row';

export type PlaceResultsProps = {
  stops: Stop[];
  query: string;
  near: Point | null;
  onPick: (end: TripEnd) => void;
  firstRef: Ref<View>;
};

const MAX_RESULTS = 12;
/** The count is spoken once typing pauses, not after each letter. */
const TYPING_PAUSE = 900;

/** Stays mounted while the query is empty, so that the index is ready for the first letter. */
export function PlaceResults({
  stops,
  query,
  near,
  onPick,
  firstRef,
}: PlaceResultsProps): ReactElement | null {
  const { t } = useTranslation();
  const { endAtStop } = useEndNames();
  const search = searchAmong(stops, usePlaces().data);
  const matches = search(query, { near, limit: MAX_RESULTS });
  const count = matches.length;
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!query) return;
    const words = count > 0 ? t('booking.place.results', { count }) : t('booking.place.noResults');
    pause.current = setTimeout(announce, TYPING_PAUSE, words);
    return () => clearTimeout(pause.current);
  }, [query, count, t]);

  const pick = (end: TripEnd): void => {
    // The list may stay behind whatever opens next, where its count would mean nothing.
    clearTimeout(pause.current);
    onPick(end);
  };

  if (!query) return null;
  if (count === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('booking.place.noResults')}
        message={t('booking.place.noResultsDetail')}
      />
    );
  }
  return (
    <ListGroup>
      {matches.map(({ place, alias }, index) =>
        'label' in place ? (
          <ListRow
            key={place.id}
            ref={index === 0 ? firstRef : undefined}
            icon={Star}
            label={place.label}
            detail={t('booking.place.savedOne')}
            onPress={() => pick({ lat: place.lat, lon: place.lon, label: place.label })}
          />
        ) : (
          <StopRow
            key={place.id}
            ref={index === 0 ? firstRef : undefined}
            stop={place}
            alias={alias}
            from={near}
            onPress={() => pick({ ...endAtStop(place), ...(alias && { label: alias }) })}
          />
        ),
      )}
    </ListGroup>
  );
}
