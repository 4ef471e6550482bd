import { calculateFare, HOUR } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModeSwitch } from '@/components/booking/mode-switch';
import { HeroScreen } from '@/components/ui/hero-screen';
import { useCards } from '@/hooks/use-cards';
import { useDeviceLocation } from '@/hooks/use-device-location';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRider } from '@/hooks/use-rider';
import { useZone } from '@/hooks/use-zone';

import { HomeMap } from './home-map';
import { ServiceNotice, UnfinishedBooking } from './home-notices';
import { SavedPlaces, StopsNearRider } from './home-places';
import { NextTrip, RecentTrips } from './home-trips';
import { WhereToCard } from './where-to-card';

const ONE_RIDER = { passengers: 1, enhancedOptions: [] };

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useZone().data;
  const rider = useRider().data;
  const location = useDeviceLocation();
  const now = useNow(HOUR);
  // Loaded ahead, so that Trip request opens without a wait.
  useCards();

  const cents = zone && rider && calculateFare(zone, rider, ONE_RIDER, now).totalCents;
  const name = zone?.isSample ? t('booking.home.sample', { zone: zone.name }) : zone?.name;
  const subtitle =
    cents === undefined
      ? name
      : t(cents > 0 ? 'booking.home.fare' : 'booking.home.free', {
          zone: name,
          fare: format.money(cents),
        });

  return (
    <HeroScreen
      title={
        rider ? t('booking.home.greeting', { name: rider.firstName }) : t('booking.home.hello')
      }
      subtitle={subtitle}
    >
      <View className="gap-4">
        <WhereToCard />
        <ModeSwitch />
      </View>
      <ServiceNotice />
      <UnfinishedBooking />
      <NextTrip />
      <HomeMap location={location.point} />
      <SavedPlaces />
      <RecentTrips />
      <StopsNearRider location={location} />
    </HeroScreen>
  );
}
