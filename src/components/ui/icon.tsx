import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Fill, Tone } from '@/constants/theme';
import { useSettings } from '@/lib/settings-store';

import { Surface, useInk } from './surface';

/** Import each from `lucide-react-native/icons/<name>`: the package's root holds every icon. */
export type Glyph = LucideIcon;

export type IconProps = { icon: Glyph; size?: number; tone?: Tone; isFilled?: boolean };

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({
  icon: Shape,
  size = 24,
  tone = 'heading',
  isFilled = false,
}: IconProps): ReactElement {
  const color = useInk(tone);
  const textScale = useSettings((settings) => settings.textScale);
  // Icons grow more slowly than text, which needs the room more.
  const scaled = Math.round(size * (1 + (textScale - 1) / 4));
  return (
    <View aria-hidden>
      <Shape size={scaled} color={color} fill={isFilled ? color : 'none'} />
    </View>
  );
}

export type IconDiscProps = { icon: Glyph; fill?: Fill; isLarge?: boolean };

export function IconDisc({ icon, fill = 'tint', isLarge = false }: IconDiscProps): ReactElement {
  return (
    <Surface
      fill={fill}
      className={`items-center justify-center rounded-full ${isLarge ? 'h-20 w-20' : 'h-10 w-10'}`}
    >
      <Icon icon={icon} size={isLarge ? 36 : 20} tone="action" />
    </Surface>
  );
}
