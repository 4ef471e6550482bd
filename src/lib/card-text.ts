import type { PaymentMethod } from '@rideshare/rules';
import type { TFunction } from 'i18next';

/** "Visa ending in 4242". */
export function describeCard(t: TFunction, card: Pick<PaymentMethod, 'brand' | 'last4'>): string {
  const brand = card.brand.charAt(0).toUpperCase() + card.brand.slice(1);
  return t('account.cards.name', { brand, last4: card.last4 });
}
