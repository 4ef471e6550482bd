import { metresBetween, POSITION_INTERVAL, type Trip } from '@rideshare/rules';
import BusFront from 'lucide-react-native/icons/bus-front';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVanWords } from '@/components/map/use-van-words';
import { Card } from '@/components/ui/card';
import { Spoken, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

import { IconLine } from './icon-line';
import { phaseOf } from './phase';
import { Plate } from './plate';
import { RampAccess } from './stop-access';
import { useTripVan } from './use-trip-van';

/** What the marker shows, in words. Apart from the map, only this follows the position ticks. */
function Whereabouts({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useVanWords();
  const van = useTripVan(trip);
  const now = useNow(POSITION_INTERVAL);
  if (!van) return null;

  const lastSeen = words.lastSeen(van.updatedAt, now);
  if (lastSeen) {
    return (
      <IconLine
        icon={History}
        text={t('trips.van.lost', { lastSeen: lastSeen.text })}
        spoken={t('trips.van.lost', { lastSeen: lastSeen.spoken })}
      />
    );
  }
  if (phaseOf(trip) === 'here' || trip.state === 'onboard') return null;
  const metres = metresBetween(van, trip.pickupStop);
  return (
    <IconLine
      icon={MapPin}
      text={t('trips.van.away', { distance: format.distance(metres) })}
      spoken={t('trips.van.away', { distance: format.distanceSpoken(metres) })}
    />
  );
}

export function VanCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const words = useVanWords();
  const { vehicle } = trip;
  if (!vehicle) {
    return (
      <Card>
        <IconLine icon={BusFront} text={t('trips.van.unassigned')} />
        <RampAccess hasRamp={trip.hasRamp} />
      </Card>
    );
  }
  const seats = t('trips.van.seats', { count: vehicle.capacity });
  return (
    <Card>
      <Spoken
        label={`${words.identify(vehicle)}, ${seats}`}
        className="flex-row flex-wrap items-center justify-between gap-3"
      >
        <View className="shrink">
          <Text variant="large">{words.describe(vehicle)}</Text>
          <Text variant="small" tone="muted">
            {seats}
          </Text>
        </View>
        <Plate plate={vehicle.plate} />
      </Spoken>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2 border-t border-line pt-3">
        <RampAccess hasRamp={trip.hasRamp} />
        <Whereabouts trip={trip} />
      </View>
    </Card>
  );
}
