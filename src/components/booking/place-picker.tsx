import { MAX_QUERY_LENGTH, type Point, type TripEnd } from '@rideshare/rules';
import { useNavigation } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useIsMapShown } from '@/components/map/use-map-shown';
import { Banner } from '@/components/ui/banner';
import { ListGroup, ListRow } from '@/components/ui/list';
import { QueryState } from '@/components/ui/states';
import { TextField } from '@/components/ui/text-field';
import { useDeviceLocation } from '@/hooks/use-device-location';
import { useEndNames } from '@/hooks/use-end-names';
import { useStops } from '@/hooks/use-zone';
import type { EndName } from '@/lib/draft-store';
import { moveFocus } from '@/lib/focus';

import { PinSheet } from './pin-sheet';
import { PlaceResults } from './place-results';
import { PlaceShortcuts } from './place-shortcuts';

export type PlacePickerProps = {
  /** Which end of a trip is being chosen. Without one, the rider is choosing a place to save. */
  end?: EndName;
  otherEnd?: Point | null;
  onPick: (place: TripEnd) => void;
};

/** Search, the device's position, the map and the rider's own places: any one of them is enough. */
export function PlacePicker({ end, otherEnd = null, onPick }: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const stops = useStops();
  const { point, status, isLocating, locate } = useDeviceLocation();
  const { endAtPoint } = useEndNames();
  const navigation = useNavigation();
  const isMapShown = useIsMapShown();
  const [typed, setTyped] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [isLost, setIsLost] = useState(false);
  const [submitted, setSubmitted] = useState<{ query: string } | null>(null);
  const firstResult = useRef<View>(null);
  const query = useDeferredValue(typed.trim());

  // Not on the key itself, since the results may still be those of fewer letters.
  useEffect(() => {
    if (submitted?.query === query) moveFocus(firstResult.current);
  }, [submitted, query]);

  const type = (text: string): void => {
    setSubmitted(null);
    setTyped(text);
  };

  const pickHere = async (): Promise<void> => {
    setIsLost(false);
    const found = await locate();
    // A fix can take many seconds, and the rider may have chosen something else by then.
    if (!navigation.isFocused()) return;
    if (found) onPick(endAtPoint(found));
    else setIsLost(true);
  };

  const pickPin = (place: TripEnd): void => {
    setIsMapOpen(false);
    onPick(place);
  };

  return (
    <>
      <TextField
        role="searchbox"
        label={t('booking.place.search')}
        placeholder={t('booking.place.searchExample')}
        value={typed}
        onChangeText={type}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        onSubmitEditing={() => setSubmitted({ query: typed.trim() })}
        clearButtonMode="while-editing"
      />
      {query ? null : (
        <ListGroup>
          <ListRow
            icon={LocateFixed}
            label={t('booking.place.here')}
            detail={isLocating ? t('booking.place.locating') : undefined}
            onPress={pickHere}
          />
          {isMapShown ? (
            <ListRow
              icon={MapIcon}
              label={t('booking.place.onMap')}
              onPress={() => setIsMapOpen(true)}
            />
          ) : null}
        </ListGroup>
      )}
      {isLost && !query ? (
        <Banner
          kind="warning"
          message={t(
            status === 'granted' ? 'booking.place.locationFailed' : 'booking.place.locationDenied',
          )}
        />
      ) : null}
      <QueryState query={stops}>
        {(all) => (
          <>
            <PlaceResults
              stops={all}
              query={query}
              near={point}
              onPick={onPick}
              firstRef={firstResult}
            />
            {query ? null : (
              <PlaceShortcuts
                stops={all}
                near={point}
                otherEnd={otherEnd}
                hasSavedPlaces={end !== undefined}
                onPick={onPick}
              />
            )}
          </>
        )}
      </QueryState>
      {isMapOpen ? (
        <PinSheet
          end={end ?? 'destination'}
          location={point}
          onPick={pickPin}
          onClose={() => setIsMapOpen(false)}
        />
      ) : null}
    </>
  );
}
