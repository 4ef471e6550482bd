import { lazy } from 'react';

/** Leaflet is a chunk of its own, fetched when the first map is shown. */
export const MapSurface = lazy(async () => {
  const { LeafletSurface } = await import('./leaflet/leaflet-surface');
  return { default: LeafletSurface };
});
