import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Fill } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useLayout } from '@/hooks/use-layout';

import { Column } from './column';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Tappable } from './tappable';
import { Text } from './text';

export type Step = { current: number; total: number };

export type TopBarProps = {
  /** False hides the back button; a function replaces what it does. */
  back?: boolean | (() => void);
  step?: Step;
  hasHelp?: boolean;
  buttonFill?: Fill;
  /** Stands between the two buttons. */
  children?: ReactNode;
};

/** Back at the start and Help at the end, on every screen. */
export function TopBar({
  back = true,
  step,
  hasHelp = true,
  buttonFill = 'surface',
  children,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isCramped } = useLayout();
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <Column
      role="banner"
      pointerEvents="box-none"
      className="flex-row items-center gap-4 pb-2"
      style={{ paddingTop: Math.max(top + 4, 12) }}
    >
      {back ? (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          fill={buttonFill}
          onPress={back === true ? goBack : back}
        />
      ) : null}
      <View pointerEvents="box-none" className="min-w-0 flex-1">
        {step ? <Progress {...step} /> : children}
      </View>
      {hasHelp ? (
        <Tappable
          label={t('common.help')}
          fill={buttonFill}
          onPress={() => router.push('/help')}
          className="flex-row items-center gap-1.5 rounded-full border border-outline px-4"
        >
          {isCramped ? null : <Icon icon={CircleQuestionMark} size={20} />}
          <Text variant="label">{t('common.help')}</Text>
        </Tappable>
      ) : null}
    </Column>
  );
}

function Progress({ current, total }: Step): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { current, total })}
      className="flex-row items-center gap-1.5"
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={`flex-1 rounded-full ${index < current ? 'h-1.5 bg-action' : 'h-0.5 bg-edge'}`}
        />
      ))}
    </View>
  );
}
