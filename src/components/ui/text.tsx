import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  View,
} from 'react-native';

import { mergeStyles } from './merge-styles';
import type { Tone } from '@/constants/theme';
import { type TextVariant, typeStyle } from '@/constants/typography';
import { useSettings } from '@/lib/settings-store';

import { useInk } from './surface';

/** The app's text size multiplies the system's; past this, single words no longer fit. */
const MAX_TEXT_SCALE = 3;
const isWeb = Platform.OS === 'web';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  /** What a screen reader says in place of the text: "11 minutes" for "11 min". */
  spoken?: string;
  ref?: Ref<NativeText>;
};

export function Text({
  variant = 'body',
  tone,
  spoken,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const textScale = useSettings((settings) => settings.textScale);
  const color = useInk(tone ?? (variant === 'body' || variant === 'small' ? 'body' : 'heading'));
  return (
    <NativeText
      aria-label={isWeb ? undefined : spoken}
      maxFontSizeMultiplier={MAX_TEXT_SCALE / textScale}
      {...rest}
      style={mergeStyles({ ...typeStyle(variant, textScale), color, flexShrink: 1 }, style)}
    >
      {isWeb && spoken ? (
        // Browsers ignore a label on plain text.
        <>
          <NativeText aria-hidden>{children}</NativeText>
          <NativeText className="sr-only">{spoken}</NativeText>
        </>
      ) : (
        children
      )}
    </NativeText>
  );
}

const HEADING_VARIANTS = { 1: 'title', 2: 'section', 3: 'large' } as const;

export type HeadingProps = TextProps & { level?: keyof typeof HEADING_VARIANTS };

export function Heading({ level = 2, ...rest }: HeadingProps): ReactElement {
  return <Text role="heading" aria-level={level} variant={HEADING_VARIANTS[level]} {...rest} />;
}

export type SpokenProps = { label: string; className?: string; children: ReactNode };

/** Content that a screen reader takes as one sentence. It must hold no control. */
export function Spoken({ label, className, children }: SpokenProps): ReactElement {
  if (!isWeb) {
    return (
      <View accessible accessibilityRole="text" aria-label={label} className={className}>
        {children}
      </View>
    );
  }
  return (
    <View className={className}>
      <NativeText className="sr-only">{label}</NativeText>
      <View aria-hidden className="contents">
        {children}
      </View>
    </View>
  );
}
