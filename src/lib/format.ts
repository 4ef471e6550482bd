import { DOOR_STOP_ID, type Language, type Stop } from '@rideshare/rules';
import { getLocales } from 'expo-localization';

import { common } from '@/locales/en/common';

import { type AmountFormat, amountFormat } from './format-amounts';
import { describeProblem, isKeyOf } from './format-problem';
import { type TimeFormat, timeFormat } from './format-time';
import { i18n } from './i18n';
import { serverNow } from './server-clock';
import { useSettings } from './settings-store';

export type Format = TimeFormat &
  AmountFormat & {
    /** "A B C, 1 2 3", so that a screen reader does not make a word or a number of it. */
    plateSpoken: (plate: string) => string;
    /** A vehicle's colour, as the operator wrote it where there is no translation. */
    colour: (colour: string) => string;
    stopName: (stop: Pick<Stop, 'id' | 'name' | 'twin'>) => string;
    list: (items: readonly string[]) => string;
    /** An ApiError, a Refusal or anything else thrown, as plain sentences. */
    problem: (cause: unknown) => string;
  };

export type FormatOptions = {
  /** The zone's; the device's own stands in until the zone has loaded. */
  timezone?: string;
  language?: Language;
  now?: number;
  isMetric?: boolean;
};

const MILE_REGIONS = ['US', 'PR', 'GB', 'LR', 'MM'];

function isDeviceMetric(): boolean {
  const [{ measurementSystem, regionCode }] = getLocales();
  if (measurementSystem) return measurementSystem === 'metric';
  // Browsers give only a region, and a bare "es" or Latin America's "419" names no country.
  return /^[A-Z]{2}$/.test(regionCode ?? '') && !MILE_REGIONS.includes(regionCode ?? '');
}

const device = {
  timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  isMetric: isDeviceMetric(),
};

export function createFormat({
  timezone = device.timezone,
  language = useSettings.getState().language,
  now = serverNow(),
  isMetric = device.isMetric,
}: FormatOptions = {}): Format {
  const t = i18n.getFixedT(language);
  const quantities = { ...timeFormat(t, language, timezone, now), ...amountFormat(t, isMetric) };
  return {
    ...quantities,
    plateSpoken: (plate) =>
      (plate.toUpperCase().match(/[\p{L}\d]+/gu) ?? [])
        .map((group) => [...group].join(' '))
        .join(', '),
    colour: (colour) => {
      const key = colour.trim().toLowerCase();
      return isKeyOf(common.colours, key) ? t(`common.colours.${key}`) : colour;
    },
    stopName: ({ id, name, twin }) => {
      if (id === DOOR_STOP_ID) return t('common.stops.door');
      if (!twin) return name;
      return t('common.stops.twin', {
        name,
        side: t(`common.compass.${twin.side}`),
        code: twin.code,
      });
    },
    list: (items) =>
      items.length < 2
        ? items.join('')
        : t('common.units.and', { first: items.slice(0, -1).join(', '), last: items.at(-1) }),
    problem: (cause) => describeProblem(t, quantities, cause),
  };
}
