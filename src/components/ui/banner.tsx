import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { announce } from '@/lib/announce';

import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

const KINDS = {
  info: { fill: 'tint', icon: Info },
  warning: { fill: 'warning', icon: TriangleAlert },
  danger: { fill: 'danger', icon: CircleAlert },
  success: { fill: 'success', icon: CircleCheck },
} as const;

export type BannerProps = {
  kind?: keyof typeof KINDS;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** For a standing note, or one that changes by itself: it is read in its turn, not announced. */
  isQuiet?: boolean;
};

/** A message that stays until its cause is gone. */
export function Banner({
  kind = 'info',
  title,
  message,
  action,
  isQuiet = false,
}: BannerProps): ReactElement {
  const { isCramped } = useLayout();
  const isFocused = useIsFocused();
  const announced = useRef<string>(null);
  const words = title ? `${title}. ${message}` : message;

  useEffect(() => {
    if (isQuiet || !isFocused || announced.current === words) return;
    announced.current = words;
    announce(words);
  }, [isQuiet, isFocused, words]);

  return (
    <Card fill={KINDS[kind].fill}>
      <View className={isCramped ? 'gap-2' : 'flex-row gap-3'}>
        <Icon icon={KINDS[kind].icon} size={22} tone="action" />
        <View className="shrink gap-1">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text>{message}</Text>
        </View>
      </View>
      {action ? <Button {...action} size="small" className="self-start" /> : null}
    </Card>
  );
}
