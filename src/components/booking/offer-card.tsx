import type { OfferReason, Proposal } from '@rideshare/rules';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RampAccess } from '@/components/trips/stop-access';
import { SwipeToChoose } from '@/components/ui/gestures';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Surface } from '@/components/ui/surface';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFareWords } from '@/hooks/use-fare-words';
import { useFormat } from '@/hooks/use-format';

import { JourneySummary, useJourneySentence } from './journey-summary';

export type OfferCardProps = {
  offer: Proposal;
  number: number;
  count: number;
  onChoose: () => void;
};

/** An offer with all three gets one label for them. */
const USUAL_REASONS: OfferReason[] = ['soonest', 'least_walking', 'earliest_arrival'];

/** The whole card is one button, which reads as one sentence. */
export function OfferCard({ offer, number, count, onChoose }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { price, priceSpoken } = useFareWords();
  const journey = useJourneySentence(offer);
  const isBest = USUAL_REASONS.every((reason) => offer.reasons.includes(reason));
  const others = offer.reasons.filter((reason) => !USUAL_REASONS.includes(reason));
  const compared = isBest ? (['best', ...others] as const) : offer.reasons;
  // An only offer is not the fastest of anything.
  const reasons = (count === 1 ? others : compared).map((reason) =>
    t(`booking.offers.reasons.${reason}`),
  );
  const name = [
    t('booking.offers.chooseSpoken', { number, count }),
    format.list(reasons).toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SwipeToChoose testID={`offer-swipe-${number}`} onChoose={onChoose}>
      {(onPress) => (
        <Tappable
          label={`${name}: ${journey}; ${priceSpoken(offer.fareCents)}.`}
          onPress={onPress}
          fill="card"
          className="gap-3 rounded-3xl border border-edge p-4"
        >
          {reasons.length > 0 ? (
            <View className="flex-row flex-wrap gap-2">
              {reasons.map((reason) => (
                <Pill key={reason} label={reason} />
              ))}
            </View>
          ) : null}
          <JourneySummary journey={offer} />
          <View className="flex-row flex-wrap items-center justify-between gap-3 border-t border-line pt-3">
            <View className="max-w-full">
              <Text variant="section">{price(offer.fareCents)}</Text>
              <RampAccess hasRamp={offer.hasRamp} />
            </View>
            <Surface
              fill="action"
              className="min-h-12 max-w-full flex-row items-center gap-2 rounded-[32px] px-5 py-2"
            >
              <Text variant="strong">{t('booking.offers.choose')}</Text>
              <Icon icon={ArrowRight} size={20} />
            </Surface>
          </View>
        </Tappable>
      )}
    </SwipeToChoose>
  );
}
