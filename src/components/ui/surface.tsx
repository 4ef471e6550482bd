import { createContext, type ReactElement, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeStyles } from './merge-styles';
import { type Fill, fills, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export const FillContext = createContext<Fill>('page');

/** The colour for text or an icon of this tone on the background that it stands on. */
export function useInk(tone: Tone): string {
  const { colors } = useTheme();
  return colors[fills[use(FillContext)].ink ?? tone];
}

export type SurfaceProps = ViewProps & { fill: Fill };

/** A background that sets the colour of the text and icons on it. */
export function Surface({ fill, style, children, ...rest }: SurfaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...rest} style={mergeStyles({ backgroundColor: colors[fills[fill].background] }, style)}>
      <FillContext value={fill}>{children}</FillContext>
    </View>
  );
}
