import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Glyph, Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { typeStyle } from '@/constants/typography';
import { useLayout } from '@/hooks/use-layout';

export type IconLineProps = {
  icon: Glyph;
  text: string;
  spoken?: string;
  tone?: Tone;
  variant?: 'small' | 'body';
};

/** One fact, with its icon beside the first line. */
export function IconLine({
  icon,
  text,
  spoken,
  tone = 'muted',
  variant = 'small',
}: IconLineProps): ReactElement {
  const { lineHeight } = typeStyle(variant, useLayout().textScale);
  return (
    <View className="max-w-full flex-row gap-2">
      <View className="justify-center" style={{ height: lineHeight }}>
        <Icon icon={icon} size={variant === 'small' ? 16 : 20} tone={tone} />
      </View>
      <Text variant={variant} tone={tone} spoken={spoken}>
        {text}
      </Text>
    </View>
  );
}
