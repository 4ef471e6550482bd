import type { CardProcessor } from './processor';

function refuse(): Promise<never> {
  return Promise.reject(new Error('HYPERSWITCH_URL and HYPERSWITCH_API_KEY are not set'));
}

/** For a service whose rides are free. It holds no cards, so there are none to find or remove. */
export const noProcessor: CardProcessor = {
  openCardPage: refuse,
  claimCard: async () => null,
  removeCard: async () => undefined,
  removeCustomer: async () => undefined,
  authorise: refuse,
  capture: refuse,
  void: refuse,
  refund: refuse,
  findHold: refuse,
  listHolds: async () => [],
};
