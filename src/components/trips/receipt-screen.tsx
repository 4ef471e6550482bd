import { isActive, type Trip } from '@rideshare/rules';
import { Redirect, router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FareBreakdown } from '@/components/fare/fare-breakdown';
import { useVanWords } from '@/components/map/use-van-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Heading, Spoken, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

import { IconLine } from './icon-line';
import { canRate, timeOfRide } from './phase';
import { RepeatButtons } from './repeat-buttons';
import { RoutedTrip } from './routed-trip';
import { StopRail } from './stop-rail';
import { TripOutcome } from './trip-outcome';

type FactProps = { name: string; value: string; spoken?: string };

function Fact({ name, value, spoken = value }: FactProps): ReactElement {
  return (
    <Spoken label={`${name}: ${spoken}`} className="flex-row flex-wrap justify-between gap-x-4">
      <Text variant="small" tone="muted">
        {name}
      </Text>
      <Text variant="label" selectable className="max-w-full">
        {value}
      </Text>
    </Spoken>
  );
}

function Facts({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVanWords();
  const { vehicle, endedAt, pickupWindowStart: start, pickupWindowEnd: end } = trip;
  const options = trip.enhancedOptions.map((option) => t(`common.options.${option}`));
  return (
    <View className="gap-2 border-t border-line pt-3">
      <Fact
        name={t('trips.status.window')}
        value={format.window(start, end)}
        spoken={format.windowSpoken(start, end)}
      />
      {trip.state === 'cancelled' && endedAt ? (
        <Fact name={t('trips.state.cancelled')} value={format.time(endedAt)} />
      ) : null}
      <Fact name={t('trips.receipt.passengers')} value={String(trip.passengers)} />
      {options.length > 0 ? (
        <Fact name={t('trips.receipt.options')} value={format.list(options)} />
      ) : null}
      {vehicle ? (
        <Fact
          name={t('trips.receipt.van')}
          value={`${words.describe(vehicle)}, ${vehicle.plate}`}
          spoken={words.identify(vehicle)}
        />
      ) : null}
      <Fact name={t('trips.receipt.number')} value={trip.id} />
    </View>
  );
}

function TripReceipt({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { boardedAt, endedAt, rating } = trip;
  if (isActive(trip.state)) return <Redirect href={`/ride/${trip.id}`} />;
  const rode = trip.state === 'completed' && boardedAt && endedAt ? { boardedAt, endedAt } : null;

  return (
    <Screen
      title={t('trips.receipt.title')}
      subtitle={format.dateTime(timeOfRide(trip))}
      footer={<RepeatButtons trip={trip} />}
    >
      <TripOutcome trip={trip} />
      <View className="gap-3">
        <Heading>{t('trips.status.fare')}</Heading>
        <FareBreakdown
          fare={trip.fare}
          totalLabel={
            trip.paymentState === 'none' ? undefined : t(`trips.paid.${trip.paymentState}`)
          }
        />
      </View>
      <View className="gap-3">
        <Heading>{t('trips.status.route')}</Heading>
        <Card>
          <StopRail
            pickup={{
              name: format.stopName(trip.pickupStop),
              caption: rode
                ? t('trips.receipt.pickedUp', { time: format.clock(rode.boardedAt) })
                : undefined,
            }}
            dropoff={{
              name: format.stopName(trip.dropoffStop),
              caption: rode
                ? t('trips.receipt.droppedOff', { time: format.clock(rode.endedAt) })
                : undefined,
            }}
          />
          <Facts trip={trip} />
        </Card>
        {rating ? <IconLine icon={Star} text={t('trips.rate.given', { rating })} /> : null}
        {trip.comment ? <Text tone="muted">{trip.comment}</Text> : null}
        {canRate(trip) ? (
          <Button
            variant="quiet"
            icon={Star}
            label={t('trips.rate.title')}
            onPress={() => router.push(`/ride/${trip.id}/rate`)}
          />
        ) : null}
      </View>
    </Screen>
  );
}

export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoutedTrip title={t('trips.receipt.title')}>
      {(trip) => <TripReceipt trip={trip} />}
    </RoutedTrip>
  );
}
