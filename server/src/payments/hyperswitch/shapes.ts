import { z } from 'zod';

/** The parts that we read of Hyperswitch's v1 answers. Names are theirs. */
export const paymentShape = z.object({
  payment_id: z.string(),
  status: z.string(),
  amount: z.int(),
  created: z.string(),
  customer_id: z.string().nullish(),
  payment_method_id: z.string().nullish(),
  cancellation_reason: z.string().nullish(),
  refunds: z
    .array(z.object({ refund_id: z.string(), amount: z.int(), status: z.string() }))
    .nullish(),
});
export type HyperswitchPayment = z.infer<typeof paymentShape>;

export const paymentListShape = z.object({ data: z.array(paymentShape) });

export const paymentLinkShape = z.object({ payment_link: z.object({ link: z.url() }) });

export const savedCardShape = z.object({
  customer_id: z.string().nullish(),
  card: z
    .object({
      card_network: z.string().nullish(),
      scheme: z.string().nullish(),
      last4_digits: z.string(),
      expiry_month: z.coerce.number().int(),
      /** Two digits or four, as the card page sent it. */
      expiry_year: z.coerce.number().int(),
    })
    .nullish(),
});

export type SavedCard = z.infer<typeof savedCardShape>;

export const errorShape = z.object({ error: z.object({ code: z.string() }) });
