import type { CardSetupInput, PaymentMethod } from '@rideshare/rules';

import { api } from './api';

export async function fetchCards(): Promise<PaymentMethod[]> {
  return (await api.get<PaymentMethod[]>('/payment-methods')).data;
}

/** The address of the processor's page, where the card is typed. */
export async function fetchCardPageUrl(setup: CardSetupInput): Promise<string> {
  return (await api.post<{ url: string }>('/payment-methods/setup', setup)).data.url;
}

export async function saveCard(token: string): Promise<PaymentMethod> {
  return (await api.post<PaymentMethod>('/payment-methods', { token })).data;
}

export async function setDefaultCard(id: string): Promise<void> {
  await api.patch(`/payment-methods/${id}`, { isDefault: true });
}

export async function deleteCard(id: string): Promise<void> {
  await api.delete(`/payment-methods/${id}`);
}
