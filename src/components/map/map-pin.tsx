import type { ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import type { MapPinProps } from './types';

const CENTRE = { x: 0.5, y: 0.5 };

export function MapPin({ point, label, layer, children }: MapPinProps): ReactElement {
  return (
    <Marker
      coordinate={{ latitude: point.lat, longitude: point.lon }}
      anchor={CENTRE}
      zIndex={layer}
      accessible
      role="img"
      aria-label={label}
    >
      {children}
    </Marker>
  );
}
