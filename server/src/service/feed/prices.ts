import type { Row } from '../row';
import { ServiceError } from '../service-error';

export const ASK = 'state "flatFareCents" in the service file';

/** Read from the digits, since 1.15 × 100 is not 115 in floating point. */
export function centsOf(fare: Row, amountColumn: string, currencyColumn: string): number {
  if (fare.get(currencyColumn).toUpperCase() !== 'USD') {
    throw fare.refusal(currencyColumn, `USD, or else ${ASK}`);
  }
  const [, dollars, cents = ''] =
    /^(?=\.?\d)(\d{0,3})(?:\.(\d{0,2})0*)?$/.exec(fare.get(amountColumn)) ?? [];
  if (dollars === undefined) throw fare.refusal(amountColumn, `dollars and cents, or else ${ASK}`);
  return Number(dollars + cents.padEnd(2, '0'));
}

/** The one price that every ride has. Anything less certain is refused. */
export function onlyPrice(where: string, prices: number[]): number {
  const [price, ...others] = new Set(prices.toSorted((a, b) => a - b));
  if (price === undefined) {
    throw new ServiceError(
      where,
      `the feed gives no fare for the zone; ${ASK} (0 if rides are free)`,
    );
  }
  if (others.length === 0) return price;
  throw new ServiceError(
    where,
    `the zone has fares of ${[price, ...others].join(', ')} cents; ${ASK}`,
  );
}
