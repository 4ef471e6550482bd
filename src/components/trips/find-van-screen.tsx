import { isWaiting, type Trip } from '@rideshare/rules';
import { router, useFocusEffect } from 'expo-router';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useVanWords } from '@/components/map/use-van-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Spoken, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useRider } from '@/hooks/use-rider';
import { vibrateArrival } from '@/lib/haptics';

import { phaseOf } from './phase';
import { Plate } from './plate';
import { RoutedTrip } from './routed-trip';
import { TripTiming } from './trip-timing';
import { WayToStop } from './way-in-words';

/** A generous average, as a share of the font size. */
const LETTER_WIDTH = 0.66;

function DriverCard({ trip, isHalf }: { trip: Trip; isHalf: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const firstName = useRider().data?.firstName;
  const { width, fontScale } = useWindowDimensions();
  if (!firstName) return null;
  // As large as the longest word allows, to be read through a windshield.
  const letters = Math.max(...firstName.split(/[\s-]/).map((word) => word.length));
  const room = ((Math.min(width, 640) - 48) / (isHalf ? 2 : 1) - 40) / fontScale;
  const fontSize = Math.round(Math.max(28, Math.min(72, room / (letters * LETTER_WIDTH))));
  return (
    <Card
      fill="hero"
      className={`items-center justify-center rounded-3xl py-6 ${isHalf ? 'flex-1' : ''}`}
    >
      <Text variant="label" className="text-center">
        {t('trips.find.showDriver')}
      </Text>
      <Text
        variant="display"
        className="max-w-full text-center"
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {firstName}
      </Text>
      <Text className="text-center">
        {t('trips.find.goingTo', { stop: format.stopName(trip.dropoffStop) })}
      </Text>
    </Card>
  );
}

function FindVan({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const words = useVanWords();
  const { width } = useWindowDimensions();
  const { isShort, textScale } = useLayout();
  // On a phone held sideways, plate and name both stay in sight.
  const isSideBySide = isShort && width / textScale >= 600 && textScale < 1.25;
  const { id, vehicle } = trip;
  const isOver = !vehicle || !isWaiting(trip.state);

  useFocusEffect(
    useCallback(() => {
      if (isOver) router.dismissTo(`/ride/${id}`);
    }, [id, isOver]),
  );

  return (
    <Screen title={t('trips.find.title')} subtitle={t(`trips.heading.${phaseOf(trip)}`)}>
      <View className="gap-3">
        <View className={`gap-3 ${isSideBySide ? 'flex-row' : ''}`}>
          {vehicle ? (
            <Card
              fill="surface"
              className={`justify-center rounded-3xl py-5 ${isSideBySide ? 'flex-1' : ''}`}
            >
              <Spoken label={words.identify(vehicle)} className="items-center gap-3">
                <Text variant="title" className="text-center">
                  {words.describe(vehicle)}
                </Text>
                <Plate plate={vehicle.plate} isHuge />
              </Spoken>
            </Card>
          ) : null}
          <DriverCard trip={trip} isHalf={isSideBySide} />
        </View>
        <TripTiming trip={trip} />
      </View>
      <View className="gap-3">
        <WayToStop trip={trip} />
        <Button
          variant="secondary"
          size="small"
          icon={Vibrate}
          label={t('trips.find.vibrate')}
          onPress={vibrateArrival}
        />
      </View>
    </Screen>
  );
}

export function FindVanScreen(): ReactElement {
  const { t } = useTranslation();
  return <RoutedTrip title={t('trips.find.title')}>{(trip) => <FindVan trip={trip} />}</RoutedTrip>;
}
