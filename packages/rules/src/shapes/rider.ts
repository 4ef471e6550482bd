import { z } from 'zod';

import { normalisePhone } from '../phone';
import {
  dateShape,
  idShape,
  instantShape,
  languageShape,
  latShape,
  lonShape,
  textShape,
} from './common';

export const ACCESSIBILITY_NEEDS = [
  'wheelchair',
  'step_free',
  'short_walk',
  'low_vision',
  'deaf',
  'service_animal',
  'wayfinding_help',
] as const;
export const accessibilityNeedShape = z.enum(ACCESSIBILITY_NEEDS);
export type AccessibilityNeed = z.infer<typeof accessibilityNeedShape>;

export const PARATRANSIT_STATES = ['none', 'pending', 'approved', 'rejected', 'expired'] as const;
export type ParatransitState = (typeof PARATRANSIT_STATES)[number];

/** `firstName` and `phone` are empty until the profile is set up. */
export const riderShape = z.object({
  id: idShape,
  authSubject: z.string(),
  firstName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  accessibilityNeeds: z.array(accessibilityNeedShape),
  paratransitId: z.string().nullable(),
  paratransitState: z.enum(PARATRANSIT_STATES),
  paratransitExpires: dateShape.nullable(),
  defaultPaymentMethodId: idShape.nullable(),
  createdAt: instantShape,
});
export type Rider = z.infer<typeof riderShape>;

/** The messages of the input shapes below, which forms translate. */
export type FieldProblem = 'required' | 'too_long' | 'bad_characters' | 'bad_phone';

export const profileInputShape = z.object({
  firstName: textShape(50).min(1, 'required'),
  phone: textShape(40)
    .min(1, { message: 'required', abort: true })
    .refine((typed) => normalisePhone(typed) !== null, { message: 'bad_phone', abort: true })
    .overwrite((typed) => normalisePhone(typed) ?? typed),
  accessibilityNeeds: z
    .array(accessibilityNeedShape)
    .max(20)
    .overwrite((needs) => [...new Set(needs)]),
  /** Omitted or unchanged keeps the paratransit state; null removes the ID. */
  paratransitId: textShape(40).min(1, 'required').nullable().optional(),
});
export type ProfileInput = z.infer<typeof profileInputShape>;

export const MAX_PLACE_LABEL = 30;
export const placeInputShape = z.object({
  label: textShape(MAX_PLACE_LABEL).min(1, 'required'),
  lat: latShape,
  lon: lonShape,
});
export type PlaceInput = z.infer<typeof placeInputShape>;

export const savedPlaceShape = placeInputShape.extend({ id: idShape, riderId: idShape });
export type SavedPlace = z.infer<typeof savedPlaceShape>;

export const paymentMethodShape = z.object({
  id: idShape,
  riderId: idShape,
  brand: z.string(),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
  isDefault: z.boolean(),
  isExpired: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodShape>;

/** Asks for the processor's card page, which returns to `returnUrl` with `?token=`. */
export const cardSetupInputShape = z.object({
  returnUrl: z.string().max(500),
  language: languageShape.default('en'),
});
export type CardSetupInput = z.infer<typeof cardSetupInputShape>;

export const NOTICE_TYPES = [
  'dispatched',
  'arriving',
  'arrived',
  'delayed',
  'reassigned',
  'cancelled',
  'reminder',
  'payment_problem',
  'paratransit_approved',
  'paratransit_rejected',
  'paratransit_expiring',
  'paratransit_expired',
] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];

export const noticeShape = z.object({
  id: idShape,
  riderId: idShape,
  tripId: idShape.nullable(),
  type: z.enum(NOTICE_TYPES),
  sentAt: instantShape,
});
export type Notice = z.infer<typeof noticeShape>;
