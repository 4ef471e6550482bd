import { randomBytes } from 'node:crypto';

import { hashSecret } from '../auth/sessions';

/** 30 characters, the length that Hyperswitch documents for a payment's id. */
export function newProcessorId(prefix: 'pay' | 'tok'): string {
  return `${prefix}_${randomBytes(13).toString('hex')}`;
}

/** The processor's name for a rider: always the same, and no way back to the rider's id. */
export function customerIdOf(riderId: string): string {
  return `cus_${hashSecret(`customer:${riderId}`).slice(0, 32)}`;
}
