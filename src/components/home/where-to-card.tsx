import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconDisc } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { hapticPress } from '@/lib/haptics';

function askForDestination(): void {
  hapticPress();
  router.navigate('/book/place');
}

export function WhereToCard(): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const label = t('booking.home.whereTo');
  return (
    <Tappable
      label={label}
      onPress={askForDestination}
      fill="card"
      style={{ boxShadow: '0 6px 20px rgba(11, 10, 24, 0.14)' }}
      className="min-h-[72px] flex-row items-center gap-3 rounded-3xl border border-line py-3 pl-5 pr-4"
    >
      <Icon icon={Search} tone="action" />
      <Text variant="section" className="flex-1">
        {label}
      </Text>
      {isCramped ? null : <IconDisc icon={ArrowRight} fill="action" />}
    </Tappable>
  );
}
