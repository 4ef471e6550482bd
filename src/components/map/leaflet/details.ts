import type { Stop, Streets } from '@rideshare/rules';
import { DomUtil, type Map } from 'leaflet';

import type { MapPalette } from '../palette';
import {
  type Pixel,
  pixelsBetween,
  type PlacedStop,
  STOP_SPACING,
  stopsInView,
  type Viewport,
} from '../stops-in-view';
import { type Label, type Patch, placeStreetNames } from './labels';
import { toLatLng } from './lat-lng';

export type Scene = {
  stops: Stop[];
  streets: Streets | undefined;
  palette: MapPalette;
  fontFamily: string;
  fontSize: number;
};

export type Details = { stopAt: (pixel: Pixel) => Stop | null; remove: () => void };

const STOP_RADIUS = 4;
const REDRAW_ON = 'moveend resize layeradd';

function viewportOf(map: Map): Viewport {
  const { x: width, y: height } = map.getSize();
  const left = map.containerPointToLatLng([0, height / 2]);
  return {
    width,
    height,
    metresPerPixel: left.distanceTo(map.containerPointToLatLng([1, height / 2])),
    toPixel: (point) => map.latLngToContainerPoint(toLatLng(point)),
  };
}

/** The pins and buttons that lie over the map, where a name would be hidden. */
function obstaclesOver(map: Map): Patch[] {
  const container = map.getContainer();
  const origin = container.getBoundingClientRect();
  const covers = container.parentElement?.querySelectorAll('[role=img], [role=button]') ?? [];
  return [...covers].map((cover) => {
    const { x, y, width, height } = cover.getBoundingClientRect();
    return {
      x: x + width / 2 - origin.x,
      y: y + height / 2 - origin.y,
      radius: Math.max(width, height) / 2,
    };
  });
}

/** A signed bus stop is a filled square and a virtual one a hollow dot. */
function drawStop(pen: CanvasRenderingContext2D, at: PlacedStop, palette: MapPalette): void {
  const isBus = at.stop.kind === 'bus';
  const radius = isBus ? STOP_RADIUS + 1.5 : STOP_RADIUS;
  pen.beginPath();
  pen.roundRect(at.x - radius, at.y - radius, radius * 2, radius * 2, isBus ? 3 : radius);
  pen.fillStyle = isBus ? palette.stop : palette.stopFill;
  pen.strokeStyle = isBus ? palette.stopFill : palette.stop;
  pen.lineWidth = 1.5;
  pen.fill();
  pen.stroke();
}

function drawName(pen: CanvasRenderingContext2D, label: Label, palette: MapPalette): void {
  pen.save();
  pen.translate(label.x, label.y);
  pen.rotate(label.angle);
  pen.lineWidth = 4;
  pen.strokeStyle = palette.land;
  pen.fillStyle = palette.name;
  pen.strokeText(label.text, 0, 0);
  pen.fillText(label.text, 0, 0);
  pen.restore();
}

/** Stops and street names on one canvas: hundreds of them add no elements and no tab stops. */
export function addDetails(map: Map, scene: Scene): Details {
  const sheet = DomUtil.create(
    'canvas',
    'leaflet-layer leaflet-zoom-hide',
    map.getPane('shadowPane'),
  );
  let placed: PlacedStop[] = [];
  let pending = 0;

  const draw = (): void => {
    const view = viewportOf(map);
    const ratio = window.devicePixelRatio;
    Object.assign(sheet, { width: view.width * ratio, height: view.height * ratio });
    Object.assign(sheet.style, { width: `${view.width}px`, height: `${view.height}px` });
    DomUtil.setPosition(sheet, map.containerPointToLayerPoint([0, 0]));
    const pen = sheet.getContext('2d');
    if (!pen) return;
    pen.scale(ratio, ratio);
    pen.font = `${scene.fontSize}px ${scene.fontFamily}`;
    pen.textAlign = 'center';
    pen.textBaseline = 'middle';
    pen.lineJoin = 'round';

    const lettering = {
      height: scene.fontSize,
      widthOf: (text: string) => pen.measureText(text).width,
    };
    const names = scene.streets
      ? placeStreetNames(scene.streets, view, lettering, obstaclesOver(map))
      : [];
    placed = stopsInView(scene.stops, view);
    for (const stop of placed) drawStop(pen, stop, scene.palette);
    for (const name of names) drawName(pen, name, scene.palette);
  };
  const drawSoon = (): void => {
    cancelAnimationFrame(pending);
    pending = requestAnimationFrame(draw);
  };

  map.on(REDRAW_ON, drawSoon);
  drawSoon();
  return {
    stopAt: (pixel) =>
      placed.find((at) => pixelsBetween(at, pixel) <= STOP_SPACING / 2)?.stop ?? null,
    remove: () => {
      cancelAnimationFrame(pending);
      map.off(REDRAW_ON, drawSoon);
      sheet.remove();
    },
  };
}
