import type { Point, Stop, ZonePolygon } from '@rideshare/rules';
import type { ReactNode, Ref } from 'react';

export type MapCamera = {
  zoomBy: (steps: number) => void;
  /** Returns to the points in `frame`, and follows them again. */
  recentre: () => void;
};

export type Walk = [from: Point, to: Point];

/** Room to leave around the framed points, for whatever floats over the map. */
export type MapInset = { top: number; right: number; bottom: number; left: number };

/** What each platform's map draws. The children are `MapPin`s. */
export type MapSurfaceProps = {
  ref: Ref<MapCamera>;
  polygon: ZonePolygon;
  isZoneFaint: boolean;
  stops: Stop[];
  walks: Walk[];
  /** Kept in view until the rider moves the map. */
  frame: Point[];
  inset: MapInset;
  isEmbedded: boolean;
  onPick?: (point: Point, stop: Stop | null) => void;
  children: ReactNode;
};

export type MapPinProps = {
  point: Point;
  label: string;
  /** Higher layers are drawn over lower ones. */
  layer: number;
  /** Slides to a new position instead of jumping. */
  isMoving?: boolean;
  children: ReactNode;
};
