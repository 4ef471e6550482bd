import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeStyles } from './merge-styles';
import { useLayout } from '@/hooks/use-layout';

/** The page's gutters, clear of a notch at the side, and centred in a wide window. */
export function Column({ className = '', style, ...rest }: ViewProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const gutter = useLayout().isCramped ? 16 : 24;
  return (
    <View
      className={`w-full max-w-column self-center ${className}`}
      style={mergeStyles({ paddingHorizontal: Math.max(gutter, left, right) }, style)}
      {...rest}
    />
  );
}
