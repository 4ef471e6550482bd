import type { Trip } from '@rideshare/rules';
import { router } from 'expo-router';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CallOperator } from '@/components/ui/call-operator';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';

import { canRate, timeOfRide } from './phase';
import { RepeatButtons } from './repeat-buttons';
import { StopRail } from './stop-rail';
import { TripOutcome } from './trip-outcome';
import { WayToDestination } from './way-in-words';

export function EndedTrip({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen
      title={t(`trips.heading.${trip.state}`)}
      subtitle={format.dateTime(timeOfRide(trip))}
      footer={
        canRate(trip) ? (
          <Button
            label={t('trips.rate.title')}
            onPress={() => router.push(`/ride/${trip.id}/rate`)}
          />
        ) : (
          <Button label={t('common.done')} onPress={() => router.dismissTo('/home')} />
        )
      }
    >
      <TripOutcome trip={trip} />
      {trip.state === 'no_show' ? <CallOperator size="small" /> : null}
      <StopRail
        pickup={{ name: format.stopName(trip.pickupStop) }}
        dropoff={{
          name: format.stopName(trip.dropoffStop),
          children: trip.state === 'completed' && <WayToDestination trip={trip} />,
        }}
      />
      <View className="gap-3">
        <RepeatButtons trip={trip} />
        <Button
          variant="quiet"
          icon={Receipt}
          label={t('trips.receipt.view')}
          onPress={() => router.push(`/ride/${trip.id}/receipt`)}
        />
      </View>
    </Screen>
  );
}
