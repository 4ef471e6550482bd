import type { Proposal, TripRequestInput } from '@rideshare/rules';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FareBreakdown } from '@/components/fare/fare-breakdown';
import { CancellationNote } from '@/components/trips/cancellation-note';
import { IconLine } from '@/components/trips/icon-line';
import { RampAccess } from '@/components/trips/stop-access';
import { Surface } from '@/components/ui/surface';
import { Spoken } from '@/components/ui/text';
import { useRider } from '@/hooks/use-rider';

import { useArrangedLine } from './access-section';
import { JourneySummary, useJourneySentence } from './journey-summary';

export function RideRecap({
  offer,
  request,
}: {
  offer: Proposal;
  request: TripRequestInput;
}): ReactElement {
  const { t } = useTranslation();
  const journey = useJourneySentence(offer);
  const needs = useRider().data?.accessibilityNeeds ?? [];
  const arranged = useArrangedLine(needs, request, [offer.pickupStop, offer.dropoffStop]);
  const party = t('booking.request.party', { count: request.passengers });
  return (
    <Surface fill="card" className="gap-3 rounded-3xl border border-line p-4">
      <Spoken label={`${party}: ${journey}.`} className="gap-3">
        <JourneySummary journey={offer} />
        <View className="flex-row flex-wrap gap-x-4 gap-y-1 border-t border-line pt-3">
          <IconLine icon={Users} text={party} />
          <RampAccess hasRamp={offer.hasRamp} />
        </View>
      </Spoken>
      {arranged ? <IconLine icon={Accessibility} text={arranged} /> : null}
    </Surface>
  );
}

/** The fare, and what missing or cancelling the ride would cost. */
export function FareTerms({ offer }: { offer: Proposal }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <FareBreakdown fare={offer.fare} />
      <CancellationNote trip={offer} />
      <IconLine
        icon={CreditCard}
        text={t(offer.fareCents > 0 ? 'booking.confirm.missed' : 'booking.confirm.free')}
      />
    </View>
  );
}
