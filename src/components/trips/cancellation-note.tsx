import { cancellationTerms, type Journey, SECOND } from '@rideshare/rules';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

import { IconLine } from './icon-line';

/** What cancelling a trip, or an offer once booked, costs and from when. */
export function CancellationNote({ trip }: { trip: Journey }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { chargeCents, freeUntil } = cancellationTerms(trip, useNow(SECOND));

  const say = (amount: string): string => {
    if (chargeCents > 0) return t('trips.cancel.costsNow', { amount });
    if (freeUntil === null) return t('trips.cancel.freeAlways');
    return `${t('trips.cancel.freeUntil', { time: format.time(freeUntil) })}\n${t('trips.cancel.thenCosts', { amount })}`;
  };
  return (
    <IconLine
      icon={CalendarX}
      text={say(format.money(trip.fareCents))}
      spoken={freeUntil === null ? undefined : say(format.moneySpoken(trip.fareCents))}
    />
  );
}
