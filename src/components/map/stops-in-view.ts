import type { Point, Stop } from '@rideshare/rules';

export type Pixel = { x: number; y: number };
export type Viewport = {
  width: number;
  height: number;
  metresPerPixel: number;
  toPixel: (point: Point) => Pixel;
};
export type PlacedStop = Pixel & { stop: Stop };

/** From further out than this, stops are noise. */
const COARSEST_METRES_PER_PIXEL = 9;
/** Far enough apart for a thumb to choose between. */
export const STOP_SPACING = 48;

export function pixelsBetween(from: Pixel, to: Pixel): number {
  return Math.hypot(from.x - to.x, from.y - to.y);
}

/** The stops that there is room for at this zoom. Signed bus stops win over virtual ones. */
export function stopsInView(stops: Stop[], view: Viewport): PlacedStop[] {
  if (view.metresPerPixel > COARSEST_METRES_PER_PIXEL) return [];
  const placed: PlacedStop[] = [];
  for (const kind of ['bus', 'virtual']) {
    for (const stop of stops) {
      if (stop.kind !== kind) continue;
      const { x, y } = view.toPixel(stop);
      if (x < 0 || y < 0 || x > view.width || y > view.height) continue;
      if (placed.some((other) => pixelsBetween(other, { x, y }) < STOP_SPACING)) continue;
      placed.push({ x, y, stop });
    }
  }
  return placed;
}
