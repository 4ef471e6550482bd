import type { PaymentState, Trip } from '@rideshare/rules';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

import { PaymentNote } from './payment-note';

const NEVER_CHARGED: PaymentState[] = ['none', 'voiding', 'voided'];
const KNOWN_REASONS = ['rider', 'rider_late', 'no_vehicle', 'dispatch'] as const;

function whyCancelled(t: TFunction, { cancelledBy, cancelReason, paymentState }: Trip): string {
  // Lateness is worth a mention only where it explains a charge.
  if (cancelReason === 'rider_late' && NEVER_CHARGED.includes(paymentState))
    return t('trips.ended.rider');
  const known = KNOWN_REASONS.find((reason) => reason === cancelReason);
  if (known) return t(`trips.ended.${known}`);
  if (cancelReason) return t('trips.ended.dispatchBecause', { reason: cancelReason });
  return t(`trips.ended.${cancelledBy ?? 'dispatch'}`);
}

/** Why an ended trip ended, and whether the rider was charged. */
export function TripOutcome({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  let why = t('trips.ended.completed', { stop: format.stopName(trip.dropoffStop) });
  if (trip.state === 'cancelled') why = whyCancelled(t, trip);
  if (trip.state === 'no_show') why = `${t('trips.ended.no_show')} ${t('trips.ended.dispute')}`;
  return (
    <Card fill="surface">
      <Text variant="strong">{why}</Text>
      <PaymentNote trip={trip} variant="body" />
    </Card>
  );
}
