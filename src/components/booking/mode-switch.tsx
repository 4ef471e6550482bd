import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillSwitch } from '@/components/ui/pill-switch';
import { editDraft, useDraftStore } from '@/lib/draft-store';

export function ModeSwitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <PillSwitch
      label={t('booking.mode.label')}
      value={useDraftStore((state) => state.draft.mode)}
      onChange={(mode) => editDraft({ mode })}
      options={[
        { value: 'now', label: t('booking.mode.now'), icon: Zap },
        { value: 'scheduled', label: t('booking.mode.scheduled'), icon: CalendarClock },
      ]}
    />
  );
}
