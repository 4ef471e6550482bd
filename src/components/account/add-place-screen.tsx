import { MAX_PLACE_LABEL, type TripEnd } from '@rideshare/rules';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/components/booking/place-picker';
import { Screen } from '@/components/ui/screen';
import { useAddPlace } from '@/hooks/use-places';

import { PlaceNameSheet } from './place-name-sheet';

export type AddPlaceScreenProps = { onSaved: (name: string) => void; onClose: () => void };

export function AddPlaceScreen({ onSaved, onClose }: AddPlaceScreenProps): ReactElement {
  const { t } = useTranslation();
  const adding = useAddPlace();
  const [picked, setPicked] = useState<TripEnd | null>(null);
  const suggestion = picked?.label ?? '';

  // This is a step inside Saved places, so the system's Back must end only the step.
  usePreventRemove(true, onClose);

  const pickAgain = (): void => {
    setPicked(null);
    adding.reset();
  };

  return (
    <Screen title={t('account.places.add')} back={onClose}>
      <PlacePicker onPick={setPicked} />
      {picked ? (
        <PlaceNameSheet
          title={t('account.places.nameTitle')}
          initialName={suggestion.length > MAX_PLACE_LABEL ? '' : suggestion}
          onSave={(label) =>
            adding.mutate(
              { label, lat: picked.lat, lon: picked.lon },
              { onSuccess: () => onSaved(label) },
            )
          }
          onClose={pickAgain}
          saving={adding}
        />
      ) : null}
    </Screen>
  );
}
