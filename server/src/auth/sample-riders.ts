import type { Context } from '../context';
import { addCard } from '../payments/cards';
import { decideParatransit } from '../riders/paratransit';
import { saveProfile } from '../riders/profile';
import { riderWithEmail } from './sessions';

/** Sets up a sample account on its first use, and resolves to its email address. */
export async function prepareSampleRider(context: Context, isApproved: boolean): Promise<string> {
  const email = isApproved ? 'paratransit-rider@example.org' : 'rider@example.org';
  const rider = await riderWithEmail(context, email);
  if (rider.firstName !== '') return email;

  await saveProfile(context, rider.id, {
    firstName: 'Sample',
    phone: '+12025550134',
    accessibilityNeeds: [],
    paratransitId: isApproved ? 'SAMPLE-001' : null,
  });
  if (isApproved) await decideParatransit(context, rider.id, { state: 'approved' });
  await addCard(context, rider.id, 'tok_visa');
  return email;
}
