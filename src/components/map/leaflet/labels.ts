import type { Streets } from '@rideshare/rules';

import { type Pixel, pixelsBetween, type Viewport } from '../stops-in-view';

export type Label = Pixel & { text: string; angle: number };
/** A round patch of the map that is spoken for. */
export type Patch = Pixel & { radius: number };

type Lettering = { height: number; widthOf: (text: string) => number };

const MAX_LABELS = 24;
const MINOR_NAMES_METRES_PER_PIXEL = 8;
/** How nearly straight a stretch of street must be to carry straight text. */
const STRAIGHTNESS = 0.98;

function isOnScreen({ x, y }: Pixel, view: Viewport, margin: number): boolean {
  return x > margin && y > margin && x < view.width - margin && y < view.height - margin;
}

/** Points at even steps along a line, so that a long straight street offers many places. */
function stepsAlong(line: Pixel[], view: Viewport, step: number): Pixel[] {
  const steps: Pixel[] = [];
  let ahead = 0;
  line.forEach((to, index) => {
    const from = line[index - 1];
    if (!from) return;
    const length = pixelsBetween(from, to);
    for (; ahead < length; ahead += step) {
      const share = ahead / length;
      const at = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
      if (isOnScreen(at, view, step)) steps.push(at);
    }
    ahead -= length;
  });
  return steps;
}

function findStretch(steps: Pixel[], count: number, step: number, taken: Patch[]): Pixel[] | null {
  const isFree = steps.map((at) =>
    taken.every((patch) => pixelsBetween(patch, at) > patch.radius + step),
  );
  const middle = (steps.length - count) / 2;
  const start = steps
    .map((_, index) => index)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))
    .find((index) => {
      const [first, last] = [steps[index], steps[index + count]];
      if (!first || !last || isFree.slice(index, index + count + 1).includes(false)) return false;
      return Math.abs(pixelsBetween(first, last) / (count * step) - 1) < 1 - STRAIGHTNESS;
    });
  return start === undefined ? null : steps.slice(start, start + count + 1);
}

/** Names each street at most once, major ones first, clear of each other and of `obstacles`. */
export function placeStreetNames(
  streets: Streets,
  view: Viewport,
  lettering: Lettering,
  obstacles: Patch[],
): Label[] {
  const step = lettering.height * 0.75;
  const taken = [...obstacles];
  const labels = new Map<string, Label>();
  const ranks = view.metresPerPixel > MINOR_NAMES_METRES_PER_PIXEL ? [true] : [true, false];
  const lines = ranks.flatMap((rank) => streets.lines.filter((line) => line.isMajor === rank));

  for (const { name, coordinates } of lines) {
    if (labels.size === MAX_LABELS) break;
    if (!name || labels.has(name)) continue;
    const line = coordinates.map(([lon = 0, lat = 0]) => view.toPixel({ lat, lon }));
    const steps = stepsAlong(line, view, step);
    if (steps.length < 3) continue;
    const stretch = findStretch(steps, Math.ceil(lettering.widthOf(name) / step), step, taken);
    const [first, last] = [stretch?.at(0), stretch?.at(-1)];
    if (!stretch || !first || !last) continue;
    taken.push(...stretch.map((at) => ({ ...at, radius: step })));
    labels.set(name, {
      text: name,
      x: (first.x + last.x) / 2,
      y: (first.y + last.y) / 2,
      // atan, not atan2: the text stays upright whichever way the street runs.
      angle: Math.atan((last.y - first.y) / (last.x - first.x)),
    });
  }
  return [...labels.values()];
}
