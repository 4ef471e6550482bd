import { DOOR_STOP_ID, idShape, type Stop } from '@rideshare/rules';

import type { Row } from './row';
import { printable, quoted, ServiceError } from './service-error';

/** A stop as a table lists it. `code` is what its sign shows, else its id. */
export type ListedStop = Omit<Stop, 'accessible' | 'twin'> & { code: string; fareZone: string };

export const STOP_COLUMNS = ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'];

const MAX_NAME_LENGTH = 200;

const ACCESS: Record<string, Stop['access']> = {
  '': 'unknown',
  0: 'unknown',
  1: 'yes',
  2: 'no',
  unknown: 'unknown',
  yes: 'yes',
  no: 'no',
};

/** Stations, entrances and the like are rows of `stops.txt` too, but nobody boards a van there. */
const IS_BOARDABLE = { '': true, 0: true, 1: false, 2: false, 3: false, 4: false };

/** A decimal comma is unambiguous here, since no coordinate has a thousands separator. */
function degrees(row: Row, column: string, limit: number): number {
  const text = row.require(column).replace(',', '.').replace('−', '-');
  const value = /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(text) ? Number(text) : NaN;
  if (Math.abs(value) <= limit) return value;
  throw row.refusal(column, `decimal degrees from -${limit} to ${limit}`);
}

function tidyName(text: string): string {
  return printable(text).normalize('NFC');
}

function toStop(row: Row, id: string, usualKind: Stop['kind']): Omit<ListedStop, 'access'> {
  const name = tidyName(row.require('stop_name'));
  const aliases = row.get('aliases').split(/[|;]/).map(tidyName).filter(Boolean);
  if ([name, ...aliases].some(({ length }) => length > MAX_NAME_LENGTH)) {
    throw new ServiceError(row.where, `a name is longer than ${MAX_NAME_LENGTH} characters`);
  }
  if (id === DOOR_STOP_ID || !idShape.safeParse(id).success) {
    throw row.refusal('stop_id', `up to 200 printable characters, other than "${DOOR_STOP_ID}"`);
  }
  return {
    id,
    code: tidyName(row.get('stop_code')) || id,
    fareZone: row.get('zone_id'),
    kind: row.choose('kind', { '': usualKind, bus: 'bus', virtual: 'virtual' }),
    name,
    lat: degrees(row, 'stop_lat', 90),
    lon: degrees(row, 'stop_lon', 180),
    aliases,
  };
}

/** The stops in rows with the columns of GTFS `stops.txt`. */
export function stopsOfRows(rows: Row[], usualKind: Stop['kind']): ListedStop[] {
  const rowsById = new Map<string, Row>();
  for (const row of rows) {
    const id = row.require('stop_id');
    const earlier = rowsById.get(id);
    if (earlier) {
      throw new ServiceError(row.where, `stop_id ${quoted(id)} is on row ${earlier.number} too`);
    }
    rowsById.set(id, row);
  }

  function accessOf(row: Row): Stop['access'] {
    const own = row.choose('wheelchair_boarding', ACCESS);
    const station = rowsById.get(row.get('parent_station'));
    return own === 'unknown' && station ? station.choose('wheelchair_boarding', ACCESS) : own;
  }

  return [...rowsById]
    .filter(([, row]) => row.choose('location_type', IS_BOARDABLE))
    .map(([id, row]) => ({ ...toStop(row, id, usualKind), access: accessOf(row) }));
}
