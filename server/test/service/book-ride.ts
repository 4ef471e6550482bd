import { metresBetween } from '@rideshare/rules';

import { strict } from '../../../test/shared/api-client';
import { bookFirstOffer } from '../../../test/shared/rider-calls';

/** Books two people from the first stop to one a ride away, the afternoon after the tests' day. */
export function bookRide(rider, stops) {
  const [from] = stops;
  const to = stops.find((stop) => metresBetween(from, stop) > 900);
  return bookFirstOffer(strict(rider), { from, to, passengers: 2, at: '2027-01-14T20:00:00Z' });
}
