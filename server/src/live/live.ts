import type { Notice, Point, Trip } from '@rideshare/rules';

export type Position = Point & { heading: number; updatedAt: number };

/** What all of a service's processes share outside the database's tables. */
export type Live = {
  /** When this process began to hear positions. No vehicle counts as silent from before then. */
  listeningSince: number;
  positions: ReadonlyMap<string, Position>;
  sharePositions: (positions: Map<string, Position>) => void;
  sendTrip: (trip: Trip) => void;
  sendNotice: (notice: Notice) => void;
  /** Disconnects the sockets that were opened with these sessions. */
  endSessions: (sessionIds: string[]) => void;
};
