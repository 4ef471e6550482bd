import { isInsideZone, type Point, type TripEnd } from '@rideshare/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ZoneMap } from '@/components/map/zone-map';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useEndNames } from '@/hooks/use-end-names';
import { useExactZone } from '@/hooks/use-zone';
import { announce } from '@/lib/announce';
import type { EndName } from '@/lib/draft-store';

export type PinSheetProps = {
  end: EndName;
  location: Point | null;
  onPick: (end: TripEnd) => void;
  onClose: () => void;
};

/** The map stays where the rider has moved it, wherever the pin lands. */
const NO_FOCUS: Point[] = [];
const MAP_SHARE_OF_HEIGHT = 0.55;

export function PinSheet({ end, location, onPick, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const zone = useExactZone();
  const { endAtPoint, endAtStop, nameOf } = useEndNames();
  const [pin, setPin] = useState<TripEnd | null>(null);

  const isOutside = (place: Point): boolean =>
    zone !== undefined && !isInsideZone(place, zone.polygon);
  const describe = (place: TripEnd): string =>
    isOutside(place) ? t('booking.place.outside') : nameOf(place);
  const drop = (place: TripEnd): void => {
    setPin(place);
    announce(describe(place));
  };

  const footer = (
    <>
      {pin ? (
        <Text variant="strong" tone={isOutside(pin) ? 'danger' : 'heading'} className="text-center">
          {describe(pin)}
        </Text>
      ) : null}
      <Button
        label={t('booking.place.usePin')}
        disabledReason={pin ? null : t('booking.place.mapHint')}
        onPress={() => pin && onPick(pin)}
      />
    </>
  );

  return (
    <Sheet isOpen title={t('booking.place.onMap')} onClose={onClose} footer={footer}>
      <View style={{ height: height * MAP_SHARE_OF_HEIGHT }}>
        <ZoneMap
          {...{ [end]: pin }}
          label={t('booking.place.map')}
          className="flex-1 rounded-3xl"
          location={location}
          vehicles="none"
          focus={NO_FOCUS}
          onPick={(point, stop) => drop(stop ? endAtStop(stop) : endAtPoint(point))}
        />
      </View>
    </Sheet>
  );
}
