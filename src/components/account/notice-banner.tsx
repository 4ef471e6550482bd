import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column } from '@/components/ui/column';
import { IconButton } from '@/components/ui/icon-button';
import { Surface } from '@/components/ui/surface';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { dismissNotice, useNoticeStore } from '@/lib/notice-store';
import { describeNotice } from '@/lib/notice-text';

import { noticeDestination } from './notice-destination';

/** The latest notice, until it is read. It was spoken when it came, so it does not announce itself. */
export function NoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCramped, isShort } = useLayout();
  const unread = useNoticeStore((notices) => notices.unread);
  if (!unread) return null;

  const { title, body, spoken } = describeNotice({ t, format }, unread.notice.type, unread.trip);
  const open = (): void => {
    dismissNotice();
    router.navigate(noticeDestination(unread.notice.tripId));
  };

  return (
    <Surface fill="accent" testID="notice-banner">
      <Column className="flex-row items-center gap-2 py-2">
        <Tappable label={spoken} onPress={open} className="flex-1 justify-center rounded-xl">
          <View className="gap-0.5">
            <Text variant="strong" className="underline">
              {title}
            </Text>
            {/* With little room, the details are left to the screen that a press opens. */}
            {isCramped || isShort ? null : <Text variant="small">{body}</Text>}
          </View>
        </Tappable>
        <IconButton icon={X} label={t('notices.dismiss')} onPress={dismissNotice} fill="accent" />
      </Column>
    </Surface>
  );
}
