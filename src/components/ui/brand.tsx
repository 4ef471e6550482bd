import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import { IconDisc } from './icon';
import { Text } from './text';

export function Brand(): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  return (
    <View aria-hidden className="flex-row items-center gap-2.5">
      <IconDisc icon={BusFront} fill="accent" />
      {isCramped ? null : <Text variant="label">{t('common.appName')}</Text>}
    </View>
  );
}
