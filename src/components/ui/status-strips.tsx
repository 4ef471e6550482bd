import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/account/notice-banner';
import { useIsOffline } from '@/hooks/use-connection';
import { useLayout } from '@/hooks/use-layout';

import { Column } from './column';
import { Icon } from './icon';
import { Surface } from './surface';
import { Text } from './text';

/** What every screen shows above its content: the Offline banner and the latest notice. */
export function StatusStrips(): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline ? (
        <Surface fill="accent" testID="offline-banner">
          <Column className="flex-row flex-wrap items-center gap-x-2 py-2">
            <Icon icon={WifiOff} size={18} />
            <Text variant="label">{t('common.offline')}</Text>
            {isCramped ? null : <Text variant="small">{t('common.offlineDetail')}</Text>}
          </Column>
        </Surface>
      ) : null}
      <NoticeBanner />
    </>
  );
}
