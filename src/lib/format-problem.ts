import { type ErrorDetails, MIN_TRIP_METRES, MINUTE } from '@rideshare/rules';
import type { TFunction } from 'i18next';

import { common } from '@/locales/en/common';

import { ApiError, type FailureCode } from './api-error';
import type { AmountFormat } from './format-amounts';
import type { TimeFormat } from './format-time';

type Problem = ErrorDetails & { code: FailureCode };

export function isKeyOf<Words extends object>(
  words: Words,
  key: unknown,
): key is keyof Words & string {
  return typeof key === 'string' && Object.hasOwn(words, key);
}

/** A newer server may send a code that this app has no words for. */
function toProblem(cause: unknown): Problem {
  const problem =
    cause instanceof ApiError ? { ...cause.details, code: cause.code } : Object(cause);
  return isKeyOf(common.errors, problem.code) ? problem : { code: 'unexpected' };
}

function describeDetail(
  t: TFunction,
  format: TimeFormat & AmountFormat,
  { earliest, latest, nextOpening, chargeCents }: Problem,
): string | null {
  // Shown to the minute, so the earliest time rounds up to one that can be booked.
  if (earliest) {
    const time = format.time(Math.ceil(Date.parse(earliest) / MINUTE) * MINUTE);
    return t('common.errorDetails.earliest', { time });
  }
  if (latest) return t('common.errorDetails.latest', { time: format.time(latest) });
  if (nextOpening) return t('common.errorDetails.nextOpening', { time: format.time(nextOpening) });
  if (nextOpening === null) return t('common.errorDetails.noOpening');
  if (chargeCents === undefined) return null;
  return t('common.errorDetails.charge', { amount: format.money(chargeCents) });
}

/** A failed call or a refusal from the rules, as its cause and the way out. */
export function describeProblem(
  t: TFunction,
  format: TimeFormat & AmountFormat,
  cause: unknown,
): string {
  const problem = toProblem(cause);
  const { code, end } = problem;
  if (end && (code === 'outside_zone' || code === 'no_stop_nearby')) {
    return t(`common.errorDetails.${code}.${end}`);
  }
  const distance = format.distanceSpoken(MIN_TRIP_METRES);
  const sentence = t(`common.errors.${code}`, { distance });
  const detail = describeDetail(t, format, problem);
  // Spanish times end in a full stop already: "7:00 a.m."
  return detail ? `${sentence} ${detail.replace(/\.?$/, '.')}` : sentence;
}

/** `message` comes from a zod shape, and is a `FieldProblem` wherever a rider can cause it. */
export function describeFieldProblem(t: TFunction, message: string): string {
  return isKeyOf(common.fields, message) ? t(`common.fields.${message}`) : t('common.fieldInvalid');
}
