import { isActive, type PaymentState, type Trip } from '@rideshare/rules';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Fill } from '@/constants/theme';
import { useFareWords } from '@/hooks/use-fare-words';
import { useFormat } from '@/hooks/use-format';

import { type Phase, phaseOf, timeOfRide } from './phase';
import { StopRail } from './stop-rail';

const FILLS: Record<Phase, Fill> = {
  booked: 'tint',
  dispatched: 'tint',
  arriving: 'accent',
  here: 'accent',
  onboard: 'tint',
  completed: 'success',
  cancelled: 'secondary',
  no_show: 'danger',
};

function useStateLook(trip: Trip): { label: string; fill: Fill } {
  const { t } = useTranslation();
  const phase = phaseOf(trip);
  if (trip.isDelayed && (phase === 'booked' || phase === 'dispatched')) {
    return { label: t('trips.delayed'), fill: 'warning' };
  }
  return { label: t(`trips.state.${phase}`), fill: FILLS[phase] };
}

const NOT_TAKEN: PaymentState[] = ['voiding', 'voided', 'refunding', 'refunded', 'capture_failed'];

export function TripCard({ trip, ref }: { trip: Trip; ref?: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { price, priceSpoken } = useFareWords();
  const state = useStateLook(trip);
  const { pickupWindowStart: start, pickupWindowEnd: end } = trip;
  const isUpcoming = isActive(trip.state);
  const pickup = format.stopName(trip.pickupStop);
  const dropoff = format.stopName(trip.dropoffStop);
  const endedWhen = isUpcoming ? null : format.dateTime(timeOfRide(trip));
  // A price that was never taken would read as a charge.
  const unpaid = NOT_TAKEN.includes(trip.paymentState)
    ? t(`trips.paid.${trip.paymentState}`)
    : null;

  return (
    <Tappable
      ref={ref}
      role="link"
      fill="card"
      label={[
        state.label,
        endedWhen ?? format.windowSpoken(start, end),
        t('trips.fromTo', { pickup, dropoff }),
        unpaid ?? priceSpoken(trip.fareCents),
      ].join(', ')}
      onPress={() => router.push(isUpcoming ? `/ride/${trip.id}` : `/ride/${trip.id}/receipt`)}
      className="gap-4 rounded-3xl border border-line p-4"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Pill {...state} />
        <Text variant={unpaid ? 'label' : 'large'} tone={unpaid ? 'muted' : 'heading'}>
          {unpaid ?? price(trip.fareCents)}
        </Text>
      </View>
      <StopRail pickup={{ name: pickup }} dropoff={{ name: dropoff }} />
      <View className="flex-row items-center justify-between gap-2 border-t border-line pt-3">
        <Text variant="label">{endedWhen ?? format.window(start, end)}</Text>
        <Icon icon={ChevronRight} size={20} tone="muted" />
      </View>
    </Tappable>
  );
}
