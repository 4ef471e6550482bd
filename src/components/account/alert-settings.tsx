import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bus from 'lucide-react-native/icons/bus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { ToggleRow } from '@/components/ui/toggle-row';
import { useAlertPermission } from '@/hooks/use-alert-permission';
import { NOTICE_TOGGLES, useSettings } from '@/lib/settings-store';

const ICONS = {
  dispatched: Bus,
  arriving: BellRing,
  delayed: Hourglass,
  cancelled: CalendarX,
  reminder: AlarmClock,
};

export function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { notices, update } = useSettings();
  const { status, ask } = useAlertPermission();
  const allow = { label: t('account.alerts.allow'), onPress: () => void ask() };
  const openSettings =
    Platform.OS === 'web'
      ? undefined
      : { label: t('account.alerts.openSettings'), onPress: () => void Linking.openSettings() };

  return (
    <View className="gap-3">
      <ListGroup title={t('account.alerts.title')}>
        {NOTICE_TOGGLES.map((toggle) => (
          <ToggleRow
            key={toggle}
            icon={ICONS[toggle]}
            label={t(`account.alerts.${toggle}`)}
            isOn={notices[toggle]}
            onChange={(isOn) => update({ notices: { ...notices, [toggle]: isOn } })}
          />
        ))}
      </ListGroup>
      {status === 'granted' ? null : (
        <Banner
          isQuiet
          message={t(`account.alerts.${status}`)}
          action={status === 'unasked' ? allow : openSettings}
        />
      )}
      <Text variant="small" tone="muted">
        {t('account.alerts.note')}
      </Text>
    </View>
  );
}
