import { HOUR, MINUTE, SECOND, type Trip, waitsUntil } from '@rideshare/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Words } from '@/components/map/use-van-words';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Spoken, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

import { phaseOf } from './phase';

type Figure = Partial<Words> & { caption: string; text: string };

/** The figure that matters most now, and then the one behind it. */
function useFigures(trip: Trip, now: number): Figure[] {
  const { t } = useTranslation();
  const format = useFormat();
  const phase = phaseOf(trip);
  const { pickupWindowStart: start, pickupWindowEnd: end } = trip;

  const countdown = (stop: 'pickup' | 'dropoff', eta: string): Figure => {
    const minutes = Math.ceil((Date.parse(eta) - now) / MINUTE);
    if (minutes > 0) {
      const caption = t(`trips.status.${stop}In`);
      return { caption, text: format.minutes(minutes), spoken: format.minutesSpoken(minutes) };
    }
    // An estimate that is well past, as it is offline, promises nothing.
    const text = t(minutes > -2 ? 'trips.status.anyMoment' : 'trips.status.noEstimate');
    return { caption: t(`map.${stop}`), text };
  };

  if (phase === 'here') {
    return [
      { caption: t('trips.status.waitsUntil'), text: format.time(waitsUntil(trip)) },
      { caption: t('map.pickup'), text: format.stopName(trip.pickupStop) },
    ];
  }
  if (phase === 'onboard') {
    const arrival = { caption: t('trips.status.arrival'), text: format.time(trip.etaDropoff) };
    return [countdown('dropoff', trip.etaDropoff), arrival];
  }
  const pickupWindow = {
    caption: t('trips.status.window'),
    text: format.windowHeading(start, end),
    spoken: format.windowSpoken(start, end),
  };
  if (Date.parse(trip.etaPickup) - now > HOUR) return [pickupWindow];
  return [countdown('pickup', trip.etaPickup), pickupWindow];
}

export function TripTiming({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const figures = useFigures(trip, now);
  const phase = phaseOf(trip);
  const isAwaited = phase !== 'here' && phase !== 'onboard';
  const isOverdue = now > Date.parse(trip.pickupWindowEnd);

  return (
    <>
      {isAwaited && (trip.isDelayed || isOverdue) ? (
        <Banner
          isQuiet
          kind="warning"
          title={t('trips.delayed')}
          message={t(isOverdue ? 'trips.status.overdue' : 'trips.status.windowMoved')}
        />
      ) : null}
      <Card
        fill={phase === 'here' ? 'accent' : 'tint'}
        className="flex-row flex-wrap justify-between gap-x-6"
      >
        {figures.map(({ caption, text, spoken = text }, index) => (
          <Spoken key={index} label={`${caption} ${spoken}`} className="max-w-full justify-between">
            <Text variant="small" tone="muted">
              {caption}
            </Text>
            <Text variant={index === 0 ? 'title' : 'large'} className={index === 0 ? '' : 'pb-0.5'}>
              {text}
            </Text>
          </Spoken>
        ))}
      </Card>
    </>
  );
}
