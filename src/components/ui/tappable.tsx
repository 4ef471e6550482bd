import {
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useImperativeHandle,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, type View, type ViewProps } from 'react-native';

import { mergeStyles } from './merge-styles';
import { type Fill, fills } from '@/constants/theme';
import { usePress } from '@/hooks/use-press';
import { useTheme } from '@/hooks/use-theme';

import { FillContext } from './surface';

export type KeyPress = { key: string; repeat: boolean; preventDefault: () => void };

export type TappableProps = Pick<
  ViewProps,
  | 'className'
  | 'style'
  | 'testID'
  | 'tabIndex'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
> & {
  /** Everything that a screen reader says for it; the children are not read. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** Said after the label. A browser takes it from the element with this id. */
  description?: { id: string; text: string };
  /** The label's language, where it is not the app's. */
  language?: string;
  fill?: Fill;
  isDisabled?: boolean;
  /** Browsers only. */
  onKey?: (press: KeyPress) => void;
  ref?: Ref<View>;
  children: ReactNode;
};

let lastPressed: RefObject<View | null> = { current: null };

function notePress(control: RefObject<View | null>): void {
  lastPressed = control;
}

/** A phone cannot be asked where its screen reader's focus is, but it was on the last press. */
export function lastPressedControl(): RefObject<View | null> {
  return lastPressed;
}

/** The base of every control: a name, a role, a 48-point target, pressed feedback and keys. */
export function Tappable({
  label,
  onPress,
  role = 'button',
  description,
  language,
  fill,
  isDisabled = false,
  onKey,
  className = '',
  style,
  ref,
  children,
  ...rest
}: TappableProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const control = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => control.current);
  const act = (): void => {
    if (isDisabled) return;
    notePress(control);
    onPress();
  };
  const { press: hold, isHeld } = usePress(act);
  // A choice answers with its new state, which a screen reader looks for straight away.
  const answer = rest['aria-checked'] === undefined ? hold : act;

  // react-native-web gives Space only to buttons, and leaves Enter on a link to an href.
  const onKeyDown = (press: KeyPress): void => {
    if (isDisabled) return;
    onKey?.(press);
    if (role === 'button' || press.key !== (role === 'link' ? 'Enter' : ' ')) return;
    press.preventDefault();
    if (!press.repeat) answer();
  };
  const browserProps: object =
    Platform.OS === 'web' ? { onKeyDown, lang: language, 'aria-describedby': description?.id } : {};

  return (
    <Pressable
      ref={control}
      role={role}
      aria-label={label}
      // React Native gives a tab no trait on iOS, so VoiceOver would read it as plain text.
      aria-valuetext={role === 'tab' && Platform.OS === 'ios' ? t('common.tab') : undefined}
      accessibilityHint={description?.text}
      accessibilityLanguage={language}
      disabled={isDisabled}
      onPress={answer}
      className={`min-h-12 min-w-12 active:opacity-70 ${isHeld ? 'opacity-70' : ''} ${className}`}
      style={mergeStyles(fill && { backgroundColor: colors[fills[fill].background] }, style)}
      {...browserProps}
      {...rest}
    >
      {fill ? <FillContext value={fill}>{children}</FillContext> : children}
    </Pressable>
  );
}
