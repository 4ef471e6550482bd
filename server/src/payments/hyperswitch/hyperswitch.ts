import { z } from 'zod';

import { newProcessorId } from '../ids';
import { type CardProcessor, PROCESSOR_DEADLINE } from '../processor';
import { claimCard } from './cards';
import { type Call, createClient, NOT_FOUND, unless } from './client';
import { authorise, cancel, capture, refund } from './holds';
import { listHolds, readPayment, toHold } from './payments';
import { paymentLinkShape } from './shapes';

type HyperswitchSettings = {
  /** The operator's own instance. There is no default, so that nothing goes to a hosted one. */
  url: string;
  apiKey: string;
  /** Needed where the merchant account has more than one business profile. */
  profileId?: string;
  deadline?: number;
};

const ALREADY_REDACTED = 'IR_11';

/** Written from Hyperswitch's published v1 API. It has not been run against a live instance. */
export function createHyperswitch(settings: HyperswitchSettings): CardProcessor {
  const { url, apiKey, profileId, deadline = PROCESSOR_DEADLINE } = settings;
  const connect = (): Call => createClient(url, apiKey, AbortSignal.timeout(deadline));
  const account = { currency: 'USD', profile_id: profileId };

  async function remove(collection: string, id: string): Promise<void> {
    const path = `/${collection}/${encodeURIComponent(id)}`;
    await unless([NOT_FOUND, ALREADY_REDACTED], connect()('DELETE', path, z.unknown()));
  }

  return {
    async openCardPage({ customerId, returnUrl, language }) {
      const token = newProcessorId('tok');
      // The link's last page adds its own parameters to the address, and keeps ours.
      const back = new URL(returnUrl);
      back.searchParams.set('token', token);
      const { payment_link } = await connect()('POST', '/payments', paymentLinkShape, {
        ...account,
        payment_id: token,
        amount: 0,
        customer_id: customerId,
        setup_future_usage: 'off_session',
        allowed_payment_method_types: ['credit', 'debit'],
        payment_link: true,
        return_url: back.href,
      });
      const page = new URL(payment_link.link);
      page.searchParams.set('locale', language);
      return page.href;
    },
    claimCard: (customerId, token) => claimCard(connect(), customerId, token),
    removeCard: (reference) => remove('payment_methods', reference),
    removeCustomer: (customerId) => remove('customers', customerId),
    authorise: (order) => authorise(connect(), order, account),
    capture: (id) => capture(connect(), id),
    void: (id) => cancel(connect(), id),
    refund: (id) => refund(connect(), id),
    async findHold(id) {
      const payment = await unless([NOT_FOUND], readPayment(connect(), id));
      return payment && toHold(payment);
    },
    listHolds: (since) => listHolds(connect, since),
  };
}
