import type { Fare } from '@rideshare/rules';
import { useTranslation } from 'react-i18next';

import { useFormat } from './use-format';

type FareWords = {
  price: (cents: number) => string;
  priceSpoken: (cents: number) => string;
  /** Each line and then the total, as sentences for a screen reader. */
  explain: (fare: Fare, totalLabel?: string) => string;
};

export function useFareWords(): FareWords {
  const { t } = useTranslation();
  const format = useFormat();
  const price = (cents: number): string => (cents ? format.money(cents) : t('booking.fare.free'));
  const priceSpoken = (cents: number): string =>
    cents ? format.moneySpoken(cents) : t('booking.fare.free');

  const explainLine = ({ kind, quantity, unitCents }: Fare['lines'][number]): string => {
    if (kind === 'attendant') return t('booking.fare.attendantSpoken');
    if (unitCents === 0) return `${t('booking.request.party', { count: quantity })}.`;
    return t('booking.fare.lineSpoken', {
      kind: t(`booking.fare.${kind}`),
      count: quantity,
      rate: format.moneySpoken(unitCents),
    });
  };

  const explain: FareWords['explain'] = (fare, label = t('booking.fare.total')) =>
    [
      ...fare.lines.map(explainLine),
      t('booking.fare.totalSpoken', { label, amount: priceSpoken(fare.totalCents) }),
    ].join(' ');

  return { price, priceSpoken, explain };
}
