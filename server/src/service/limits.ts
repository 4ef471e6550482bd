import { ServiceError } from './service-error';

const MB = 1_000_000;

export const MAX_BYTES = {
  serviceFile: MB,
  stopsFile: 20 * MB,
  geoJson: 50 * MB,
  /** Unzipped. Stop times, trips, calendars and groups are streamed; other tables are held whole. */
  feedTable: 1000 * MB,
  heldFeedTable: 50 * MB,
  row: MB,
};

export const MAX_COUNT = { stops: 20_000, zoneVertices: 200_000, vehicles: 1000 };

export function checkSize(file: string, bytes: number, limit: number): void {
  if (bytes > limit) throw new ServiceError(file, `larger than the limit of ${limit / MB} MB`);
}

export function checkCount(file: string, what: string, count: number, limit: number): void {
  if (count > limit) throw new ServiceError(file, `${count} ${what} is over the limit of ${limit}`);
}
