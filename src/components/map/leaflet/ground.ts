import type { Streets, ZonePolygon } from '@rideshare/rules';
import { Canvas, layerGroup, type LayerGroup, type Map, polygon, polyline } from 'leaflet';

import type { MapPalette } from '../palette';
import { ringsOf } from '../shape';
import type { Walk } from '../types';
import { toLatLng } from './lat-lng';

const WORLD: [number, number][] = [
  [-85, -180],
  [85, -180],
  [85, 180],
  [-85, 180],
];

/** Leaflet 1.9 can lose track of a frame that it asked for, and then draws on a removed canvas. */
class RemovableCanvas extends Canvas {
  _redraw(): void {
    if (this._map) (Canvas.prototype as RemovableCanvas)._redraw.call(this);
  }
}

/** Thousands of streets as two shapes on one canvas, wider as the map zooms in. */
export function streetLayer(map: Map, streets: Streets, palette: MapPalette): LayerGroup {
  const renderer = new RemovableCanvas({ pane: 'tilePane', padding: 0.5 });
  const ranks = [false, true].map((isMajor) => {
    const lines = streets.lines
      .filter((line) => line.isMajor === isMajor)
      .map((line) => line.coordinates.map(([lon = 0, lat = 0]) => toLatLng({ lat, lon })));
    const color = isMajor ? palette.majorStreet : palette.street;
    return { isMajor, shape: polyline(lines, { renderer, color, interactive: false }) };
  });
  const setWidths = (): void => {
    const width = Math.min(14, Math.max(0.7, 1.65 ** (map.getZoom() - 12.5)));
    for (const { isMajor, shape } of ranks)
      shape.setStyle({ weight: isMajor ? width * 1.3 + 1 : width });
  };
  setWidths();
  return layerGroup([renderer, ...ranks.map(({ shape }) => shape)])
    .on('add', () => map.on('zoomend', setWidths))
    .on('remove', () => map.off('zoomend', setWidths));
}

/** The zone's edge, and a veil over everything outside it, holes included. */
export function zoneLayer(zone: ZonePolygon, palette: MapPalette, isFaint: boolean): LayerGroup {
  const rings = ringsOf(zone).flatMap((part) => part.map((ring) => ring.map(toLatLng)));
  return layerGroup([
    polygon([WORLD, ...rings], {
      stroke: false,
      fillColor: palette.outside,
      fillOpacity: 0.75,
      interactive: false,
    }),
    polygon(rings, {
      className: 'map-zone',
      color: palette.zone,
      weight: 2,
      opacity: isFaint ? 0.25 : 1,
      fill: false,
      interactive: false,
    }),
  ]);
}

export function walkLayer(walks: Walk[], palette: MapPalette): LayerGroup {
  const style = { className: 'map-walk', color: palette.walk, weight: 4, dashArray: '4 9' };
  return layerGroup(
    walks.map((walk) => polyline(walk.map(toLatLng), { ...style, interactive: false })),
  );
}
