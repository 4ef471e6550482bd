import {
  addDaysToDate,
  EXPIRY_WARNING_DAYS,
  lastValidDay,
  MINUTE,
  paratransitStateAt,
  type Rider,
  type ServiceZone,
  wallClockAt,
} from '@rideshare/rules';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallOperator } from '@/components/ui/call-operator';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

const LOOKS = {
  none: { fill: 'surface', icon: IdCard },
  pending: { fill: 'tint', icon: Hourglass },
  approved: { fill: 'success', icon: BadgeCheck },
  rejected: { fill: 'danger', icon: CircleX },
  expired: { fill: 'warning', icon: CalendarX },
} as const;

export type ParatransitStatusProps = { rider: Rider; zone: ServiceZone | undefined };

export function ParatransitStatus({ rider, zone }: ParatransitStatusProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE);
  const state = zone ? paratransitStateAt(rider, zone.timezone, now) : rider.paratransitState;
  const expires = state === 'approved' || state === 'expired' ? rider.paratransitExpires : null;
  const endsSoon =
    state === 'approved' &&
    expires !== null &&
    zone !== undefined &&
    addDaysToDate(wallClockAt(now, zone.timezone).date, EXPIRY_WARNING_DAYS) >= expires;

  return (
    <View className="gap-3">
      <Card fill={endsSoon ? 'warning' : LOOKS[state].fill}>
        <View className="flex-row items-center gap-3">
          <Icon icon={LOOKS[state].icon} size={28} />
          <Heading>{t(`account.paratransit.states.${state}`)}</Heading>
        </View>
        <Text>{t(`account.paratransit.explanations.${state}`)}</Text>
        {rider.paratransitId ? (
          <Text variant="strong">
            {t('account.paratransit.submittedId', { id: rider.paratransitId })}
          </Text>
        ) : null}
        {expires ? (
          <Text variant="strong">
            {t('account.paratransit.lastValid', { date: format.date(lastValidDay(expires)) })}
          </Text>
        ) : null}
        {endsSoon ? <Text>{t('account.paratransit.endsSoon')}</Text> : null}
      </Card>
      {state === 'rejected' || state === 'expired' || endsSoon ? <CallOperator /> : null}
    </View>
  );
}
