import 'leaflet/dist/leaflet.css';
import './map.css';

import type { Layer, LeafletMouseEvent, Map } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FONTS } from '@/constants/typography';
import { useLayout } from '@/hooks/use-layout';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useStreets } from '@/hooks/use-zone';

import { MapCredit } from '../map-credit';
import { useMapPalette } from '../palette';
import type { MapSurfaceProps } from '../types';
import { createMap, markerAdder } from './create-map';
import { addDetails } from './details';
import { streetLayer, walkLayer, zoneLayer } from './ground';
import { AddMarkerContext } from './map-context';
import { fitFrame, useCamera } from './use-camera';

const STREET_NAME_SIZE = 14;

function show(map: Map, layer: Layer): () => void {
  layer.addTo(map);
  return () => void layer.remove();
}

function Layers({ map, ...props }: MapSurfaceProps & { map: Map }): ReactElement {
  const { polygon, isZoneFaint, stops, walks, onPick, children } = props;
  const streets = useStreets().data;
  const palette = useMapPalette();
  const { textScale } = useLayout();
  const addMarker = useMemo(() => markerAdder(map), [map]);
  const pick = useEffectEvent<NonNullable<typeof onPick>>((point, stop) => onPick?.(point, stop));
  useCamera(map, props, useReducedMotion());

  useEffect(
    () => streets && show(map, streetLayer(map, streets, palette)),
    [map, streets, palette],
  );
  useEffect(
    () => show(map, zoneLayer(polygon, palette, isZoneFaint)),
    [map, polygon, palette, isZoneFaint],
  );
  useEffect(() => show(map, walkLayer(walks, palette)), [map, walks, palette]);

  useEffect(() => {
    const fontSize = STREET_NAME_SIZE * Math.min(textScale, 1.3);
    const details = addDetails(map, {
      stops,
      streets,
      palette,
      fontSize,
      fontFamily: FONTS.regular,
    });
    const onClick = ({ latlng, containerPoint }: LeafletMouseEvent): void => {
      const stop = details.stopAt(containerPoint);
      const { lat, lng } = latlng.wrap();
      pick({ lat: stop?.lat ?? lat, lon: stop?.lon ?? lng }, stop);
    };
    map.on('click', onClick);
    return () => {
      map.off('click', onClick);
      details.remove();
    };
  }, [map, stops, streets, palette, textScale]);

  return (
    <AddMarkerContext value={addMarker}>
      {children}
      {streets?.attribution ? (
        <MapCredit text={streets.attribution} lift={props.inset.bottom - 16} />
      ) : null}
    </AddMarkerContext>
  );
}

export function LeafletSurface(props: MapSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { land } = useMapPalette();
  const isStill = useReducedMotion();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map | null>(null);

  const open = useEffectEvent((element: HTMLElement) => {
    const created = createMap(element, { isEmbedded: props.isEmbedded, isStill });
    fitFrame(created, props, false);
    setMap(created);
    return created;
  });
  useEffect(() => {
    if (!container.current) return;
    const created = open(container.current);
    return () => void created.remove();
  }, []);

  return (
    <>
      <div
        ref={container}
        role="group"
        aria-label={t('map.keys')}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: land,
          cursor: props.onPick && 'crosshair',
        }}
      />
      {map && <Layers map={map} {...props} />}
    </>
  );
}
