import type { Point, Stop, Vehicle, ZonePolygon } from '@rideshare/rules';
import { type ReactElement, Suspense, useRef } from 'react';
import { View } from 'react-native';

import { useStops, useZone } from '@/hooks/use-zone';

import { frameFor } from './frame';
import { MapBoundary } from './map-boundary';
import { MapControls } from './map-controls';
import { MapSurface } from './map-surface';
import { useMapPalette } from './palette';
import { PlacePins, type Places, RiderPin } from './place-pins';
import type { MapCamera, Walk } from './types';
import { useIsMapShown } from './use-map-shown';
import { FleetPins, VanPins } from './van-pins';

export type ZoneMapProps = Places & {
  /** What the map shows, for screen readers. */
  label: string;
  /** The map has no size of its own. */
  className?: string;
  location?: Point | null;
  vehicles?: 'all' | 'none' | Vehicle[];
  /** What to keep in view, where that is not the ends of the trip. */
  focus?: Point[];
  /** How much of the map's top and bottom lies under other things. */
  covered?: { top: number; bottom: number };
  /** Inside a scrolling page, the wheel and one-finger drags scroll the page. */
  isEmbedded?: boolean;
  onPick?: (point: Point, stop: Stop | null) => void;
};

const NO_STOPS: Stop[] = [];
const UNCOVERED = { top: 0, bottom: 0 };

function MapContent(props: ZoneMapProps & { polygon: ZonePolygon }): ReactElement {
  const { polygon, origin, destination, pickup, dropoff, onPick } = props;
  const { location = null, vehicles = 'all', covered = UNCOVERED, isEmbedded = false } = props;
  const camera = useRef<MapCamera>(null);
  const stops = useStops().data ?? NO_STOPS;
  const focus = props.focus ?? [origin, pickup, dropoff, destination].flatMap((end) => end ?? []);
  const walks: Walk[] = [];
  if (origin && pickup) walks.push([origin, pickup]);
  if (dropoff && destination) walks.push([dropoff, destination]);
  // Once a trip has its stops, the others only distract, and the zone's edge looks like a route.
  const hasOwnStops = Boolean(pickup ?? dropoff);
  // Flags and vans overhang their points; the zone's outline does not.
  const margin = focus.length > 0 ? 40 : 16;

  return (
    <>
      <MapSurface
        ref={camera}
        polygon={polygon}
        isZoneFaint={hasOwnStops}
        stops={hasOwnStops ? NO_STOPS : stops}
        walks={walks}
        frame={frameFor(focus, location, polygon)}
        inset={{
          top: covered.top + margin,
          right: margin + 40,
          bottom: covered.bottom + 24,
          left: margin,
        }}
        isEmbedded={isEmbedded}
        onPick={onPick}
      >
        <PlacePins origin={origin} destination={destination} pickup={pickup} dropoff={dropoff} />
        {location ? <RiderPin point={location} /> : null}
        {vehicles === 'all' ? <FleetPins /> : null}
        {Array.isArray(vehicles) ? <VanPins vans={vehicles} /> : null}
      </MapSurface>
      <MapControls camera={camera} lift={covered.bottom + 12} />
    </>
  );
}

/** The service's map. It draws nothing where the rider hides maps, or once a map has failed. */
export function ZoneMap(props: ZoneMapProps): ReactElement | null {
  const polygon = useZone().data?.polygon;
  const { land } = useMapPalette();
  if (!useIsMapShown()) return null;
  return (
    <View
      role="group"
      aria-label={props.label}
      testID="zone-map"
      className={`overflow-hidden ${props.className ?? ''}`}
      style={{ backgroundColor: land }}
    >
      <MapBoundary>
        <Suspense>{polygon ? <MapContent {...props} polygon={polygon} /> : null}</Suspense>
      </MapBoundary>
    </View>
  );
}
