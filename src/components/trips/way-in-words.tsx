import {
  compassBetween,
  DOOR_STOP_ID,
  metresBetween,
  type Point,
  type Trip,
  walkMinutesFor,
} from '@rideshare/rules';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useFormat } from '@/hooks/use-format';
import { useRider } from '@/hooks/use-rider';
import { ARRIVED_METRES } from '@/lib/nearest';

import { IconLine } from './icon-line';
import { useWalker } from './use-walker';

type WayProps = { from: Point; to: Point; wording: 'fromYou' | 'fromOrigin' | 'toDestination' };

function Way({ from, to, wording }: WayProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const metres = metresBetween(from, to);
  const minutes = walkMinutesFor(metres, useRider().data?.accessibilityNeeds ?? []);
  const direction = t(`common.compass.${compassBetween(from, to)}`);
  const say = (distance: string, time: string): string =>
    `${t(`trips.way.${wording}`, { distance, direction })} ${t('trips.way.time', { minutes: time })}`;
  return (
    <IconLine
      icon={Footprints}
      tone="body"
      text={say(format.distance(metres), format.minutes(minutes))}
      spoken={say(format.distanceSpoken(metres), format.minutesSpoken(minutes))}
    />
  );
}

/** Changes as the rider walks, but is never announced: it is there to be asked for. */
export function WayToStop({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { point, locate } = useWalker(trip);
  const from = point ?? trip.origin;
  if (trip.pickupStop.id === DOOR_STOP_ID) {
    return <IconLine icon={Footprints} tone="body" text={t('trips.way.door')} />;
  }
  return (
    <>
      {metresBetween(from, trip.pickupStop) < ARRIVED_METRES ? (
        <IconLine
          icon={Footprints}
          tone="body"
          text={t(point ? 'trips.way.atStop' : 'trips.way.startsAtStop')}
        />
      ) : (
        <Way from={from} to={trip.pickupStop} wording={point ? 'fromYou' : 'fromOrigin'} />
      )}
      {locate ? (
        <Button
          variant="secondary"
          size="small"
          icon={LocateFixed}
          label={t('trips.way.locate')}
          onPress={locate}
          className="self-start"
        />
      ) : null}
    </>
  );
}

export function WayToDestination({ trip }: { trip: Trip }): ReactElement | null {
  if (metresBetween(trip.dropoffStop, trip.destination) < ARRIVED_METRES) return null;
  return <Way from={trip.dropoffStop} to={trip.destination} wording="toDestination" />;
}
