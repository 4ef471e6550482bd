import { type Feature, featuresOf } from '../geojson';
import type { Row } from '../row';
import { quoted, ServiceError } from '../service-error';
import type { Feed } from './feed';

/** Where a feed offers on-demand service: drawn zones, and groups of zones or of stops. */
export type Areas = { zones: Map<string, Feature>; groups: Map<string, string[]> };

/** The adopted table, then the two drafts': file, group column, member column. */
const GROUP_TABLES = [
  ['location_group_stops.txt', 'location_group_id', 'stop_id'],
  ['location_groups.txt', 'location_group_id', 'location_id'],
  ['stop_areas.txt', 'area_id', 'stop_id'],
] as const;

async function readZones(feed: Feed): Promise<Areas['zones']> {
  const zones: Areas['zones'] = new Map();
  const name = 'locations.geojson';
  if (!feed.has(name)) return zones;
  for (const feature of featuresOf(feed.pathOf(name), await feed.json(name))) {
    if (feature.id === undefined) throw new ServiceError(feature.where, 'the zone has no id');
    const id = String(feature.id);
    if (zones.has(id))
      throw new ServiceError(feature.where, `another zone has the id ${quoted(id)}`);
    zones.set(id, feature);
  }
  return zones;
}

export async function readAreas(feed: Feed): Promise<Areas> {
  const groups: Areas['groups'] = new Map();
  for (const [table, groupColumn, memberColumn] of GROUP_TABLES) {
    await feed.eachRow(table, [groupColumn], (row) => {
      const members = groups.get(row.require(groupColumn)) ?? [];
      if (row.get(memberColumn)) members.push(row.get(memberColumn));
      groups.set(row.get(groupColumn), members);
    });
  }
  return { zones: await readZones(feed), groups };
}

/** Some producers list each zone and group in `stops.txt` too, under a `location_type` of their own. */
export async function readStopRows(feed: Feed, { zones, groups }: Areas): Promise<Row[]> {
  const isArea = (id: string): boolean => zones.has(id) || groups.has(id);
  const rows = await feed.rows('stops.txt', ['stop_id']);
  return rows.filter((row) => row.get('stop_lat') !== '' || !isArea(row.get('stop_id')));
}

/** The zones or stops that an id stands for: a group's members, or else just itself. */
export function membersOf({ zones, groups }: Areas, id: string): string[] {
  return zones.has(id) ? [id] : (groups.get(id) ?? [id]);
}
