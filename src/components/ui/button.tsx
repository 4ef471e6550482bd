import { type ReactElement, type Ref, useId } from 'react';
import { View } from 'react-native';

import type { Fill, Tone } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { hapticPress } from '@/lib/haptics';

import { type Glyph, Icon } from './icon';
import { Spinner } from './spinner';
import { Tappable } from './tappable';
import { Text } from './text';

type Look = { fill?: Fill; tone: Tone };

const LOOKS = {
  primary: { fill: 'action', tone: 'heading' },
  secondary: { fill: 'secondary', tone: 'heading' },
  danger: { fill: 'danger', tone: 'danger' },
  quiet: { tone: 'action' },
} satisfies Record<string, Look>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  size?: 'large' | 'small';
  icon?: Glyph;
  /** A fuller name for screen readers. Start it with the label, so that voice control finds it. */
  spokenLabel?: string;
  /** The label's language, where it is not the app's. */
  language?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button, and says why above it. */
  disabledReason?: string | null;
  className?: string;
  testID?: string;
  ref?: Ref<View>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon,
  spokenLabel,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  className = '',
  ...rest
}: ButtonProps): ReactElement {
  const reasonId = useId();
  const { isCramped } = useLayout();
  const isOff = isDisabled || Boolean(disabledReason);
  const isLarge = size ? size === 'large' : variant !== 'quiet';
  const look: Look = LOOKS[variant];
  const fill = isOff && look.fill ? 'surface' : look.fill;
  const tone = isOff ? 'muted' : look.tone;
  const border = isOff ? 'border-dashed border-edge' : 'border-outline';

  // A busy button stays enabled, because a browser drops the focus from a disabled one.
  const press = (): void => {
    if (isLoading) return;
    hapticPress();
    onPress();
  };

  return (
    <View className={`max-w-full gap-2 ${className}`}>
      {disabledReason ? (
        <Text id={reasonId} variant="small" tone="muted" className="text-center">
          {disabledReason}
        </Text>
      ) : null}
      <Tappable
        label={spokenLabel ?? label}
        description={disabledReason ? { id: reasonId, text: disabledReason } : undefined}
        onPress={press}
        fill={fill}
        isDisabled={isOff}
        aria-busy={isLoading}
        className={`flex-row items-center justify-center gap-2 rounded-[32px] border py-2 ${isLarge ? 'min-h-16 px-5' : 'px-4'} ${fill ? border : 'border-transparent'}`}
        {...rest}
      >
        {isLoading ? <Spinner /> : icon && !isCramped && <Icon icon={icon} size={20} tone={tone} />}
        <Text variant={isLarge ? 'large' : 'strong'} tone={tone} className="text-center">
          {label}
        </Text>
      </Tappable>
    </View>
  );
}
