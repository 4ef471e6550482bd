import { normalisePhone } from '@rideshare/rules';

import type { Row } from '../row';
import { quoted, ServiceError } from '../service-error';
import type { Feed } from './feed';
import type { PickupWindow } from './windows';

/** Who runs the chosen windows, and on what terms. */
export type Operator = {
  agency: Row;
  agencyIdByRoute: Map<string, string>;
  bookingRules: Row[];
  /** The booking line, or else the agency's own. */
  phone: string | null;
};

export async function readOperator(feed: Feed, windows: PickupWindow[]): Promise<Operator> {
  const routes = await feed.rows('routes.txt', ['route_id']);
  const agencyIdByRoute = new Map(routes.map((row) => [row.get('route_id'), row.get('agency_id')]));
  const stray = windows.find(({ routeId }) => !agencyIdByRoute.has(routeId));
  if (stray) {
    throw new ServiceError(
      feed.pathOf('trips.txt'),
      `route_id ${quoted(stray.routeId)} is not in routes.txt`,
    );
  }

  const agencies = await feed.rows('agency.txt', ['agency_name', 'agency_timezone']);
  const agencyIds = new Set(windows.map(({ routeId }) => agencyIdByRoute.get(routeId)));
  const agency = agencies.find((row) => agencyIds.has(row.get('agency_id'))) ?? agencies[0];
  if (!agency) throw new ServiceError(feed.pathOf('agency.txt'), 'there is no agency in it');

  const ruleIds = new Set(windows.map(({ bookingRuleId }) => bookingRuleId));
  const bookingRules = (await feed.rows('booking_rules.txt', ['booking_rule_id'])).filter((rule) =>
    ruleIds.has(rule.get('booking_rule_id')),
  );
  const phones = [
    ...bookingRules.map((rule) => rule.get('phone_number')),
    agency.get('agency_phone'),
  ];
  return {
    agency,
    agencyIdByRoute,
    bookingRules,
    phone: phones.map(normalisePhone).find(Boolean) ?? null,
  };
}
