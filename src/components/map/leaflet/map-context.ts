import type { Point } from '@rideshare/rules';
import { createContext } from 'react';

export type MapMarker = { moveTo: (point: Point, slides: boolean) => void; remove: () => void };

export type AddMarker = (content: HTMLElement, point: Point, layer: number) => MapMarker;

/** Lets a pin reach the map without importing Leaflet, which loads later. */
export const AddMarkerContext = createContext<AddMarker | null>(null);
