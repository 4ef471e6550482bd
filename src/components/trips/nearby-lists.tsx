import { compassBetween, type Point, POSITION_INTERVAL } from '@rideshare/rules';
import { useIsFocused } from 'expo-router';
import BusFront from 'lucide-react-native/icons/bus-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useVanWords, type Words } from '@/components/map/use-van-words';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { EmptyState, QueryState } from '@/components/ui/states';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useStartTrip } from '@/hooks/use-start-trip';
import { useVehicles } from '@/hooks/use-vehicles';
import { useStops } from '@/hooks/use-zone';
import { ARRIVED_METRES, nearestFirst } from '@/lib/nearest';

const PAGE = 10;

type NearestProps<Place> = {
  places: Place[];
  from: Point;
  empty: ReactElement;
  row: (place: Place, where: Words) => ReactElement;
};

/** The nearest first, a page at a time, so that a tick redraws ten rows and not a whole fleet. */
function Nearest<Place extends Point>({
  places,
  from,
  empty,
  row,
}: NearestProps<Place>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(PAGE);
  if (places.length === 0) return empty;

  const rows = nearestFirst(places, from)
    .slice(0, count)
    .map(({ place, metres }) => {
      const direction = t(`common.compass.${compassBetween(from, place)}`);
      const say = (distance: string): string =>
        metres < ARRIVED_METRES
          ? t('trips.nearby.here')
          : t('trips.nearby.where', { distance, direction });
      return row(place, {
        text: say(format.distance(metres)),
        spoken: say(format.distanceSpoken(metres)),
      });
    });
  return (
    <>
      <ListGroup>{rows}</ListGroup>
      {places.length > count ? (
        <Button
          variant="quiet"
          label={t('trips.nearby.more')}
          onPress={() => setCount(count + PAGE)}
        />
      ) : null}
    </>
  );
}

export function NearbyStops({ from }: { from: Point }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { startTripFrom } = useStartTrip();
  return (
    <QueryState query={useStops()}>
      {(stops) => (
        <Nearest
          places={stops}
          from={from}
          empty={<EmptyState icon={Signpost} title={t('trips.nearby.noStops')} />}
          row={(stop, where) => {
            const label = format.stopName(stop);
            const facts = `${t(`trips.nearby.${stop.kind}`)}. ${t(`common.access.${stop.access}`)}`;
            return (
              <ListRow
                key={stop.id}
                icon={stop.kind === 'bus' ? Signpost : MapPin}
                label={label}
                detail={`${where.text}\n${facts}`}
                spokenLabel={`${label}, ${where.spoken}. ${facts}. ${t('trips.nearby.rideFrom')}`}
                onPress={() => startTripFrom({ lat: stop.lat, lon: stop.lon, label })}
              />
            );
          }}
        />
      )}
    </QueryState>
  );
}

export function NearbyVans({ from }: { from: Point }): ReactElement {
  const { t } = useTranslation();
  const words = useVanWords();
  const now = useNow(POSITION_INTERVAL);
  return (
    <QueryState query={useVehicles(useIsFocused())}>
      {(vans) => (
        <Nearest
          places={vans}
          from={from}
          empty={<EmptyState icon={BusFront} title={t('trips.nearby.noVans')} />}
          row={(van, where) => {
            const lastSeen = words.lastSeen(van.updatedAt, now);
            const ramp = t(van.wheelchairAccessible ? 'trips.ramp.yes' : 'trips.ramp.no');
            const whereAndWhen = (form: keyof Words): string =>
              lastSeen ? `${where[form]}, ${lastSeen[form]}` : where[form];
            return (
              <ListRow
                key={van.id}
                icon={BusFront}
                label={`${words.describe(van)}, ${van.plate}`}
                detail={`${whereAndWhen('text')}\n${ramp}`}
                spokenLabel={`${words.identify(van)}, ${whereAndWhen('spoken')}. ${ramp}`}
              />
            );
          }}
        />
      )}
    </QueryState>
  );
}
