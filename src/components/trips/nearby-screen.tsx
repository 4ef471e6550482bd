import type { Point, ZonePolygon } from '@rideshare/rules';
import { useIsFocused } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenMap } from '@/components/map/screen-map';
import { cornersOfZone } from '@/components/map/shape';
import { useIsMapShown } from '@/components/map/use-map-shown';
import { Button } from '@/components/ui/button';
import { MapScreen } from '@/components/ui/map-screen';
import { PillSwitch } from '@/components/ui/pill-switch';
import { QueryState } from '@/components/ui/states';
import { useDeviceLocation } from '@/hooks/use-device-location';
import { useZone } from '@/hooks/use-zone';

import { NearbyStops, NearbyVans } from './nearby-lists';

const KINDS = ['stops', 'vans'] as const;

function middleOf(polygon: ZonePolygon): Point {
  const [southWest, northEast] = cornersOfZone(polygon);
  return { lat: (southWest.lat + northEast.lat) / 2, lon: (southWest.lon + northEast.lon) / 2 };
}

/** Everything that the map shows, as lists too. */
export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const zone = useZone();
  const isMapShown = useIsMapShown();
  const { point, status, isLocating, locate } = useDeviceLocation({ isWatching: useIsFocused() });
  const [kind, setKind] = useState<(typeof KINDS)[number]>('stops');
  const List = kind === 'stops' ? NearbyStops : NearbyVans;

  const lists = (
    <>
      <PillSwitch
        role="tab"
        label={t('trips.nearby.scope')}
        value={kind}
        onChange={setKind}
        options={KINDS.map((value) => ({ value, label: t(`trips.nearby.${value}`) }))}
      />
      <QueryState query={zone}>
        {({ polygon }) => <List from={point ?? middleOf(polygon)} />}
      </QueryState>
    </>
  );

  return (
    <MapScreen
      title={t('trips.nearby.title')}
      subtitle={t(point ? 'trips.nearby.fromYou' : 'trips.nearby.fromCentre')}
      map={isMapShown ? <ScreenMap label={t('trips.nearby.map')} location={point} /> : null}
      details={lists}
    >
      {status === 'unasked' ? (
        <Button
          variant="secondary"
          size="small"
          icon={LocateFixed}
          label={t('trips.way.locate')}
          isLoading={isLocating}
          onPress={() => void locate()}
        />
      ) : null}
    </MapScreen>
  );
}
