import { randomUUID } from 'node:crypto';

import fastify from 'fastify';
import { z } from 'zod';

const HOLD_LIFETIME = 5 * 24 * 3600 * 1000;
const NOT_CANCELLABLE = [
  'failed',
  'succeeded',
  'cancelled',
  'processing',
  'requires_merchant_action',
];

/** What a hold on each kind of card becomes. A slow bank authorises when it is next asked. */
const STATUS_BY_CARD = {
  working: 'requires_capture',
  declining: 'failed',
  challenging: 'requires_customer_action',
  slow: 'processing',
  blocked: 'failed',
};

// Hyperswitch refuses fields that it does not know, and so do these.
const common = {
  payment_id: z.string().length(30),
  currency: z.literal('USD'),
  customer_id: z.string().max(64),
  profile_id: z.string().optional(),
};
const createShape = z.union([
  z.strictObject({
    ...common,
    amount: z.literal(0),
    setup_future_usage: z.literal('off_session'),
    allowed_payment_method_types: z.array(z.enum(['credit', 'debit'])),
    payment_link: z.literal(true),
    return_url: z.url(),
  }),
  z.strictObject({
    ...common,
    amount: z.int().positive(),
    capture_method: z.literal('manual'),
    authentication_type: z.literal('no_three_ds'),
    confirm: z.literal(true),
    off_session: z.literal(true),
    recurring_details: z.strictObject({ type: z.literal('payment_method_id'), data: z.string() }),
  }),
]);
const refundShape = z.strictObject({ payment_id: z.string(), refund_id: z.string().length(30) });
const listShape = z.strictObject({
  limit: z.coerce.number().max(100).default(10),
  ending_before: z.string().optional(),
});

function refuse(statusCode, code) {
  throw Object.assign(new Error(code), { statusCode, code });
}

/**
 * The part of Hyperswitch's v1 API that the adapter uses, with its statuses and error codes, on
 * loopback. It follows Hyperswitch's source of September 2025, so it shows that the adapter
 * handles each answer, not that a real instance gives them.
 */
export async function startFakeHyperswitch(clock = Date) {
  const apiKey = `test_${randomUUID()}`;
  const payments = new Map();
  const refunds = new Map();
  const cards = new Map();
  const redacted = new Set();
  const received = [];
  const app = fastify({ forceCloseConnections: true });
  /** Ids of payments that the acquirer has captured, though Hyperswitch has yet to learn it. */
  const capturedUnseen = new Set();
  const fake = { apiKey, received, cards, capturedUnseen, beforeAnswer: null };

  const find = (collection, id) => collection.get(id) ?? refuse(404, 'HE_02');
  const hasLapsed = (payment) => clock.now() >= Date.parse(payment.created) + HOLD_LIFETIME;
  function findIn(statuses, id) {
    const payment = find(payments, id);
    return statuses.includes(payment.status) ? payment : refuse(400, 'IR_14');
  }

  app.addHook('preHandler', async ({ method, url, headers, body }) => {
    received.push({ method, url, body });
    if (headers['api-key'] !== apiKey) refuse(401, 'IR_01');
  });
  app.addHook('onSend', async (request, reply) => void (await fake.beforeAnswer?.(request, reply)));
  app.setNotFoundHandler(() => refuse(404, 'IR_02'));
  app.setErrorHandler(({ statusCode = 400, code = 'IR_06', message }, _request, reply) =>
    reply.code(statusCode).send({ error: { type: 'invalid_request', code, message } }),
  );

  app.post('/payments', async ({ body }) => {
    const order = createShape.parse(body);
    const { payment_id, amount, customer_id, return_url } = order;
    if (![undefined, 'pro_test'].includes(order.profile_id)) refuse(404, 'HE_02');
    if (payments.has(payment_id)) refuse(400, 'HE_01');
    const created = new Date(clock.now()).toISOString();
    const payment = { payment_id, amount, customer_id, return_url, created, refunds: null };
    if (order.payment_link) {
      payment.status = 'requires_payment_method';
      payment.payment_link = { link: `${fake.url}/payment_link/merchant/${payment_id}?locale=en` };
    } else {
      const card = find(cards, order.recurring_details.data);
      if (card.customer_id !== customer_id) refuse(400, 'IR_16');
      payment.status = STATUS_BY_CARD[card.kind];
    }
    payments.set(payment_id, payment);
    if (cards.get(order.recurring_details?.data)?.kind === 'blocked') refuse(200, 'HE_03');
    return payment;
  });

  app.get('/payments/list', async ({ query }) => {
    const { limit, ending_before } = listShape.parse(query);
    const all = [...payments.values()].reverse();
    const from = ending_before ? all.indexOf(find(payments, ending_before)) : 0;
    const data = all.slice(from, from + limit).map((payment) => ({ ...payment, refunds: null }));
    return { size: data.length, data };
  });

  app.get('/payments/:id', async ({ params, query }) => {
    const payment = find(payments, params.id);
    if (query.force_sync !== 'true') return payment;
    if (payment.status === 'processing') payment.status = 'requires_capture';
    if (payment.status !== 'requires_capture') return payment;
    if (capturedUnseen.has(params.id)) payment.status = 'succeeded';
    else if (hasLapsed(payment)) payment.status = 'expired';
    return payment;
  });

  app.post('/payments/:id/capture', async ({ params }) => {
    const payment = findIn(['requires_capture'], params.id);
    const doesAcquirerRefuse = hasLapsed(payment) || capturedUnseen.has(params.id);
    return Object.assign(payment, { status: doesAcquirerRefuse ? 'failed' : 'succeeded' });
  });

  app.post('/payments/:id/cancel', async ({ params, body: { cancellation_reason } }) => {
    const payment = find(payments, params.id);
    if (NOT_CANCELLABLE.includes(payment.status)) refuse(400, 'IR_16');
    const status = capturedUnseen.has(params.id) ? 'failed' : 'cancelled';
    return Object.assign(payment, { status, cancellation_reason });
  });

  app.post('/refunds', async ({ body }) => {
    const { payment_id, refund_id } = refundShape.parse(body);
    const payment = findIn(['succeeded'], payment_id);
    if (payment.refunds) refuse(400, 'IR_13');
    payment.refunds = [{ refund_id, payment_id, amount: payment.amount, status: 'pending' }];
    refunds.set(refund_id, payment.refunds[0]);
    return payment.refunds[0];
  });

  app.get('/refunds/:id', async ({ params }) =>
    Object.assign(find(refunds, params.id), { status: 'succeeded' }),
  );

  app.get('/payment_methods/:id', async ({ params }) => find(cards, params.id));

  app.delete('/payment_methods/:id', async ({ params }) => {
    const { payment_method_id } = find(cards, params.id);
    return { payment_method_id, deleted: cards.delete(payment_method_id) };
  });

  app.delete('/customers/:id', async ({ params: { id } }) => {
    if (redacted.has(id)) refuse(400, 'IR_11');
    if (![...payments.values()].some(({ customer_id }) => customer_id === id)) refuse(404, 'HE_02');
    redacted.add(id);
    for (const [key, card] of cards) if (card.customer_id === id) cards.delete(key);
    return { customer_id: id, customer_deleted: true, payment_methods_deleted: true };
  });

  return Object.assign(fake, {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    /** Every payment for more than nothing, as Hyperswitch shows it. */
    payments: () => [...payments.values()].filter(({ amount }) => amount > 0),
    /** Does what a rider does on a payment link's page, and answers where the page sends them. */
    completeLink(pageUrl, kind = 'working') {
      const payment = payments.get(new URL(pageUrl).pathname.split('/').at(-1));
      const { payment_id, customer_id } = payment;
      const payment_method_id = `pm_${randomUUID()}`;
      const last4_digits = kind === 'working' ? '4242' : '0002';
      const card = { scheme: 'Visa', last4_digits, expiry_month: '12', expiry_year: '45' };
      cards.set(payment_method_id, { payment_method_id, customer_id, kind, card });
      Object.assign(payment, { status: 'succeeded', payment_method_id });
      const back = new URL(payment.return_url);
      back.searchParams.set('payment_id', payment_id);
      back.searchParams.set('status', 'succeeded');
      return back.href;
    },
    close: () => app.close(),
  });
}
