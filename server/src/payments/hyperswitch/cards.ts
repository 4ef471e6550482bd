import type { ProcessorCard } from '../processor';
import { type Call, NOT_FOUND, unless } from './client';
import { readPayment } from './payments';
import { type SavedCard, savedCardShape } from './shapes';

export function findCard(call: Call, reference: string): Promise<SavedCard | null> {
  const path = `/payment_methods/${encodeURIComponent(reference)}`;
  return unless([NOT_FOUND], call('GET', path, savedCardShape));
}

/** The token is the id of the zero-amount payment that saved the card. */
export async function claimCard(
  call: Call,
  customerId: string,
  token: string,
): Promise<ProcessorCard | null> {
  if (!/^tok_[0-9a-f]{26}$/.test(token)) return null;
  const setup = await unless([NOT_FOUND], readPayment(call, token));
  const reference = setup?.payment_method_id;
  if (!reference || setup.customer_id !== customerId || setup.status !== 'succeeded') return null;

  const card = (await findCard(call, reference))?.card;
  if (!card) return null;
  return {
    reference,
    brand: card.card_network ?? card.scheme ?? 'Card',
    last4: card.last4_digits,
    expMonth: card.expiry_month,
    expYear: 2000 + (card.expiry_year % 100),
  };
}
