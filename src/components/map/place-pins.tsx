import type { Point } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Surface } from '@/components/ui/surface';
import { Text } from '@/components/ui/text';

import { EndMark } from './end-mark';
import { MapPin } from './map-pin';

const PLACES = ['origin', 'destination', 'pickup', 'dropoff'] as const;
export type Places = Partial<Record<(typeof PLACES)[number], Point | null>>;

function EndPin({ name, isStart }: { name: string; isStart: boolean }): ReactElement {
  return (
    // Padded below as much as the flag takes above, so that the mark stays on the position.
    <View aria-hidden className="items-center pb-9">
      <Surface
        fill={isStart ? 'action' : 'accent'}
        className="rounded-lg border border-outline px-2 py-0.5"
      >
        <Text variant="tab">{name}</Text>
      </Surface>
      <View className={`h-3 w-0.5 ${isStart ? 'bg-action' : 'bg-accent'}`} />
      <View className="-mt-0.5 rounded-full border-2 border-card">
        <EndMark isStart={isStart} />
      </View>
    </View>
  );
}

/** Where a stop is shown, the rider's own end of the trip is only the foot of the dashed walk. */
export function PlacePins(places: Places): (ReactElement | null)[] {
  const { t } = useTranslation();
  return PLACES.map((place) => {
    const point = places[place];
    if (!point) return null;
    const name = t(`map.${place}`);
    const isWalkEnd =
      (place === 'origin' && places.pickup) || (place === 'destination' && places.dropoff);
    return (
      <MapPin key={place} point={point} label={name} layer={isWalkEnd ? 0 : 2}>
        {isWalkEnd ? (
          <View className="h-3.5 w-3.5 rounded-full border-[3px] border-action bg-card" />
        ) : (
          <EndPin name={name} isStart={place === 'origin' || place === 'pickup'} />
        )}
      </MapPin>
    );
  });
}

export function RiderPin({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation();
  return (
    <MapPin point={point} label={t('map.you')} layer={1} isMoving>
      <View className="h-11 w-11 items-center justify-center">
        <View className="absolute inset-0 rounded-full bg-heading opacity-15" />
        <View className="h-5 w-5 rounded-full border-[3px] border-card bg-heading" />
      </View>
    </MapPin>
  );
}
