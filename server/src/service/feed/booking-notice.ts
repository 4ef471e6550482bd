import type { ServiceZone } from '@rideshare/rules';

import type { Row } from '../row';

type AdvanceLimits = Pick<ServiceZone, 'minAdvanceMinutes' | 'maxAdvanceDays'>;

const SAME_DAY = '1';
const PRIOR_DAY = '2';

/** Where a row of `booking_rules.txt` promises riders something other than the service does. */
export function noticeWarnings(rule: Row, limits: AdvanceLimits): string[] {
  const type = rule.get('booking_type');
  const least = Number(rule.get('prior_notice_duration_min'));
  const most = Number(rule.get('prior_notice_duration_max'));
  const firstDay = Number(rule.get('prior_notice_start_day'));
  const lastDay = rule.get('prior_notice_last_day') || '1';

  const differences = [
    type === SAME_DAY &&
      least > 0 &&
      least !== limits.minAdvanceMinutes &&
      `at least ${least} minutes`,
    type === PRIOR_DAY && `at least ${lastDay} ${lastDay === '1' ? 'day' : 'days'}`,
    most > 0 && most !== limits.maxAdvanceDays * 24 * 60 && `at most ${most} minutes`,
    firstDay > 0 && firstDay !== limits.maxAdvanceDays && `at most ${firstDay} days`,
  ].filter(Boolean);
  if (differences.length === 0) return [];
  return [
    `The feed's booking notice is ${differences.join(' and ')}, but this service takes rides now ` +
      `and from ${limits.minAdvanceMinutes} minutes to ${limits.maxAdvanceDays} days ahead ` +
      '(minAdvanceMinutes, maxAdvanceDays).',
  ];
}
