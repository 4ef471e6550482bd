import type { TFunction } from 'i18next';

export type AmountFormat = {
  money: (cents: number) => string;
  moneySpoken: (cents: number) => string;
  distance: (metres: number) => string;
  distanceSpoken: (metres: number) => string;
};

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

// US English and US Spanish write numbers alike.
const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

function roundTo(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Rounded to what a walker can use. */
function measure(
  metres: number,
  isMetric: boolean,
): { count: number; unit: 'm' | 'km' | 'ft' | 'mi' } {
  const short = isMetric ? roundTo(metres, 5) : roundTo(metres / METRES_PER_FOOT, 10);
  if (short < 1000) return { count: short, unit: isMetric ? 'm' : 'ft' };
  const long = metres / (isMetric ? 1000 : METRES_PER_MILE);
  return { count: Math.round(long * 10) / 10, unit: isMetric ? 'km' : 'mi' };
}

export function amountFormat(t: TFunction, isMetric: boolean): AmountFormat {
  return {
    money: (cents) => dollarFormat.format(cents / 100),
    moneySpoken: (cents) => {
      const dollarsText = t('common.units.dollars', { count: Math.floor(cents / 100) });
      const centsText = t('common.units.cents', { count: cents % 100 });
      if (cents % 100 === 0) return dollarsText;
      return cents < 100
        ? centsText
        : t('common.units.and', { first: dollarsText, last: centsText });
    },
    distance: (metres) => {
      const { count, unit } = measure(metres, isMetric);
      return `${count} ${unit}`;
    },
    distanceSpoken: (metres) => {
      const { count, unit } = measure(metres, isMetric);
      return t(`common.units.${unit}`, { count });
    },
  };
}
