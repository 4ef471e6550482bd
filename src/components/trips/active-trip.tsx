import { isWaiting, type Trip } from '@rideshare/rules';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FareBreakdown } from '@/components/fare/fare-breakdown';
import { useIsMapShown } from '@/components/map/use-map-shown';
import { Button } from '@/components/ui/button';
import { MapScreen } from '@/components/ui/map-screen';
import { Heading } from '@/components/ui/text';
import { useAlertPermission } from '@/hooks/use-alert-permission';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';

import { CancelTrip } from './cancel-trip';
import { CancellationNote } from './cancellation-note';
import { IconLine } from './icon-line';
import { PaymentNote } from './payment-note';
import { phaseOf } from './phase';
import { RepeatButtons } from './repeat-buttons';
import { StopAccess } from './stop-access';
import { StopRail } from './stop-rail';
import { TripMap } from './trip-map';
import { TripTiming } from './trip-timing';
import { VanCard } from './van-card';
import { WayToDestination, WayToStop } from './way-in-words';

function Stops({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="gap-3">
      <Heading>{t('trips.status.route')}</Heading>
      <StopRail
        pickup={{
          name: format.stopName(trip.pickupStop),
          children: isWaiting(trip.state) && (
            <>
              <StopAccess stop={trip.pickupStop} />
              <WayToStop trip={trip} />
            </>
          ),
        }}
        dropoff={{
          name: format.stopName(trip.dropoffStop),
          caption: t('booking.offers.arrive', { time: format.time(trip.etaDropoff) }),
          children: (
            <>
              <StopAccess stop={trip.dropoffStop} />
              <WayToDestination trip={trip} />
            </>
          ),
        }}
      />
      {trip.enhancedOptions.map((option) => (
        <IconLine key={option} icon={Check} text={t(`common.options.${option}`)} />
      ))}
    </View>
  );
}

function AlertsButton(): ReactElement | null {
  const { t } = useTranslation();
  const { status, ask } = useAlertPermission();
  if (status !== 'unasked') return null;
  return (
    <Button
      variant="secondary"
      size="small"
      icon={Bell}
      label={t('trips.status.alerts')}
      onPress={() => void ask()}
    />
  );
}

function Details({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Stops trip={trip} />
      <View className="gap-3">
        <Heading>{t('trips.status.fare')}</Heading>
        <FareBreakdown fare={trip.fare} />
        <PaymentNote trip={trip} />
        {isWaiting(trip.state) ? <CancellationNote trip={trip} /> : null}
      </View>
      <RepeatButtons trip={trip} />
    </>
  );
}

/** Nothing here is a live region: changes of state are announced once, for the whole app. */
export function ActiveTrip({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const isMapShown = useIsMapShown();
  // A short screen pins no footer, and the end of a long page is no place for the main action.
  const { isShort } = useLayout();
  const phase = phaseOf(trip);
  const findVan =
    phase === 'arriving' || phase === 'here' ? (
      <Button
        icon={ScanSearch}
        label={t('trips.find.title')}
        onPress={() => router.push(`/ride/${trip.id}/van`)}
      />
    ) : null;

  return (
    <CancelTrip trip={trip}>
      {(cancelButton) => (
        <MapScreen
          title={t(`trips.heading.${phase}`)}
          map={isMapShown ? <TripMap trip={trip} /> : null}
          details={
            <>
              <Details trip={trip} />
              {cancelButton}
            </>
          }
          footer={isShort ? null : findVan}
        >
          <View className="gap-3">
            <TripTiming trip={trip} />
            {isShort ? findVan : null}
            <VanCard trip={trip} />
            {isWaiting(trip.state) ? <AlertsButton /> : null}
          </View>
        </MapScreen>
      )}
    </CancelTrip>
  );
}
