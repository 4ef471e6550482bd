import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, type Text as NativeText, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { moveFocus, onFocusLost } from '@/lib/focus';
import { setPageTitle } from '@/lib/page';

import { Surface } from './surface';
import { Heading, type HeadingProps, Text } from './text';

export type ScreenFrameProps = { title: string; hasDarkTop?: boolean; children: ReactNode };

/** Navigators keep the screens behind this one mounted, so each hides itself from focus there. */
export function ScreenFrame({ title, hasDarkTop, children }: ScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const appName = t('common.appName');

  useEffect(() => {
    if (isFocused) setPageTitle(title === appName ? title : `${title} – ${appName}`);
  }, [isFocused, title, appName]);

  return (
    <Surface
      fill="page"
      aria-hidden={!isFocused}
      className="flex-1"
      style={Platform.OS === 'web' && !isFocused ? { display: 'none' } : undefined}
    >
      {isFocused ? <StatusBar style={isDark || hasDarkTop ? 'light' : 'dark'} /> : null}
      {/* Android draws edge to edge, so it no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Surface>
  );
}

/** A phone's screen reader ignores a move of focus made during a transition. */
export const SETTLE_MS = Platform.OS === 'web' ? 0 : 400;

type Arrival = {
  takesFocus?: boolean;
  /** Coming back to a list leaves it where the rider had scrolled it. */
  keepsScroll?: boolean;
};

export type ArrivalHeadingProps = HeadingProps & Arrival;

/** The screen's h1, which takes the focus each time the rider arrives, or a control drops it. */
export function ArrivalHeading({
  takesFocus = true,
  keepsScroll = false,
  ...rest
}: ArrivalHeadingProps): ReactElement {
  const heading = useRef<NativeText>(null);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !takesFocus) return;
    const timer = setTimeout(
      () => moveFocus(heading.current, { preventScroll: keepsScroll }),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocused, takesFocus, keepsScroll]);

  useEffect(() => {
    if (isFocused) return onFocusLost(() => moveFocus(heading.current, { preventScroll: true }));
  }, [isFocused]);

  return <Heading ref={heading} level={1} {...rest} />;
}

export type TitleBlockProps = Arrival & { title: string; subtitle?: string };

export function TitleBlock({ title, subtitle, ...arrival }: TitleBlockProps): ReactElement {
  return (
    <View className="gap-1.5">
      <ArrivalHeading {...arrival}>{title}</ArrivalHeading>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </View>
  );
}
