import { metresBetween, type Point } from '@rideshare/rules';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polygon, Polyline, type Region } from 'react-native-maps';

import { useFormat } from '@/hooks/use-format';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

import { useMapPalette } from './palette';
import { cornersOf, ringsOf } from './shape';
import { stopsInView, type Viewport } from './stops-in-view';
import type { MapSurfaceProps } from './types';

const GLIDE_MS = 300;

function toCoordinate({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

function regionOver(frame: Point[]): Region {
  const [southWest, northEast] = cornersOf(frame);
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lon + northEast.lon) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lon - southWest.lon,
  };
}

function viewportOf(region: Region, { width, height }: LayoutRectangle): Viewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const centre = { lat: latitude, lon: longitude };
  return {
    width,
    height,
    metresPerPixel: metresBetween(centre, { ...centre, lon: longitude + longitudeDelta / width }),
    toPixel: ({ lat, lon }) => ({
      x: ((lon - longitude) / longitudeDelta + 0.5) * width,
      y: ((latitude - lat) / latitudeDelta + 0.5) * height,
    }),
  };
}

export function MapSurface({ ref, ...props }: MapSurfaceProps): ReactElement {
  const { polygon, isZoneFaint, stops, walks, frame, inset, isEmbedded, onPick, children } = props;
  const { isDark } = useTheme();
  const palette = useMapPalette();
  const format = useFormat();
  const isStill = useReducedMotion();
  const map = useRef<MapView>(null);
  const isFollowing = useRef(true);
  const [region, setRegion] = useState(() => regionOver(frame));
  const [box, setBox] = useState<LayoutRectangle | null>(null);
  const [isReady, setIsReady] = useState(false);

  const fitFrame = (): void =>
    map.current?.fitToCoordinates(frame.map(toCoordinate), {
      edgePadding: inset,
      animated: !isStill,
    });
  const follow = useEffectEvent(() => {
    // Android throws when asked to fit a map that has no size yet.
    if (isFollowing.current && isReady && box) fitFrame();
  });
  const frameKey = JSON.stringify(frame);
  useEffect(() => follow(), [frameKey, isReady, box]);

  useImperativeHandle(ref, () => ({
    zoomBy: (steps) => {
      isFollowing.current = false;
      const latitudeDelta = Math.min(90, region.latitudeDelta / 2 ** steps);
      const longitudeDelta = Math.min(90, region.longitudeDelta / 2 ** steps);
      map.current?.animateToRegion(
        { ...region, latitudeDelta, longitudeDelta },
        isStill ? 0 : GLIDE_MS,
      );
    },
    recentre: () => {
      isFollowing.current = true;
      fitFrame();
    },
  }));

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={!isEmbedded}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={(event) => setBox(event.nativeEvent.layout)}
      onPanDrag={() => void (isFollowing.current &&= isEmbedded)}
      onRegionChangeComplete={setRegion}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onPick?.({ lat: coordinate.latitude, lon: coordinate.longitude }, null);
      }}
    >
      {ringsOf(polygon).map(([outer = [], ...holes], index) => (
        <Polygon
          key={index}
          coordinates={outer.map(toCoordinate)}
          holes={holes.map((hole) => hole.map(toCoordinate))}
          strokeColor={isZoneFaint ? `${palette.zone}40` : palette.zone}
          strokeWidth={2}
          fillColor={`${palette.zone}14`}
        />
      ))}
      {walks.map((walk, index) => (
        <Polyline
          key={index}
          coordinates={walk.map(toCoordinate)}
          strokeColor={palette.walk}
          strokeWidth={4}
          lineDashPattern={[4, 9]}
        />
      ))}
      {(box ? stopsInView(stops, viewportOf(region, box)) : []).map(({ stop }) => (
        <Marker
          key={stop.id}
          coordinate={toCoordinate(stop)}
          anchor={{ x: 0.5, y: 0.5 }}
          title={onPick ? undefined : format.stopName(stop)}
          stopPropagation
          onPress={() => onPick?.({ lat: stop.lat, lon: stop.lon }, stop)}
        >
          <View className="p-4">
            <View
              className={
                stop.kind === 'bus'
                  ? 'h-3 w-3 rounded bg-edge'
                  : 'h-3 w-3 rounded-full border-2 border-edge bg-card'
              }
            />
          </View>
        </Marker>
      ))}
      {children}
    </MapView>
  );
}
