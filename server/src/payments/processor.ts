import type { Language } from '@rideshare/rules';

/** `declined` is any hold that the card's bank refused, when it was placed or when it was captured. */
export const HOLD_OUTCOMES = [
  'authorised',
  'declined',
  'lapsed',
  'voided',
  'captured',
  'refunded',
] as const;
export type HoldOutcome = (typeof HOLD_OUTCOMES)[number];

/** A hold as the processor knows it. It is `pending` while the bank has yet to answer. */
export type ProcessorHold = { id: string; amountCents: number; state: HoldOutcome | 'pending' };

export type ProcessorCard = {
  reference: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
};

export type HoldOrder = {
  holdId: string;
  customerId: string;
  cardReference: string;
  amountCents: number;
};

/** The longest that any call below may take. A booking makes one, and the app waits 15 s. */
export const PROCESSOR_DEADLINE = 8000;

/**
 * What the server needs of a card processor.
 *
 * We choose each hold's id, and it is the idempotency key of every call on that hold. A call that
 * no longer fits the hold's state changes nothing and answers the hold as it is. So a rejection
 * means only that the outcome is unknown, and any call may be repeated.
 */
export type CardProcessor = {
  /** The address of a page where the rider saves a card. It returns to `returnUrl?token=`. */
  openCardPage: (setup: {
    customerId: string;
    returnUrl: string;
    language: Language;
  }) => Promise<string>;
  /** Null unless the token stands for a card that this customer saved. */
  claimCard: (customerId: string, token: string) => Promise<ProcessorCard | null>;
  removeCard: (reference: string) => Promise<void>;
  /** Removes the customer with every card, claimed or not. Holds stay. */
  removeCustomer: (customerId: string) => Promise<void>;
  authorise: (order: HoldOrder) => Promise<ProcessorHold>;
  /** Captures and refunds are always of the whole amount. */
  capture: (holdId: string) => Promise<ProcessorHold>;
  void: (holdId: string) => Promise<ProcessorHold>;
  refund: (holdId: string) => Promise<ProcessorHold>;
  findHold: (holdId: string) => Promise<ProcessorHold | null>;
  /** Every hold placed at or after `since`. The deadline applies to each page that it reads. */
  listHolds: (since: number) => Promise<ProcessorHold[]>;
};
