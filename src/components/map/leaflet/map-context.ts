import type { Point } from '@rideshare/rules';
import type { Marker } from 'leaflet';
import { createContext } from 'react';

export type AddMarker = (content: HTMLElement, point: Point, layer: number) => Marker;

/** Lets a pin reach the map without importing Leaflet, which loads later. */
export const AddMarkerContext = createContext<AddMarker | null>(null);
