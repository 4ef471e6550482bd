import { MAX_PASSENGERS } from '@rideshare/rules';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FareBreakdown } from '@/components/fare/fare-breakdown';
import { Stepper } from '@/components/ui/stepper';
import { useFareWords } from '@/hooks/use-fare-words';
import type { TripRequestForm } from '@/hooks/use-trip-request';
import { announce } from '@/lib/announce';
import { editDraft } from '@/lib/draft-store';

export function PartySection({ form: { fare, party } }: { form: TripRequestForm }): ReactElement {
  const { t } = useTranslation();
  const spoken = useFareWords().explain(fare);

  // The stepper speaks for its own presses. This is for an attendant, or a rate that has changed.
  const rates = fare.lines.map(({ unitCents }) => unitCents).join();
  const knownRates = useRef(rates);
  useEffect(() => {
    if (knownRates.current !== rates) announce(spoken);
    knownRates.current = rates;
  }, [rates, spoken]);

  return (
    <View className="gap-3">
      <Stepper
        label={t('booking.request.passengers')}
        value={party.passengers}
        min={1}
        max={MAX_PASSENGERS}
        onChange={(passengers) => editDraft({ passengers })}
        decreaseLabel={t('booking.request.fewer')}
        increaseLabel={t('booking.request.more')}
        spokenValue={spoken}
      />
      <FareBreakdown fare={fare} />
    </View>
  );
}
