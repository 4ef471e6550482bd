import type { TripEnd } from '@rideshare/rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { useStartTrip } from '@/hooks/use-start-trip';
import { useExactZone } from '@/hooks/use-zone';
import { editDraft, rememberPlace, useDraftStore } from '@/lib/draft-store';
import { useLocationStore } from '@/lib/location-store';

import { PlacePicker } from './place-picker';
import { STEPS } from './steps';

/** With `end` it changes that end of the draft. Without, it begins a new trip at its destination. */
export function PlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ end?: string }>();
  const { origin, destination } = useDraftStore((state) => state.draft);
  const here = useLocationStore((state) => state.point);
  const { startTripTo } = useStartTrip(router.replace);
  // Loaded ahead, so that Trip request opens without a wait.
  useExactZone();
  const isNewTrip = !params.end;
  const end = params.end === 'origin' ? 'origin' : 'destination';
  const start = isNewTrip ? here : (origin ?? here);

  const pick = (place: TripEnd): void => {
    rememberPlace(place);
    if (isNewTrip) return startTripTo(place);
    editDraft({ [end]: place });
    router.dismissTo('/book');
  };

  return (
    <Screen key={end} title={t(`booking.place.${end}`)} step={STEPS.request}>
      <PlacePicker end={end} otherEnd={end === 'origin' ? destination : start} onPick={pick} />
    </Screen>
  );
}
