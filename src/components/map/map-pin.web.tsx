import type { Marker } from 'leaflet';
import { type ReactElement, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import { AddMarkerContext } from './leaflet/map-context';
import type { MapPinProps } from './types';

export function MapPin({ point, label, layer, isMoving, children }: MapPinProps): ReactElement {
  const addMarker = use(AddMarkerContext);
  const [content] = useState(() => document.createElement('div'));
  const marker = useRef<Marker | undefined>(undefined);
  const { lat, lon } = point;
  const currentPoint = useEffectEvent(() => point);

  useEffect(() => {
    const added = addMarker?.(content, currentPoint(), layer);
    added?.getElement()?.classList.toggle('map-pin-moving', Boolean(isMoving));
    marker.current = added;
    return () => void added?.remove();
  }, [addMarker, content, layer, isMoving]);

  useEffect(() => {
    marker.current?.setLatLng([lat, lon]);
  }, [lat, lon]);

  return createPortal(
    <div role="img" aria-label={label} className="map-pin">
      {children}
    </div>,
    content,
  );
}
