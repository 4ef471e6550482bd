import { DOOR_STOP_ID, type Journey, MINUTE, type Stop } from '@rideshare/rules';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLine } from '@/components/trips/icon-line';
import { StopAccess } from '@/components/trips/stop-access';
import { StopRail } from '@/components/trips/stop-rail';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

/** Any nearer and the rider is at the stop already. */
const AT_THE_STOP_METRES = 15;

/** The whole journey as the clauses of one sentence, with every unit in full. */
export function useJourneySentence(journey: Journey): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickupStop, dropoffStop } = journey;

  const access = (stop: Stop): string | false =>
    stop.id !== DOOR_STOP_ID && t(`common.access.${stop.access}`).toLowerCase();
  const walk = (
    key: 'walkToSpoken' | 'walkFromSpoken',
    metres: number,
    minutes: number,
  ): string | false =>
    metres > AT_THE_STOP_METRES &&
    t(`booking.offers.${key}`, {
      distance: format.distanceSpoken(metres),
      minutes: format.minutesSpoken(minutes),
    });

  return [
    [
      t('booking.offers.pickupSpoken', {
        window: format.windowSpoken(journey.pickupWindowStart, journey.pickupWindowEnd),
        stop: format.stopName(pickupStop),
      }),
      access(pickupStop),
      walk('walkToSpoken', journey.walkMetres, journey.walkMinutes) ||
        t('booking.offers.noWalk').toLowerCase(),
    ],
    [
      t('booking.offers.dropoffSpoken', {
        stop: format.stopName(dropoffStop),
        time: format.clock(journey.etaDropoff),
      }),
      access(dropoffStop),
      walk('walkFromSpoken', journey.dropoffWalkMetres, journey.dropoffWalkMinutes),
    ],
    [t(journey.hasRamp ? 'booking.offers.rampSpoken' : 'booking.offers.noRampSpoken')],
  ]
    .map((clauses) => clauses.filter(Boolean).join(', '))
    .join('; ');
}

/** The same journey for the eye: the pickup window first, then the two stops. */
export function JourneySummary({ journey }: { journey: Journey }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const wait = Math.ceil((Date.parse(journey.pickupWindowStart) - useNow(MINUTE / 4)) / MINUTE);

  const facts = (stop: Stop, metres: number, minutes: number): ReactElement => (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <IconLine
        icon={Footprints}
        text={
          metres > AT_THE_STOP_METRES
            ? t('booking.offers.walk', {
                minutes: format.minutes(minutes),
                distance: format.distance(metres),
              })
            : t('booking.offers.noWalk')
        }
      />
      <StopAccess stop={stop} />
    </View>
  );

  return (
    <View className="gap-3">
      <Text variant="section" testID="pickup-window">
        {format.windowHeading(journey.pickupWindowStart, journey.pickupWindowEnd)}
      </Text>
      <StopRail
        pickup={{
          name: format.stopName(journey.pickupStop),
          caption:
            wait > 0 && wait < 60
              ? t('booking.offers.pickupIn', { minutes: format.minutes(wait) })
              : undefined,
          children: facts(journey.pickupStop, journey.walkMetres, journey.walkMinutes),
        }}
        dropoff={{
          name: format.stopName(journey.dropoffStop),
          caption: t('booking.offers.arrive', { time: format.clock(journey.etaDropoff) }),
          children: facts(
            journey.dropoffStop,
            journey.dropoffWalkMetres,
            journey.dropoffWalkMinutes,
          ),
        }}
      />
    </View>
  );
}
