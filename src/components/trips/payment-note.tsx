import type { Trip } from '@rideshare/rules';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { describeCard } from '@/lib/card-text';

import { IconLine, type IconLineProps } from './icon-line';

type PaymentNoteProps = { trip: Trip } & Pick<IconLineProps, 'variant'>;

/** What has happened to the rider's money, in one sentence. */
export function PaymentNote({ trip, variant }: PaymentNoteProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const card = trip.card ? describeCard(t, trip.card) : t('trips.yourCard');
  const say = (amount: string): string => t(`trips.payment.${trip.paymentState}`, { amount, card });
  const isProblem = trip.paymentState === 'lapsed' || trip.paymentState === 'capture_failed';
  return (
    <IconLine
      icon={CreditCard}
      variant={variant}
      tone={isProblem ? 'danger' : variant && 'body'}
      text={say(format.money(trip.fareCents))}
      spoken={say(format.moneySpoken(trip.fareCents))}
    />
  );
}
