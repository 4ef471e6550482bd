import { type ReactElement, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { AddMarkerContext, type MapMarker } from './leaflet/map-context';
import type { MapPinProps } from './types';

export function MapPin({
  point,
  label,
  layer,
  isMoving = false,
  children,
}: MapPinProps): ReactElement {
  const addMarker = use(AddMarkerContext);
  const [content] = useState(() => document.createElement('div'));
  const marker = useRef<MapMarker | undefined>(undefined);
  const { lat, lon } = point;
  const currentPoint = useEffectEvent(() => point);

  useEffect(() => {
    const added = addMarker?.(content, currentPoint(), layer);
    marker.current = added;
    return () => added?.remove();
  }, [addMarker, content, layer]);

  useEffect(() => {
    marker.current?.moveTo({ lat, lon }, isMoving);
  }, [lat, lon, isMoving]);

  return createPortal(
    <div role="img" aria-label={label} className="map-pin">
      {children}
    </div>,
    content,
  );
}
