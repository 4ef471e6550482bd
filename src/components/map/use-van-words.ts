import { type FleetVehicle, isPositionStale } from '@rideshare/rules';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';

/** Something shown in short, and said in full. */
export type Words = { text: string; spoken: string };

type VanLook = Pick<FleetVehicle, 'colour' | 'plate'>;

export type VanWords = {
  /** "White van" */
  describe: (van: VanLook) => string;
  /** "White van, plate R D E 2 1 4", for screen readers. */
  identify: (van: VanLook) => string;
  /** Null while the position is fresh. */
  lastSeen: (updatedAt: string, now: number) => Words | null;
};

export function useVanWords(): VanWords {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = (van: VanLook): string => {
    const words = t('map.van', { colour: format.colour(van.colour) });
    return words.charAt(0).toUpperCase() + words.slice(1);
  };
  return {
    describe,
    identify: (van) => t('map.plate', { van: describe(van), plate: format.plateSpoken(van.plate) }),
    lastSeen: (updatedAt, now) => {
      if (!isPositionStale(updatedAt, now)) return null;
      return {
        text: t('map.lastSeen', { ago: format.ago(updatedAt, now) }),
        spoken: t('map.lastSeen', { ago: format.agoSpoken(updatedAt, now) }),
      };
    },
  };
}
